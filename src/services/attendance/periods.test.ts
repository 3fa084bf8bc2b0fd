import { findRangeError, getPresetRanges, stepRange } from './periods';

test('a calendar month steps to the whole next month', () => {
  expect(stepRange({ startDate: '2027-01-01', endDate: '2027-01-31' }, 1)).toEqual({
    startDate: '2027-02-01',
    endDate: '2027-02-28',
  });
});

test('a fortnight steps by 14 days', () => {
  expect(stepRange({ startDate: '2027-01-04', endDate: '2027-01-17' }, -1)).toEqual({
    startDate: '2026-12-21',
    endDate: '2027-01-03',
  });
});

test('last month on 31 March is February', () => {
  expect(getPresetRanges('2027-03-31').lastMonth).toEqual({
    startDate: '2027-02-01',
    endDate: '2027-02-28',
  });
});

test.each([
  ['2028-01-01', undefined],
  ['2028-12-31', undefined],
  ['2029-01-01', 'attendance:validation.rangeTooLong'],
  ['2027-12-31', 'attendance:validation.rangeReversed'],
])('the error of a range from 2028-01-01 to %s is %s', (endDate, expected) => {
  expect(findRangeError({ startDate: '2028-01-01', endDate })).toBe(expected);
});
