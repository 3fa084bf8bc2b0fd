import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryFigure } from '../../../components/display/SummaryFigure';
import { useNumberFormat } from '../../../hooks/useNumberFormat';
import type { TimesheetSummary } from '../../../redux/api/generatedApi';
import { FigureRow, HoursFigure } from '../Figures';
import { HoursChart } from './HoursChart';

interface TimesheetOverviewProps {
  summary: TimesheetSummary;
  countFigure: { label: string; value: string };
  onReview?: () => void;
  onOpenDay: (date: string) => void;
}

export function TimesheetOverview(props: TimesheetOverviewProps): ReactElement | null {
  const { summary, countFigure, onReview, onOpenDay } = props;
  const { t } = useTranslation('attendance');
  const formatNumber = useNumberFormat();
  const count = summary.flaggedPunchCount;
  return summary.employeeCount === 0 ? null : (
    <>
      <FigureRow>
        <HoursFigure label={t('figures.hoursWorked')} minutes={summary.totalMinutes} />
        <SummaryFigure {...countFigure} />
        <HoursFigure label={t('figures.averageDay')} minutes={summary.averageDayMinutes} />
        <SummaryFigure
          label={t('figures.needsReview')}
          value={formatNumber(count)}
          suffix={t('figures.punchUnit', { count })}
          color={count > 0 ? 'warning' : 'text'}
          onPress={onReview}
        />
      </FigureRow>
      <HoursChart days={summary.days} onOpenDay={onOpenDay} />
    </>
  );
}
