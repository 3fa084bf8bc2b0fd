import { addDays, countDays, getPeriodRange } from './dateRanges';

test('a Sunday belongs to the week that began on the Monday before', () => {
  expect(getPeriodRange('week', '2027-01-03')).toEqual({
    startDate: '2026-12-28',
    endDate: '2027-01-03',
  });
});

test('February of a leap year ends on the 29th', () => {
  expect(getPeriodRange('month', '2028-02-10').endDate).toBe('2028-02-29');
});

test('the day count includes both ends', () => {
  expect(countDays({ startDate: '2026-03-01', endDate: '2026-03-31' })).toBe(31);
});

test('subtracting a day crosses the year boundary', () => {
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
});
