import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/feedback/Banner';
import { ChipGroup } from '../../../components/inputs/ChipGroup';
import { SearchField } from '../../../components/inputs/SearchField';
import { Text } from '../../../components/text/Text';
import { useRosterFilter } from '../../../hooks/rollCall/useRosterFilter';
import type { RollCallResponse } from '../../../redux/api/generatedApi';
import { countSafe, type RosterEntry } from '../../../services/rollCall/roster';
import { HOUR_MS } from '../../../services/time/durations';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { NoMatchState } from '../NoMatchState';
import { ProgressCard } from '../ProgressCard';
import { RollCallFacts } from '../RollCallFacts';
import { GroupProgress } from './GroupProgress';
import { ListAge } from './ListAge';
import { NobodyListedState } from './NobodyListedState';
import { RestartNotice } from './RestartNotice';
import { RosterLayout } from './RosterLayout';
import { SyncNotices } from './SyncNotices';
import type { RollCallViewProps } from './viewProps';

const RESTART_NOTICE_DELAY_MS = HOUR_MS;

interface MarkingViewProps extends RollCallViewProps {
  rollCall: RollCallResponse;
  roster: RosterEntry[];
}

export function MarkingView(props: MarkingViewProps): ReactElement {
  const { service, state, timeZone, rollCall, roster } = props;
  const { t } = useTranslation('rollCall');
  const { entries, filter, query, selectFilter, setQuery } = useRosterFilter(roster);
  const { isWide } = useLayoutSize();
  const safeCount = countSafe(roster);
  const isOld = state.nowMs - Date.parse(rollCall.startedAt) > RESTART_NOTICE_DELAY_MS;

  function showEveryone(): void {
    selectFilter('all');
    setQuery('');
  }

  function refreshList(): void {
    selectFilter(filter);
    service.syncNow();
  }

  return (
    <RosterLayout
      entries={entries}
      timeZone={timeZone}
      summary={
        <ProgressCard personCount={roster.length} safeCount={safeCount}>
          <RollCallFacts rollCall={rollCall} timeZone={timeZone} />
          <ListAge state={state} timeZone={timeZone} />
        </ProgressCard>
      }
      notices={
        <>
          {rollCall.isRunning && isOld && <RestartNotice service={service} />}
          {!rollCall.isRunning && (
            <Banner tone="neutral" message={t('hasEnded')} detail={t('lateMarks')} />
          )}
          {/* Above the rows, a notice that comes and goes with the signal would move them. */}
          <SyncNotices state={state} hasOfflineNotice={isWide} />
          {isWide && <GroupProgress roster={roster} />}
          {rollCall.isRunning && entries.length > 0 && (
            <Text variant="caption" color="textMuted">
              {t('progress.hint')}
            </Text>
          )}
        </>
      }
      controls={
        <>
          <SearchField label={t('search')} value={query} onChangeText={setQuery} />
          <ChipGroup
            label={t('filters.label')}
            options={[
              { value: 'all', label: t('filters.all'), count: roster.length },
              { value: 'missing', label: t('filters.missing'), count: roster.length - safeCount },
              { value: 'safe', label: t('filters.safe'), count: safeCount },
            ]}
            value={filter}
            onChange={selectFilter}
          />
        </>
      }
      emptyState={
        roster.length === 0 ? <NobodyListedState /> : <NoMatchState onReset={showEveryone} />
      }
      onSafeChange={service.setPersonSafe}
      onRefresh={refreshList}
    />
  );
}
