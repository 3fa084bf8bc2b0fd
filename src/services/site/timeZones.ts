import moment from 'moment-timezone';

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}

/** `firstZone`, then each country's zones, which leaves out obsolete aliases, then UTC. */
export function listTimeZones(firstZone: string): string[] {
  const countryZones = moment.tz.countries().flatMap(country => moment.tz.zonesForCountry(country));
  const firstZones = isKnownTimeZone(firstZone) ? [firstZone] : [];
  return [...new Set([...firstZones, ...countryZones.sort(), 'UTC'])];
}

/** "America/New_York" becomes "New York, America". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/_/g, ' ').split('/').reverse().join(', ');
}

export function formatZoneClock(timeZone: string, epochMs: number): string {
  return moment.tz(epochMs, timeZone).format('HH:mm · [UTC]Z');
}
