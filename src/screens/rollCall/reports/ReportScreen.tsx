import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '../../../components/layout/StackScreen';
import { useCurrentSite } from '../../../hooks/useSession';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { ReportDetail } from './ReportDetail';

type ReportScreenProps = StaticScreenProps<{ rollCallId: string; startedAt: string }>;

export function ReportScreen({ route }: ReportScreenProps): ReactElement {
  const { t } = useTranslation('rollCall');
  const { formatDateTime } = useTimeFormat(useCurrentSite().timeZone);
  const { rollCallId, startedAt } = route.params;
  return (
    <StackScreen
      eyebrow={t('reports.reportTitle')}
      title={formatDateTime(startedAt, 'dayMonthYear')}
    >
      <ReportDetail rollCallId={rollCallId} />
    </StackScreen>
  );
}
