import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useTimesheetRows } from '../../../hooks/attendance/useTimesheetRows';
import type { TimesheetRow, TimesheetSelection } from '../../../hooks/attendance/useTimesheetRows';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useNumberFormat } from '../../../hooks/useNumberFormat';
import type { TimesheetSummary } from '../../../redux/api/generatedApi';
import type { DateRange } from '../../../services/time/dateRanges';
import { ListFilters } from '../ListFilters';
import { NoSearchResults } from '../NoSearchResults';
import { ReportList } from '../ReportList';
import { TimesheetOverview } from './TimesheetOverview';
import { DepartmentTotalRow, EmployeeTotalRow } from './TimesheetRows';

const LISTS = ['employees', 'departments', 'needsReview'] as const;

interface TimesheetViewProps {
  range: DateRange;
  selection: TimesheetSelection;
  onChangeSelection: (selection: TimesheetSelection) => void;
  onOpenDay: (date: string) => void;
}

export function TimesheetView(props: TimesheetViewProps): ReactElement {
  const { range, selection, onChangeSelection, onOpenDay } = props;
  const { list, department } = selection;
  const { t } = useTranslation('attendance');
  const formatNumber = useNumberFormat();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const { summaryQuery, pagesQuery, rows } = useTimesheetRows(range, selection, search);
  const maxMinutes = Math.max(1, ...(rows ?? []).map(row => row.totalMinutes));
  const departmentName = department || t('timesheet.noDepartment');
  const emptyKey = list === 'needsReview' ? list : 'employees';

  function renderHeader(summary: TimesheetSummary): ReactElement {
    return (
      <>
        {searchText === '' && (
          <TimesheetOverview
            summary={summary}
            countFigure={{
              label: t('figures.peopleWorked'),
              value: formatNumber(summary.employeeCount),
            }}
            onReview={() => onChangeSelection({ list: 'needsReview', department })}
            onOpenDay={onOpenDay}
          />
        )}
        {summary.employeeCount > 0 && (
          <ListFilters
            options={LISTS.map(value => ({ value, label: t(`filters.${value}`) }))}
            value={list}
            onChange={value => onChangeSelection({ list: value, department })}
            searchText={searchText}
            onChangeSearch={setSearchText}
          />
        )}
      </>
    );
  }

  function renderRow(row: TimesheetRow): ReactElement {
    return 'employeeId' in row ? (
      <EmployeeTotalRow
        total={row}
        maxMinutes={maxMinutes}
        onPress={() => navigation.navigate('EmployeeTimesheet', { employee: row, range })}
      />
    ) : (
      <DepartmentTotalRow
        total={row}
        maxMinutes={maxMinutes}
        onPress={() => onChangeSelection({ list: 'employees', department: row.department ?? '' })}
      />
    );
  }

  return (
    <>
      {department !== undefined && (
        <Button
          variant="outline"
          size="small"
          icon={X}
          label={departmentName}
          aria-label={t('timesheet.clearDepartment', { department: departmentName })}
          onPress={() => onChangeSelection({ list: 'departments' })}
          style={styles.department}
        />
      )}
      <ReportList
        summaryQuery={summaryQuery}
        pagesQuery={pagesQuery}
        items={rows}
        getKey={row =>
          'employeeId' in row ? row.employeeId : `department:${row.department ?? ''}`
        }
        renderHeader={renderHeader}
        renderItem={renderRow}
        emptyState={
          search === '' ? (
            <EmptyState
              icon={list === 'needsReview' ? CircleCheck : ChartColumn}
              title={t(`empty.${emptyKey}.title`)}
              message={t(`empty.${emptyKey}.message`)}
            />
          ) : (
            <NoSearchResults search={search} onClear={() => setSearchText('')} />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  department: { alignSelf: 'flex-start' },
});
