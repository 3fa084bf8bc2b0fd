import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useCorrectedTime } from '../../../hooks/terminal/useCorrectedTime';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useCurrentSite } from '../../../hooks/useSession';
import { useListAttendancePagesInfiniteQuery } from '../../../redux/api/attendanceApi';
import { LIVE_QUERY_OPTIONS } from '../../../redux/api/baseApi';
import { type EmployeeDay, useGetAttendanceSummaryQuery } from '../../../redux/api/generatedApi';
import type { FlaggedPunch } from '../../../services/attendance/shifts';
import { createTimeAxis } from '../../../services/attendance/timeline';
import { useFontScale } from '../../../themes/useFontScale';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { NoSearchResults } from '../NoSearchResults';
import { FixFlagSheet } from '../punch/FixFlagSheet';
import { ReportList } from '../ReportList';
import { DayCard } from './DayCard';
import { type DayFilter, DayHeader } from './DayHeader';
import { DayTableHeader, DayTableRow } from './DayTable';
import { EmployeeDaySheet } from './EmployeeDaySheet';

const MIN_TABLE_WIDTH = 800;
const EMPTY_ICONS = {
  all: CalendarClock,
  needsReview: CircleCheck,
  clockedIn: CalendarClock,
  absent: CircleCheck,
};

interface DayViewProps {
  date: string;
  /** Undefined while today is shown. */
  onOpenToday?: () => void;
}

export function DayView({ date, onOpenToday }: DayViewProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { id: siteId, timeZone } = useCurrentSite();
  const { isTablet, width } = useLayoutSize();
  const fontScale = useFontScale();
  const isTable = isTablet && width >= MIN_TABLE_WIDTH * fontScale;
  const nowMs = useCorrectedTime();
  const [filter, setFilter] = useState<DayFilter>('all');
  const [searchText, setSearchText] = useState('');
  const [opened, setOpened] = useState<{ day: EmployeeDay; date: string; fix?: FlaggedPunch }>();
  const search = useDebouncedValue(searchText.trim());
  const summaryQuery = useGetAttendanceSummaryQuery({ siteId, date }, LIVE_QUERY_OPTIONS);
  const pagesQuery = useListAttendancePagesInfiniteQuery(
    { siteId, date, search, status: filter === 'all' ? undefined : filter },
    LIVE_QUERY_OPTIONS,
  );
  const pages = pagesQuery.currentData?.pages;
  const days = useMemo(() => pages?.flatMap(page => page.items), [pages]);
  const axis = useMemo(
    () => createTimeAxis(date, timeZone, days?.flatMap(day => day.shifts) ?? []),
    [date, days, timeZone],
  );
  const Row = isTable ? DayTableRow : DayCard;
  const sheetProps = opened && {
    employee: opened.day,
    date: opened.date,
    onClose: () => setOpened(undefined),
  };

  const emptyState =
    search === '' ? (
      <EmptyState
        icon={EMPTY_ICONS[filter]}
        title={t(`empty.${filter}.title`)}
        message={t(`empty.${filter}.message`)}
      >
        {onOpenToday && (
          <Button variant="outline" label={t('day.goToToday')} onPress={onOpenToday} />
        )}
      </EmptyState>
    ) : (
      <NoSearchResults search={search} onClear={() => setSearchText('')} />
    );

  return (
    <>
      <ReportList
        summaryQuery={summaryQuery}
        pagesQuery={pagesQuery}
        items={days}
        variant={isTable ? 'grouped' : 'cards'}
        getKey={day => day.employeeId}
        renderHeader={summary => (
          <DayHeader
            summary={summary}
            filter={filter}
            onChangeFilter={setFilter}
            searchText={searchText}
            onChangeSearch={setSearchText}
          />
        )}
        renderItem={day => (
          <>
            {isTable && day === days?.[0] && <DayTableHeader axis={axis} />}
            <Row
              day={day}
              date={date}
              axis={axis}
              nowMs={nowMs}
              onOpen={() => setOpened({ day, date })}
              onFix={fix => setOpened({ day, date, fix })}
            />
          </>
        )}
        emptyState={emptyState}
      />
      {sheetProps &&
        (opened.fix ? (
          <FixFlagSheet {...sheetProps} punch={opened.fix} />
        ) : (
          <EmployeeDaySheet {...sheetProps} />
        ))}
    </>
  );
}
