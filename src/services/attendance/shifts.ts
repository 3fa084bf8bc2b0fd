import type { EmployeeDay, PunchFlag, Shift, ShiftPunch } from '../../redux/api/generatedApi';

/** The fields that identify the employee in every attendance response. */
export type EmployeeReference = Omit<EmployeeDay, 'shifts' | 'workedMinutes'>;

export type DayStatus = PunchFlag | 'inProgress' | 'edited' | 'pin';

export interface ListedPunch extends ShiftPunch {
  flag: PunchFlag | null;
}

export interface FlaggedPunch extends ShiftPunch {
  flag: PunchFlag;
}

export function listPunches(shifts: Shift[]): ListedPunch[] {
  return shifts.flatMap(({ clockIn, clockOut, flag }) =>
    [clockIn, clockOut].flatMap(punch => (punch ? { ...punch, flag } : [])),
  );
}

export function listFlaggedPunches(shifts: Shift[]): FlaggedPunch[] {
  return listPunches(shifts).filter((punch): punch is FlaggedPunch => punch.flag !== null);
}

/** Leaves out the shifts whose time cannot be trusted. */
export function listTimedShifts(shifts: Shift[]): Shift[] {
  return shifts.filter(shift => shift.flag !== 'clockSkew');
}

/** Returns the one fact about a day that matters most to a reviewer. */
export function getDayStatus(shifts: Shift[]): DayStatus | null {
  const flaggedPunch = listFlaggedPunches(shifts).at(0);
  const methods = listPunches(shifts).map(punch => punch.method);
  if (flaggedPunch) {
    return flaggedPunch.flag;
  }
  if (shifts.some(shift => shift.clockOut === null)) {
    return 'inProgress';
  }
  if (methods.includes('admin')) {
    return 'edited';
  }
  return methods.includes('pin') ? 'pin' : null;
}

export function countWorkedDays(days: { workedMinutes: number }[]): number {
  return days.filter(day => day.workedMinutes > 0).length;
}
