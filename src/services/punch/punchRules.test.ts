import fc from 'fast-check';
import moment from 'moment-timezone';

import { MINUTE_MS } from '../time/durations';
import { findRepeatedPunchTime, type PunchKind, summarizeNextPunch } from './punchRules';

/** Each entry of `history` is a kind and a site-local time, such as `in 2026-03-02 09:00`. */
function createInput(
  history: string[],
  now: string,
  { timeZone = 'Europe/London', hasOvernightShifts = false } = {},
) {
  const punches = history.map(entry => {
    const [kind, ...time] = entry.split(' ');
    return { kind: kind as PunchKind, at: moment.tz(time.join(' '), timeZone).toISOString() };
  });
  return { punches, nowMs: moment.tz(now, timeZone).valueOf(), timeZone, hasOvernightShifts };
}

test.each([
  ['no punch', [], '2026-03-02 09:00', 'in'],
  ['a clock-in today', ['in 2026-03-02 09:00'], '2026-03-02 23:59', 'out'],
  ['a clock-out today', ['in 2026-03-02 09:00', 'out 2026-03-02 12:00'], '2026-03-02 13:00', 'in'],
  ["yesterday's unclosed clock-in", ['in 2026-03-02 09:00'], '2026-03-03 09:00', 'in'],
  ['a clock-in just before midnight', ['in 2026-03-02 23:50'], '2026-03-03 00:10', 'in'],
])('the kind after %s', (_name, history, now, expectedKind) => {
  expect(summarizeNextPunch(createInput(history, now)).kind).toBe(expectedKind);
});

test('the day is that of the site, not of UTC', () => {
  const input = createInput(['in 2026-03-19 07:30'], '2026-03-19 16:00', {
    timeZone: 'Australia/Brisbane',
  });

  expect(summarizeNextPunch(input).kind).toBe('out');
});

test.each([
  ['2026-03-02 18:30', '2026-03-03 07:10', 760],
  ['2026-03-02 18:30', '2026-03-03 10:30', 960],
  ['2026-10-24 22:00', '2026-10-25 06:00', 540],
  ['2026-03-28 22:00', '2026-03-29 06:00', 420],
])('an overnight shift from %s to %s lasts %i minutes', (start, now, workedMinutes) => {
  const input = createInput([`in ${start}`], now, {
    timeZone: 'Europe/Berlin',
    hasOvernightShifts: true,
  });

  expect(summarizeNextPunch(input)).toMatchObject({ kind: 'out', workedMinutes });
});

test('an overnight shift is not open after 16 hours', () => {
  const input = createInput(['in 2026-03-02 18:30'], '2026-03-03 10:31', {
    hasOvernightShifts: true,
  });

  expect(summarizeNextPunch(input).kind).toBe('in');
});

test("today's minutes omit breaks, unpaired punches and other days", () => {
  const history = [
    'in 2026-03-01 09:00',
    'out 2026-03-01 17:00',
    'in 2026-03-02 07:00',
    'in 2026-03-02 09:00',
    'out 2026-03-02 12:00',
    'in 2026-03-02 13:00',
  ];

  expect(summarizeNextPunch(createInput(history, '2026-03-02 17:00')).workedMinutes).toBe(420);
});

test('minutes are counted between the displayed times', () => {
  const input = createInput(['in 2026-03-02 08:57:40'], '2026-03-02 17:32:10');

  expect(summarizeNextPunch(input).workedMinutes).toBe(515);
});

test('a clock-in reports the last clock-out', () => {
  const input = createInput(['out 2026-02-27 17:32', 'out 2026-02-26 17:00'], '2026-03-02 09:00');

  expect(summarizeNextPunch(input).lastClockOutAt).toBe('2026-02-27T17:32:00.000Z');
});

test.each([
  ['08:59:30', '2026-03-02T09:00:00.000Z'],
  ['09:00:59', '2026-03-02T09:00:00.000Z'],
  ['09:01:00', null],
])('at %s, the punch that would be repeated is %s', (time, expectedTime) => {
  const input = createInput(['in 2026-03-02 09:00'], `2026-03-02 ${time}`);

  expect(findRepeatedPunchTime(input)).toBe(expectedTime);
});

test('in any time zone and history order, each site day alternates from "in"', () => {
  const property = fc.property(
    fc.constantFrom(...moment.tz.names()),
    fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2028, 0) }),
    fc.array(fc.tuple(fc.integer({ min: 1, max: 900 }), fc.nat()), { maxLength: 30 }),
    (timeZone, startMs, steps) => {
      const punches: { kind: PunchKind; at: string }[] = [];
      const getDate = (instant: number | string) => moment.tz(instant, timeZone).format('L');
      let nowMs = startMs;
      for (const [gapMinutes, insertionIndex] of steps) {
        nowMs += gapMinutes * MINUTE_MS;
        const { kind } = summarizeNextPunch({
          punches,
          nowMs,
          timeZone,
          hasOvernightShifts: false,
        });
        const earlierCount = punches.filter(({ at }) => getDate(at) === getDate(nowMs)).length;
        expect(kind).toBe(earlierCount % 2 === 0 ? 'in' : 'out');
        punches.splice(insertionIndex % (punches.length + 1), 0, {
          kind,
          at: new Date(nowMs).toISOString(),
        });
      }
    },
  );

  fc.assert(property, { seed: 1 });
});
