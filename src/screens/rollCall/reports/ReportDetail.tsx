import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '../../../components/feedback/QueryContent';
import { SearchField } from '../../../components/inputs/SearchField';
import { SectionedList } from '../../../components/lists/SectionedList';
import { useErrorText } from '../../../hooks/useErrorText';
import { useCurrentSite } from '../../../hooks/useSession';
import { type RollCallResponse, useGetRollCallQuery } from '../../../redux/api/generatedApi';
import { buildRoster, countSafe, searchRoster } from '../../../services/rollCall/roster';
import { NoMatchState } from '../NoMatchState';
import { ProgressCard } from '../ProgressCard';
import { RollCallFacts } from '../RollCallFacts';
import { RosterRow } from '../RosterRow';

interface ReportListProps {
  rollCall: RollCallResponse;
  onRefresh: () => unknown;
}

function ReportList({ rollCall, onRefresh }: ReportListProps): ReactElement {
  const { t } = useTranslation('rollCall');
  const { timeZone } = useCurrentSite();
  const [query, setQuery] = useState('');
  const roster = useMemo(() => buildRoster(rollCall.people, rollCall.marks), [rollCall]);
  const entries = searchRoster(roster, query);
  const sections = [
    { key: 'missing', title: t('reports.missing'), data: entries.filter(entry => !entry.mark) },
    { key: 'safe', title: t('reports.safe'), data: entries.filter(entry => entry.mark) },
  ].map(section => ({ ...section, count: section.data.length }));

  return (
    <SectionedList
      sections={sections.filter(section => section.count > 0)}
      getKey={entry => entry.person.id}
      renderItem={entry => <RosterRow {...entry} timeZone={timeZone} />}
      header={
        <>
          <ProgressCard personCount={roster.length} safeCount={countSafe(roster)}>
            <RollCallFacts rollCall={rollCall} timeZone={timeZone} />
          </ProgressCard>
          {roster.length > 0 && (
            <SearchField label={t('search')} value={query} onChangeText={setQuery} />
          )}
        </>
      }
      emptyState={query === '' ? undefined : <NoMatchState onReset={() => setQuery('')} />}
      onRefresh={onRefresh}
    />
  );
}

export function ReportDetail({ rollCallId }: { rollCallId: string }): ReactElement {
  const query = useGetRollCallQuery({ id: rollCallId });
  const getErrorText = useErrorText('rollCall');
  return (
    <View style={styles.detail}>
      <QueryContent query={query} getErrorText={getErrorText}>
        {rollCall => <ReportList rollCall={rollCall} onRefresh={query.refetch} />}
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { flex: 1, gap: 12 },
});
