import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { PunchKind, TerminalPunch } from '../../src/redux/api/generatedApi';
import { getSiteDate } from '../../src/services/time/formatTime';
import { resolveLocalTime } from '../../src/services/time/localTime';
import { pickDateTime } from './deviceControls';
import { pressButton } from './interactions';

const TIME_ZONE = 'Europe/London';

export function getToday() {
  return getSiteDate(Date.now(), TIME_ZONE);
}

export function buildPunch(
  employeeId: string,
  kind: PunchKind,
  date: string,
  time: string,
): TerminalPunch {
  const [at] = resolveLocalTime(date, time, TIME_ZONE);
  return { id: randomUUID(), employeeId, kind, method: 'face', score: 0.91, at };
}

/** `times` alternate between clock-in and clock-out. */
export function buildDayPunches(employeeId: string, date: string, times: string[]) {
  return times.map((time, index) => buildPunch(employeeId, index % 2 ? 'out' : 'in', date, time));
}

export async function pickFieldValue(page: Page, fieldName: string, value: string) {
  await pressButton(page, fieldName);
  await pickDateTime(page, value);
}
