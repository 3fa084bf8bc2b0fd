import { generatedApi } from './generatedApi';
import type {
  EmployeeDayPage,
  ListAttendanceApiArg,
  ListTimesheetsApiArg,
  TimesheetPage,
} from './generatedApi';
import { createPagedQuery } from './pagedQuery';

const CORRECTION_TAGS = { invalidatesTags: ['punches', 'timesheets', 'employees'] } as const;

export const { useListAttendancePagesInfiniteQuery, useListTimesheetPagesInfiniteQuery } =
  generatedApi
    .enhanceEndpoints({
      endpoints: {
        addPunch: CORRECTION_TAGS,
        editPunch: CORRECTION_TAGS,
        voidPunch: CORRECTION_TAGS,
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
          { ...createPagedQuery('/timesheets'), providesTags: ['timesheets'] },
        ),
      }),
    });
