import type {
  AttendanceSummary,
  EmployeeDayDetail,
  EmployeeDayPage,
  PunchCreate,
  PunchDetail,
  PunchUpdate,
  Shift,
  Timesheet,
  TimesheetPage,
  TimesheetSummary,
} from '../../src/redux/api/generatedApi';
import { type FakeRouter, getRow } from './fakeRouter';

export const FAKE_ATTENDANCE_TIME = '2026-11-02T18:00:00Z';
const FAKE_ATTENDANCE_DATE = '2026-11-02';

const EMPLOYEE = {
  employeeId: 'employee-0042',
  employeeNumber: '0042',
  employeeName: 'Amara Okafor',
  department: 'Design',
  isEmployeeRemoved: false,
};

export function createFakePunch(fields: Partial<PunchDetail> = {}): PunchDetail {
  const { kind = 'in', at = '2026-11-02T08:57:40Z' } = fields;
  return {
    ...EMPLOYEE,
    id: `punch-${kind}`,
    kind,
    at,
    method: 'face',
    score: 0.912,
    terminalId: 'terminal-1',
    terminalLabel: 'Lobby tablet',
    photoKey: null,
    editedBy: null,
    note: null,
    flags: [],
    workDate: FAKE_ATTENDANCE_DATE,
    receivedAt: at,
    voidedAt: null,
    history: [],
    ...fields,
  };
}

interface FakeShift extends Shift {
  clockIn: PunchDetail | null;
  clockOut: PunchDetail | null;
}

interface AttendanceRows {
  punches: PunchDetail[];
  days: EmployeeDayDetail[];
  daySummary: AttendanceSummary;
  timesheets: Timesheet[];
  timesheetSummary: TimesheetSummary;
}

/** One employee with one shift. The totals are fixed and do not follow `shiftFields`. */
export function createAttendanceRows(shiftFields: Partial<FakeShift> = {}): AttendanceRows {
  const minutes = 515;
  const shift = {
    clockIn: createFakePunch(),
    clockOut: createFakePunch({ kind: 'out', at: '2026-11-02T17:32:10Z' }),
    minutes,
    flag: null,
    ...shiftFields,
  };
  const day = { date: FAKE_ATTENDANCE_DATE, workedMinutes: minutes };
  const total = { totalMinutes: minutes, employeeCount: 1, flaggedPunchCount: 0 };
  return {
    punches: [shift.clockIn, shift.clockOut].filter(punch => punch !== null),
    days: [
      {
        ...EMPLOYEE,
        workedMinutes: minutes,
        shifts: [shift],
        hasOvernightShifts: false,
        voidedPunches: [],
      },
    ],
    daySummary: {
      presentCount: 1,
      absentCount: 2,
      clockedInCount: 0,
      reviewCount: 0,
      workedMinutes: minutes,
      punchCount: 2,
      facePunchCount: 1,
    },
    timesheets: [{ ...EMPLOYEE, totalMinutes: minutes, days: [{ ...day, flags: [] }] }],
    timesheetSummary: {
      ...total,
      averageDayMinutes: minutes,
      days: [{ ...day, flaggedPunchCount: 0 }],
      departments: [{ ...total, department: EMPLOYEE.department }],
    },
  };
}

/** Serves `rows` whatever the filters, and changes `rows.punches` in place. */
export function addAttendanceRoutes({ setRoute }: FakeRouter, rows: AttendanceRows): void {
  const { punches } = rows;
  setRoute<EmployeeDayPage>('GET /attendance', () => ({ items: rows.days, nextCursor: null }));
  setRoute<AttendanceSummary>('GET /attendance/summary', () => rows.daySummary);
  setRoute('GET /attendance/employees/:id', ({ pathParams }) =>
    rows.days.find(day => day.employeeId === pathParams.id),
  );
  setRoute<PunchDetail>('GET /punches/:id', ({ pathParams }) => getRow(punches, pathParams.id));
  setRoute<PunchDetail, PunchCreate>('POST /punches', ({ body }) => {
    const punch = createFakePunch(body);
    punches.push(punch);
    return punch;
  });
  setRoute<PunchDetail, PunchUpdate>('PATCH /punches/:id', ({ pathParams, body }) =>
    Object.assign(getRow(punches, pathParams.id), body),
  );
  setRoute<PunchDetail>('POST /punches/:id/void', ({ pathParams }) =>
    Object.assign(getRow(punches, pathParams.id), { voidedAt: FAKE_ATTENDANCE_TIME }),
  );
  setRoute<TimesheetPage>('GET /timesheets', () => ({ items: rows.timesheets, nextCursor: null }));
  setRoute<TimesheetSummary>('GET /timesheets/summary', () => rows.timesheetSummary);
  setRoute('GET /timesheets/export', () => new ArrayBuffer(8));
}
