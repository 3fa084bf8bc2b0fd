import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryFigure } from '../../../components/display/SummaryFigure';
import { NO_VALUE } from '../../../hooks/attendance/useAttendanceText';
import { useNumberFormat } from '../../../hooks/useNumberFormat';
import type { AttendanceStatus, AttendanceSummary } from '../../../redux/api/generatedApi';
import { FigureRow, HoursFigure } from '../Figures';
import { ListFilters } from '../ListFilters';

export type DayFilter = AttendanceStatus | 'all';

const FILTERS: DayFilter[] = ['all', 'needsReview', 'clockedIn', 'absent'];

interface DayHeaderProps {
  summary: AttendanceSummary;
  filter: DayFilter;
  onChangeFilter: (filter: DayFilter) => void;
  searchText: string;
  onChangeSearch: (searchText: string) => void;
}

export function DayHeader({
  summary,
  filter,
  onChangeFilter,
  ...searchProps
}: DayHeaderProps): ReactElement {
  const { t } = useTranslation('attendance');
  const formatNumber = useNumberFormat();
  const { presentCount, absentCount, reviewCount, clockedInCount, punchCount } = summary;
  const counts = {
    all: undefined,
    needsReview: reviewCount,
    clockedIn: clockedInCount,
    absent: absentCount,
  };
  const options = FILTERS.filter(
    value => value !== 'clockedIn' || value === filter || clockedInCount > 0,
  ).map(value => ({ value, label: t(`filters.${value}`), count: counts[value] }));
  // Rounding down never shows 100% while a punch was made without a face.
  const percent = Math.floor((100 * summary.facePunchCount) / punchCount);
  // A search hides the figures, so that its results fit above the keyboard.
  const isSearching = searchProps.searchText !== '';
  const hasEmployees = presentCount + absentCount + reviewCount > 0;

  return (
    <>
      {hasEmployees && !isSearching && (
        <FigureRow>
          <SummaryFigure
            label={t('figures.present')}
            value={formatNumber(presentCount)}
            suffix={t('figures.ofTotal', { total: formatNumber(presentCount + absentCount) })}
          />
          <HoursFigure label={t('figures.hoursWorked')} minutes={summary.workedMinutes} />
          <SummaryFigure
            label={t('figures.byFace')}
            value={punchCount > 0 ? t('figures.percent', { percent }) : NO_VALUE}
            color="primaryText"
          />
          <SummaryFigure
            label={t('figures.needsReview')}
            value={formatNumber(reviewCount)}
            color={reviewCount > 0 ? 'warning' : 'text'}
            onPress={() => onChangeFilter('needsReview')}
          />
        </FigureRow>
      )}
      {(hasEmployees || isSearching || filter !== 'all') && (
        <ListFilters {...searchProps} options={options} value={filter} onChange={onChangeFilter} />
      )}
    </>
  );
}
