import { generatedApi } from './generatedApi';
import type {
  EmployeeDayPage,
  ListAttendanceApiArg,
  ListTimesheetsApiArg,
  TimesheetPage,
} from './generatedApi';
import { createPagedQuery } from './pagedQuery';

/** A year of a large site pairs millions of punches. */
const TIMESHEET_TIMEOUT_MS = 60_000;
const CORRECTION_TAGS = { invalidatesTags: ['punches', 'timesheets', 'employees'] } as const;

export const { useListAttendancePagesInfiniteQuery, useListTimesheetPagesInfiniteQuery } =
  generatedApi
    .enhanceEndpoints({
      endpoints: {
        addPunch: CORRECTION_TAGS,
        editPunch: CORRECTION_TAGS,
        voidPunch: CORRECTION_TAGS,
        getTimesheetSummary: {
          query: params => ({ url: '/timesheets/summary', params, timeout: TIMESHEET_TIMEOUT_MS }),
        },
      },
    })
    .injectEndpoints({
      endpoints: build => ({
        listAttendancePages: build.infiniteQuery<
          EmployeeDayPage,
          ListAttendanceApiArg,
          string | null
        >({ ...createPagedQuery('/attendance'), providesTags: ['punches'] }),
        listTimesheetPages: build.infiniteQuery<TimesheetPage, ListTimesheetsApiArg, string | null>(
          {
            ...createPagedQuery('/timesheets', TIMESHEET_TIMEOUT_MS),
            providesTags: ['timesheets'],
          },
        ),
      }),
    });
