import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/display/Badge';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { useOutcome } from '../../../hooks/rollCall/useOutcome';
import { useCurrentSite } from '../../../hooks/useSession';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import type { RollCallSummary } from '../../../redux/api/generatedApi';

interface ReportCardProps {
  summary: RollCallSummary;
  isSelected: boolean;
  onPress: () => void;
}

export function ReportCard({ summary, isSelected, onPress }: ReportCardProps): ReactElement {
  const { t } = useTranslation('rollCall');
  const { formatDateTime } = useTimeFormat(useCurrentSite().timeZone);
  const outcome = useOutcome(summary);
  return (
    <Card isPadded={false} isSelected={isSelected}>
      <ListRow
        title={formatDateTime(summary.startedAt, 'dayMonthYear')}
        subtitle={t('reports.startedBy', { name: summary.startedByName })}
        trailing={
          summary.isRunning ? (
            <Badge tone="warning" label={t('reports.running')} />
          ) : (
            <Badge {...outcome} />
          )
        }
        onPress={onPress}
      />
    </Card>
  );
}
