import { createFakePunch } from '../../../dev/fakeApi/attendanceRoutes';
import type { ShiftPunch } from '../../redux/api/generatedApi';
import { createPunchSchema, getPunchValues, type PunchFormValues } from './punchSchemas';

const TIME_ZONE = 'Europe/Berlin';

function parseValues(values: Partial<PunchFormValues>, counterpart?: ShiftPunch) {
  const defaults = { kind: 'out', date: '2026-11-02', at: '12:00', occurrence: '' };
  const result = createPunchSchema(TIME_ZONE, counterpart).safeParse({
    ...defaults,
    ...values,
    note: 'Forgot',
  });
  return result.data?.at ?? result.error?.issues[0].message;
}

test('the time is read in the zone of the site', () => {
  expect(parseValues({})).toBe('2026-11-02T12:00:00+01:00');
});

test('a time that the clocks skip is refused', () => {
  expect(parseValues({ date: '2026-03-29', at: '02:30' })).toBe(
    'attendance:validation.timeSkipped',
  );
});

test('the occurrence chosen for another time does not apply', () => {
  const values = { date: '2026-10-25', at: '02:45', occurrence: '2026-10-25T02:30:00+02:00' };

  expect(parseValues(values)).toBe('attendance:validation.occurrenceRequired');
});

test('a stored punch in the repeated hour keeps its occurrence', () => {
  const values = getPunchValues(createFakePunch({ at: '2026-10-25T01:30:20Z' }), TIME_ZONE);

  expect(parseValues(values)).toBe('2026-10-25T02:30:00+01:00');
});

test.each([
  ['in', '2026-11-02T21:00:00Z', 'attendance:validation.afterClockIn'],
  ['out', '2026-11-02T06:00:00Z', 'attendance:validation.beforeClockOut'],
] as const)('a time on the wrong side of the clock-%s is refused', (kind, at, expected) => {
  expect(parseValues({}, createFakePunch({ kind, at }))).toBe(expected);
});
