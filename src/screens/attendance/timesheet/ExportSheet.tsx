import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/feedback/Banner';
import { useCurrentSite } from '../../../hooks/useSession';
import { useGetTimesheetSummaryQuery } from '../../../redux/api/generatedApi';
import { findRangeError } from '../../../services/attendance/periods';
import type { DateRange } from '../../../services/time/dateRanges';
import { FileExportSheet } from '../../export/FileExportSheet';
import { TerminalLagBanner } from '../../terminal/TerminalLagBanner';
import { PeriodFields } from './PeriodFields';

interface ExportSheetProps {
  initialRange: DateRange;
  department?: string;
  onReview: (range: DateRange, department?: string) => void;
  onClose: () => void;
}

export function ExportSheet(props: ExportSheetProps): ReactElement {
  const { initialRange, department, onReview, onClose } = props;
  const { t } = useTranslation('attendance');
  const site = useCurrentSite();
  const [range, setRange] = useState(initialRange);
  const isRangeInvalid = findRangeError(range) !== undefined;
  const params = { siteId: site.id, ...range, department };
  const summary = useGetTimesheetSummaryQuery(params, { skip: isRangeInvalid }).currentData;

  return (
    <FileExportSheet
      title={t('export.title')}
      subtitle={t('export.subtitle')}
      url="/timesheets/export"
      params={params}
      baseName={`timesheet-${site.codePrefix}-${range.startDate}-${range.endDate}`}
      isDisabled={isRangeInvalid}
      onClose={onClose}
    >
      <PeriodFields range={range} onChange={setRange} />
      {department !== undefined && (
        <Banner
          tone="neutral"
          message={t('export.onlyDepartment', {
            department: department || t('timesheet.noDepartment'),
          })}
        />
      )}
      {summary && summary.flaggedPunchCount > 0 && (
        <Banner
          tone="warning"
          message={t('export.flagged', { count: summary.flaggedPunchCount })}
          detail={t('export.flaggedDetail')}
          action={{ label: t('export.review'), onPress: () => onReview(range, department) }}
        />
      )}
      <TerminalLagBanner isInSheet />
    </FileExportSheet>
  );
}
