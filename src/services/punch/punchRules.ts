import moment from 'moment-timezone';

import type { RecentPunch } from '../../redux/api/generatedApi';
import { HOUR_MS, MINUTE_MS } from '../time/durations';

const REPEAT_GUARD_MS = 60_000;
const MAX_OVERNIGHT_SHIFT_MS = 16 * HOUR_MS;

export type PunchKind = RecentPunch['kind'];

export interface PunchRuleInput {
  /** The employee's known punches, in any order. */
  punches: Pick<RecentPunch, 'kind' | 'at'>[];
  nowMs: number;
  timeZone: string;
  hasOvernightShifts: boolean;
}

export interface PunchSummary {
  kind: PunchKind;
  /** The previous clock-out, if one is known. */
  lastClockOutAt: string | null;
  /** On a clock-out, the minutes worked on the day that this shift began. Otherwise null. */
  workedMinutes: number | null;
}

interface TimedPunch {
  kind: PunchKind;
  at: string;
  atMs: number;
}

/** Returns the time of a punch less than 60 s from `nowMs`, in either direction. */
export function findRepeatedPunchTime({ punches, nowMs }: PunchRuleInput): string | null {
  return punches.find(({ at }) => Math.abs(nowMs - Date.parse(at)) < REPEAT_GUARD_MS)?.at ?? null;
}

function isShiftOpen(punch: TimedPunch, input: PunchRuleInput): boolean {
  const isSameSiteDay = moment.tz(punch.atMs, input.timeZone).isSame(input.nowMs, 'day');
  const isOvernightShift =
    input.hasOvernightShifts && input.nowMs - punch.atMs <= MAX_OVERNIGHT_SHIFT_MS;
  return punch.kind === 'in' && (isSameSiteDay || isOvernightShift);
}

/** Drops the seconds of each time, as the timesheet does. */
function countMinutes(startMs: number, endMs: number): number {
  return Math.floor(endMs / MINUTE_MS) - Math.floor(startMs / MINUTE_MS);
}

function sumWorkedMinutes(
  history: TimedPunch[],
  clockIn: TimedPunch,
  input: PunchRuleInput,
): number {
  const dayStartMs = moment.tz(clockIn.atMs, input.timeZone).startOf('day').valueOf();
  const dayPunches = history.filter(punch => punch.atMs >= dayStartMs);
  let workedMinutes = countMinutes(clockIn.atMs, input.nowMs);
  dayPunches.forEach((punch, index) => {
    const nextPunch = dayPunches.at(index + 1);
    if (punch.kind === 'in' && nextPunch?.kind === 'out') {
      workedMinutes += countMinutes(punch.atMs, nextPunch.atMs);
    }
  });
  return workedMinutes;
}

/** Decides the kind of a punch made at `nowMs`, and the figures of its confirmation. */
export function summarizeNextPunch(input: PunchRuleInput): PunchSummary {
  const history = input.punches
    .map(({ kind, at }) => ({ kind, at, atMs: Date.parse(at) }))
    .filter(punch => punch.atMs <= input.nowMs)
    .sort((first, second) => first.atMs - second.atMs);
  const lastPunch = history.at(-1);
  const lastClockOutAt = history.filter(punch => punch.kind === 'out').at(-1)?.at ?? null;

  return lastPunch && isShiftOpen(lastPunch, input)
    ? { kind: 'out', lastClockOutAt, workedMinutes: sumWorkedMinutes(history, lastPunch, input) }
    : { kind: 'in', lastClockOutAt, workedMinutes: null };
}
