import { createFakePunch } from '../../../dev/fakeApi/attendanceRoutes';
import type { Shift } from '../../redux/api/generatedApi';
import { getDayStatus } from './shifts';

const FACE_SHIFT = {
  clockIn: createFakePunch(),
  clockOut: createFakePunch({ kind: 'out' }),
  minutes: 60,
  flag: null,
};
const PIN_PUNCH = createFakePunch({ method: 'pin' });
const ADMIN_PUNCH = createFakePunch({ method: 'admin' });

test.each<[string | null, Partial<Shift>]>([
  [null, {}],
  ['pin', { clockIn: PIN_PUNCH }],
  ['edited', { clockIn: PIN_PUNCH, clockOut: ADMIN_PUNCH }],
  ['inProgress', { clockIn: ADMIN_PUNCH, clockOut: null }],
  ['missingClockOut', { clockOut: null, flag: 'missingClockOut' }],
])('the day status is %s', (expected, fields) => {
  expect(getDayStatus([FACE_SHIFT, { ...FACE_SHIFT, ...fields }])).toBe(expected);
});
