import moment from 'moment-timezone';

/** RFC 3339 text or epoch milliseconds. */
export type Instant = string | number;

/** Returns the 24-hour wall-clock time, HH:mm, of `instant` in `timeZone`. */
export function formatSiteTime(instant: Instant, timeZone: string): string {
  return moment.tz(instant, timeZone).format('HH:mm');
}

/** Returns the calendar date, YYYY-MM-DD, of `instant` in `timeZone`. */
export function getSiteDate(instant: Instant, timeZone: string): string {
  return moment.tz(instant, timeZone).format('YYYY-MM-DD');
}
