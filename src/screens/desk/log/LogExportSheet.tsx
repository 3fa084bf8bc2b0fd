import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSite } from '../../../hooks/useSession';
import { useSiteToday } from '../../../hooks/useSiteToday';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import type { DateRange } from '../../../services/time/dateRanges';
import { FileExportSheet } from '../../export/FileExportSheet';

interface LogExportSheetProps {
  range: DateRange | null;
  search: string;
  onClose: () => void;
}

export function LogExportSheet({ range, search, onClose }: LogExportSheetProps): ReactElement {
  const { t } = useTranslation('desk');
  const site = useCurrentSite();
  const today = useSiteToday();
  const { formatDate } = useTimeFormat(site.timeZone);
  const dates = range && [...new Set([range.startDate, range.endDate])];
  const period =
    dates?.map(date => formatDate(date, 'dayMonthYear')).join(' – ') ?? t('export.allTime');
  return (
    <FileExportSheet
      title={t('export.title')}
      subtitle={search === '' ? period : t('export.matching', { period, search })}
      url="/visits/export"
      params={{ siteId: site.id, search, ...range }}
      baseName={['visitors', ...(dates ?? ['until', today])].join('_')}
      onClose={onClose}
    />
  );
}
