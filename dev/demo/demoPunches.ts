import { randomInt, randomUUID } from 'node:crypto';

import type { AxiosInstance } from 'axios';
import moment from 'moment-timezone';

import type {
  EmployeeResponse,
  SiteResponse,
  TerminalPunch,
} from '../../src/redux/api/generatedApi';
import { ENROLLED_NAME } from './demoEmployees';

export const HISTORY_DAY_COUNT = 35;
const BATCH_SIZE = 500;

/** Punch times in hours after midnight. */
const DAY_SCHEDULES = [
  [9, 12.5, 13.4, 17.6],
  [8, 16.2],
  [8.5, 12, 13, 17.2],
  [9.3, 17.5],
  [10, 18],
];
const NIGHT_SCHEDULE = [22, 30];

function createShift(
  employee: EmployeeResponse,
  day: moment.Moment,
  hours: number[],
): TerminalPunch[] {
  return hours.map((hour, index) => ({
    id: randomUUID(),
    employeeId: employee.id,
    kind: index % 2 === 0 ? 'in' : 'out',
    at: day
      .clone()
      .add(hour * 3600 + randomInt(-720, 720), 'seconds')
      .toISOString(),
    ...(randomInt(30) === 0
      ? { method: 'pin' }
      : { method: 'face', score: randomInt(84, 97) / 100 }),
  }));
}

function createHistory(
  employee: EmployeeResponse,
  hours: number[],
  timeZone: string,
): TerminalPunch[] {
  const punches: TerminalPunch[] = [];
  // The enrolled employee has no punch today, so the first attempt at the kiosk clocks in.
  const lastDayOffset = employee.name === ENROLLED_NAME ? -1 : 0;
  for (let dayOffset = -HISTORY_DAY_COUNT; dayOffset <= lastDayOffset; dayOffset += 1) {
    const day = moment.tz(timeZone).startOf('day').add(dayOffset, 'days');
    const hasMissingClockOut = employee.name === 'Ben Larsen' && dayOffset === -1;
    if (day.isoWeekday() <= 5 || dayOffset >= -1) {
      punches.push(...createShift(employee, day, hasMissingClockOut ? hours.slice(0, -1) : hours));
    }
  }
  return punches.filter(punch => Date.parse(punch.at) < Date.now());
}

export async function seedPunches(
  terminalApi: AxiosInstance,
  site: SiteResponse,
  employees: EmployeeResponse[],
): Promise<void> {
  const punches = employees.flatMap((employee, index) => {
    const daySchedule = DAY_SCHEDULES[index % DAY_SCHEDULES.length];
    return createHistory(
      employee,
      employee.hasOvernightShifts ? NIGHT_SCHEDULE : daySchedule,
      site.timeZone,
    );
  });
  for (let start = 0; start < punches.length; start += BATCH_SIZE) {
    await terminalApi.post('/punches/batch', { punches: punches.slice(start, start + BATCH_SIZE) });
  }
}
