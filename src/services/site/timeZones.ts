import moment from 'moment-timezone';

const GEOGRAPHIC_ZONE_PATTERN =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/|^UTC$/;

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}

/** `firstZone` and then the zones that are named after a place. */
export function listTimeZones(firstZone: string): string[] {
  const geographicZones = moment.tz.names().filter(name => GEOGRAPHIC_ZONE_PATTERN.test(name));
  return isKnownTimeZone(firstZone)
    ? [...new Set([firstZone, ...geographicZones])]
    : geographicZones;
}

/** "America/New_York" becomes "New York, America". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/_/g, ' ').split('/').reverse().join(', ');
}

export function formatZoneClock(timeZone: string, epochMs: number): string {
  return moment.tz(epochMs, timeZone).format('HH:mm · [UTC]Z');
}
