import moment from 'moment-timezone';

const DATE_FORMAT = 'YYYY-MM-DD';

/** Calendar dates as YYYY-MM-DD, both inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

type PeriodUnit = 'day' | 'week' | 'month';

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function countDays({ startDate, endDate }: DateRange): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days') + 1;
}

/** Returns the day, the week from Monday, or the calendar month that contains `date`. */
export function getPeriodRange(unit: PeriodUnit, date: string): DateRange {
  const momentUnit = unit === 'week' ? 'isoWeek' : unit;
  return {
    startDate: moment.utc(date).startOf(momentUnit).format(DATE_FORMAT),
    endDate: moment.utc(date).endOf(momentUnit).format(DATE_FORMAT),
  };
}
