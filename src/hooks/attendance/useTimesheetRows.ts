import { useListTimesheetPagesInfiniteQuery } from '../../redux/api/attendanceApi';
import { LIVE_QUERY_OPTIONS } from '../../redux/api/baseApi';
import { useGetTimesheetSummaryQuery } from '../../redux/api/generatedApi';
import type { DepartmentTotal, Timesheet, TimesheetSummary } from '../../redux/api/generatedApi';
import { createSearch } from '../../services/search/searchText';
import type { DateRange } from '../../services/time/dateRanges';
import { useCurrentSite } from '../useSession';
import type { ReportQueries } from './reportQueries';

const PAGE_SIZE = 50;

export interface TimesheetSelection {
  list: 'employees' | 'departments' | 'needsReview';
  /** The empty string selects employees without a department. */
  department?: string;
}

export type TimesheetRow = Timesheet | DepartmentTotal;

export function useTimesheetRows(
  range: DateRange,
  { list, department }: TimesheetSelection,
  search: string,
): ReportQueries<TimesheetSummary> & { rows: TimesheetRow[] | undefined } {
  const params = { siteId: useCurrentSite().id, ...range, department };
  const summaryQuery = useGetTimesheetSummaryQuery(params, LIVE_QUERY_OPTIONS);
  const pagesQuery = useListTimesheetPagesInfiniteQuery(
    { ...params, search, needsReview: list === 'needsReview', limit: PAGE_SIZE },
    LIVE_QUERY_OPTIONS,
  );
  const summary = summaryQuery.currentData;

  function getRows(): TimesheetRow[] | undefined {
    if (summary?.employeeCount === 0) {
      return [];
    }
    if (list === 'departments') {
      return summary && createSearch(summary.departments, total => [total.department])(search);
    }
    return pagesQuery.currentData?.pages.flatMap(page => page.items);
  }

  return { summaryQuery, pagesQuery, rows: getRows() };
}
