import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Siren from 'lucide-react-native/icons/siren';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { SplitSummary } from '../../../components/display/SplitSummary';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Text } from '../../../components/text/Text';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { buildRoster, PERSON_GROUPS } from '../../../services/rollCall/roster';
import { RosterSkeleton } from '../RosterSkeleton';
import { ListAge } from './ListAge';
import { NobodyListedState } from './NobodyListedState';
import { RosterLayout } from './RosterLayout';
import { SyncNotices } from './SyncNotices';
import type { RollCallViewProps } from './viewProps';

interface StartViewProps extends RollCallViewProps {
  onOpenRollCall: (rollCallId: string) => void;
}

export function StartView(props: StartViewProps): ReactElement {
  const { service, state, timeZone, onOpenRollCall } = props;
  const { people, rollCall, syncError } = state;
  const { t } = useTranslation('rollCall');
  const { formatDateTime } = useTimeFormat(timeZone);
  const roster = useMemo(() => people && buildRoster(people), [people]);

  if (!roster) {
    return syncError ? (
      <ErrorState message={t('errors.noList')} onRetry={service.syncNow} />
    ) : (
      <RosterSkeleton />
    );
  }
  const groupCounts = PERSON_GROUPS.map(group => ({
    label: t(`groups.${group}`),
    value: String(roster.filter(entry => entry.group === group).length),
  }));

  return (
    <RosterLayout
      entries={roster}
      timeZone={timeZone}
      summary={
        <Card>
          <Text variant="heading">{t('start.count', { count: roster.length })}</Text>
          <SplitSummary items={groupCounts} />
          <Divider />
          <ListAge state={state} timeZone={timeZone} />
        </Card>
      }
      notices={
        <>
          <SyncNotices state={state} />
          {rollCall && (
            <RowGroup>
              <ListRow
                hasChevron
                icon={ClipboardCheck}
                title={t('start.lastRollCall')}
                subtitle={formatDateTime(rollCall.startedAt)}
                onPress={() => onOpenRollCall(rollCall.id)}
              />
            </RowGroup>
          )}
        </>
      }
      action={
        <Button
          isDestructive
          size="kiosk"
          icon={Siren}
          label={t('start.action')}
          onPress={service.startRollCall}
        />
      }
      emptyState={<NobodyListedState />}
      onRefresh={service.syncNow}
    />
  );
}
