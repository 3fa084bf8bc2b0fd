import moment from 'moment-timezone';

import { DAY_MS, MINUTE_MS } from './durations';

const LOCAL_TIME_FORMAT = 'YYYY-MM-DD HH:mm';

/**
 * Returns each instant, as RFC 3339 text and earliest first, at which clocks in `timeZone` show
 * `date` (YYYY-MM-DD) and `time` (HH:mm): none in a daylight-saving gap, two in an overlap.
 */
export function resolveLocalTime(date: string, time: string, timeZone: string): string[] {
  const localTime = `${date} ${time}`;
  const wallClockMs = moment.utc(localTime, LOCAL_TIME_FORMAT).valueOf();
  const nearbyOffsets = [wallClockMs - DAY_MS, wallClockMs + DAY_MS].map(epochMs =>
    moment.tz(epochMs, timeZone).utcOffset(),
  );
  return [...new Set(nearbyOffsets)]
    .map(offsetMinutes => moment.tz(wallClockMs - offsetMinutes * MINUTE_MS, timeZone))
    .filter(candidate => candidate.format(LOCAL_TIME_FORMAT) === localTime)
    .map(candidate => candidate.format());
}
