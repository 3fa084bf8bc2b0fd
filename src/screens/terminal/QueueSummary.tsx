import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SplitSummary, type SummaryItem } from '../../components/display/SplitSummary';

interface QueueSummaryProps {
  pendingCount: number;
  failedCount: number;
  appVersion?: string | null;
}

export function QueueSummary({
  pendingCount,
  failedCount,
  appVersion,
}: QueueSummaryProps): ReactElement {
  const { t } = useTranslation('terminal');
  const items: SummaryItem[] = [
    {
      label: t('counts.pending'),
      value: String(pendingCount),
      color: pendingCount ? 'warning' : 'text',
    },
    {
      label: t('counts.failed'),
      value: String(failedCount),
      color: failedCount ? 'danger' : 'text',
    },
  ];
  if (appVersion) {
    items.push({ label: t('counts.appVersion'), value: appVersion });
  }
  return <SplitSummary items={items} />;
}
