import type { VisitResponse } from '../../redux/api/generatedApi';
import { addDays, type DateRange } from '../time/dateRanges';
import { getSiteDate } from '../time/formatTime';

export const LOG_PERIODS = ['all', 'week', 'month', 'custom'] as const;
export type LogPeriod = (typeof LOG_PERIODS)[number];

const DAY_COUNTS = { week: 7, month: 30, custom: 30 };

/** Null for all time. For `custom`, this is the range that the date fields start with. */
export function getLogRange(period: LogPeriod, today: string): DateRange | null {
  return period === 'all'
    ? null
    : { startDate: addDays(today, 1 - DAY_COUNTS[period]), endDate: today };
}

export function groupVisitsByDate(
  visits: VisitResponse[],
  timeZone: string,
): Map<string, VisitResponse[]> {
  const visitsByDate = new Map<string, VisitResponse[]>();
  for (const visit of visits) {
    const date = getSiteDate(visit.checkInAt, timeZone);
    const dayVisits = visitsByDate.get(date) ?? [];
    dayVisits.push(visit);
    visitsByDate.set(date, dayVisits);
  }
  return visitsByDate;
}
