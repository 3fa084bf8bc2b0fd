import type { StaticScreenProps } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { StackScreen } from '../../../components/layout/StackScreen';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/text/Text';
import { useAttendanceText } from '../../../hooks/attendance/useAttendanceText';
import { useCurrentSite } from '../../../hooks/useSession';
import { useListTimesheetPagesInfiniteQuery } from '../../../redux/api/attendanceApi';
import { LIVE_QUERY_OPTIONS } from '../../../redux/api/baseApi';
import { useGetTimesheetSummaryQuery } from '../../../redux/api/generatedApi';
import { countWorkedDays, type EmployeeReference } from '../../../services/attendance/shifts';
import { joinDetails } from '../../../services/text/joinDetails';
import type { DateRange } from '../../../services/time/dateRanges';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { EmployeeDaySheet } from '../day/EmployeeDaySheet';
import { ReportList } from '../ReportList';
import { StatusBadge } from '../StatusBadge';
import { PeriodSheet } from './PeriodSheet';
import { PeriodStepper } from './PeriodStepper';
import { TimesheetOverview } from './TimesheetOverview';

type EmployeeTimesheetProps = StaticScreenProps<{ employee: EmployeeReference; range: DateRange }>;

export function EmployeeTimesheetScreen({ route }: EmployeeTimesheetProps): ReactElement {
  const { employee } = route.params;
  const { t } = useTranslation('attendance');
  const { formatDate, formatTotal, getEmployeeName } = useAttendanceText();
  const { isTablet } = useLayoutSize();
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  const [range, setRange] = useState(route.params.range);
  const [openDate, setOpenDate] = useState<string | null>(null);
  const params = { siteId: useCurrentSite().id, employeeId: employee.employeeId, ...range };
  const summaryQuery = useGetTimesheetSummaryQuery(params, LIVE_QUERY_OPTIONS);
  const pagesQuery = useListTimesheetPagesInfiniteQuery(params, LIVE_QUERY_OPTIONS);
  const stepper = (
    <PeriodStepper range={range} onChange={setRange} onChoose={() => setIsChoosingPeriod(true)} />
  );

  return (
    <StackScreen
      title={getEmployeeName(employee)}
      eyebrow={joinDetails(employee.employeeNumber, employee.department)}
      actions={isTablet && stepper}
    >
      {!isTablet && <View style={styles.stepperRow}>{stepper}</View>}
      <ReportList
        summaryQuery={summaryQuery}
        pagesQuery={pagesQuery}
        items={pagesQuery.currentData?.pages[0].items.flatMap(timesheet => timesheet.days)}
        getKey={day => day.date}
        renderHeader={summary => (
          <TimesheetOverview
            summary={summary}
            countFigure={{
              label: t('figures.daysWorked'),
              value: String(countWorkedDays(summary.days)),
            }}
            onOpenDay={setOpenDate}
          />
        )}
        renderItem={({ date, flags, workedMinutes }) => (
          <ListRow
            hasChevron
            title={formatDate(date, isTablet ? 'long' : 'short')}
            trailing={
              <>
                <StatusBadge status={flags.at(0) ?? null} />
                <Text variant="bodyStrong">{formatTotal(workedMinutes)}</Text>
              </>
            }
            onPress={() => setOpenDate(date)}
          />
        )}
        emptyState={
          <EmptyState
            icon={ChartColumn}
            title={t('empty.employees.title')}
            message={t('empty.employees.message')}
          />
        }
      />
      {isChoosingPeriod && (
        <PeriodSheet
          initialRange={range}
          onChange={setRange}
          onClose={() => setIsChoosingPeriod(false)}
        />
      )}
      {openDate !== null && (
        <EmployeeDaySheet employee={employee} date={openDate} onClose={() => setOpenDate(null)} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  stepperRow: { flexDirection: 'row' },
});
