import { addDays, countDays, type DateRange, getPeriodRange } from '../time/dateRanges';

const MAX_RANGE_DAYS = 366;

export const PERIOD_PRESETS = ['thisMonth', 'lastMonth', 'thisWeek', 'lastWeek'] as const;
type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}

export function isCalendarMonth(range: DateRange): boolean {
  return isSameRange(range, getPeriodRange('month', range.startDate));
}

/** Returns the adjacent calendar month, or for any other range the adjacent one of equal length. */
export function stepRange(range: DateRange, direction: -1 | 1): DateRange {
  if (isCalendarMonth(range)) {
    const edgeDate = direction === 1 ? range.endDate : range.startDate;
    return getPeriodRange('month', addDays(edgeDate, direction));
  }
  const dayCount = countDays(range) * direction;
  return {
    startDate: addDays(range.startDate, dayCount),
    endDate: addDays(range.endDate, dayCount),
  };
}

export function getPresetRanges(today: string): Record<PeriodPreset, DateRange> {
  const thisWeek = getPeriodRange('week', today);
  const thisMonth = getPeriodRange('month', today);
  return {
    thisWeek,
    lastWeek: stepRange(thisWeek, -1),
    thisMonth,
    lastMonth: stepRange(thisMonth, -1),
  };
}

/** Returns a translation key, or undefined for a range that the server accepts. */
export function findRangeError(range: DateRange): string | undefined {
  const dayCount = countDays(range);
  if (dayCount < 1) {
    return 'attendance:validation.rangeReversed';
  }
  return dayCount > MAX_RANGE_DAYS ? 'attendance:validation.rangeTooLong' : undefined;
}
