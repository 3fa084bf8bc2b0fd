import { getHourTicks } from './chartScale';

test.each([
  [0, [2, 1, 0]],
  [480, [8, 4, 0]],
  [481, [10, 5, 0]],
  [331 * 60, [400, 200, 0]],
])('the ticks for %i minutes are %j', (maxMinutes, expected) => {
  expect(getHourTicks(maxMinutes)).toEqual(expected);
});
