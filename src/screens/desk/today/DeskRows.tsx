import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { Badge } from '../../../components/display/Badge';
import { useVisitText } from '../../../hooks/desk/useVisitText';
import { useCorrectedTime } from '../../../hooks/terminal/useCorrectedTime';
import { useCurrentSite } from '../../../hooks/useSession';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import type { VisitResponse } from '../../../redux/api/generatedApi';
import { MINUTE_MS } from '../../../services/time/durations';
import { PersonRow, type SelectableRowProps } from '../PersonRow';
import { StatusBadge } from '../StatusBadge';

const LONG_WAIT_MINUTES = 10;

function WaitingBadges({ visit }: { visit: VisitResponse }): ReactElement {
  const { t } = useTranslation('desk');
  const { formatDuration } = useTimeFormat(useCurrentSite().timeZone);
  const waitingMinutes = Math.ceil((useCorrectedTime() - Date.parse(visit.checkInAt)) / MINUTE_MS);
  return (
    <View style={styles.badges}>
      <Badge
        tone={waitingMinutes >= LONG_WAIT_MINUTES ? 'danger' : 'warning'}
        label={waitingMinutes > 0 ? formatDuration(waitingMinutes) : t('row.justNow')}
      />
      {visit.visitor.photoKey === null && <Badge tone="danger" label={t('noPhoto')} />}
    </View>
  );
}

interface VisitRowProps extends SelectableRowProps {
  visit: VisitResponse;
  onCheckOut: () => void;
}

export function VisitRow({ visit, onCheckOut, ...selectionProps }: VisitRowProps): ReactElement {
  const { t } = useTranslation('desk');
  const { formatTime } = useTimeFormat(useCurrentSite().timeZone);
  const { name, summary } = useVisitText(visit);
  const rowProps = { ...selectionProps, name, subtitle: summary, photoKey: visit.visitor.photoKey };

  if (visit.status === 'pending') {
    return <PersonRow {...rowProps} trailing={<WaitingBadges visit={visit} />} />;
  }
  if (visit.status === 'onSite') {
    return (
      <PersonRow
        {...rowProps}
        subtitle={t('row.since', { code: visit.code, time: formatTime(visit.checkInAt) })}
        action={
          <Button
            size="small"
            variant="secondary"
            label={t('checkout.action')}
            aria-label={t('checkout.actionFor', { name })}
            onPress={onCheckOut}
          />
        }
      />
    );
  }
  const badge = visit.checkOutAt ? (
    <Badge label={t('row.left', { time: formatTime(visit.checkOutAt) })} />
  ) : (
    <StatusBadge status={visit.status} />
  );
  return <PersonRow {...rowProps} trailing={badge} />;
}

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-end', gap: 4 },
});
