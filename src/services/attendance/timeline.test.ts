import type { PunchFlag, PunchKind, Shift } from '../../redux/api/generatedApi';
import { HOUR_MS } from '../time/durations';
import { formatSiteTime } from '../time/formatTime';
import { createTimeAxis, listTimelineSegments } from './timeline';

const DAY_START_MS = Date.parse('2026-11-02T00:00:00Z');
const getTimeMs = (hour: number) => DAY_START_MS + hour * HOUR_MS;

function createShift(inHour: number | null, outHour: number | null, flag?: PunchFlag): Shift {
  const createPunch = (kind: PunchKind, hour: number | null) =>
    hour === null
      ? null
      : { id: String(hour), kind, method: 'face' as const, at: new Date(getTimeMs(hour)).toJSON() };
  return {
    clockIn: createPunch('in', inHour),
    clockOut: createPunch('out', outHour),
    minutes: null,
    flag: flag ?? null,
  };
}

const createAxis = (shifts: Shift[]) => createTimeAxis('2026-11-02', 'UTC', shifts);

test.each([
  ['a day shift', createShift(9, 17), '06:00 10:00 14:00 18:00 22:00'],
  ['an early start', createShift(4.5, 12), '04:00 09:00 14:00 19:00 00:00'],
  ['a night shift', createShift(22, 30), '06:00 12:00 18:00 00:00 06:00'],
  ['a skewed punch', createShift(-9000, null, 'clockSkew'), '06:00 10:00 14:00 18:00 22:00'],
])('the axis for %s', (_name, shift, expected) => {
  const labels = createAxis([shift]).ticksMs.map(tickMs => formatSiteTime(tickMs, 'UTC'));

  expect(labels.join(' ')).toBe(expected);
});

test.each([
  [createShift(10, 18), { type: 'finished', start: 0.25, end: 0.75 }],
  [createShift(10, null), { type: 'inProgress', start: 0.25, end: 0.5 }],
  [createShift(10, null, 'missingClockOut'), { type: 'missingClockOut', start: 0.25, end: 1 }],
  [createShift(null, 10, 'missingClockIn'), { type: 'missingClockIn', start: 0, end: 0.25 }],
])('segment %# at 14:00', (shift, expected) => {
  expect(listTimelineSegments([shift], createAxis([]), getTimeMs(14))).toMatchObject([expected]);
});

test('an unfinished shift ends where the next one starts', () => {
  const shifts = [createShift(10, null, 'missingClockOut'), createShift(14, 18)];

  expect(listTimelineSegments(shifts, createAxis(shifts), getTimeMs(20))[0].end).toBe(0.5);
});
