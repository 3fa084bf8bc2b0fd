import fc from 'fast-check';

import { MINUTE_MS } from './durations';
import { formatSiteTime, getSiteDate } from './formatTime';
import { resolveLocalTime } from './localTime';

test('an ordinary local time has one instant', () => {
  expect(resolveLocalTime('2026-10-19', '07:30', 'Australia/Brisbane')).toEqual([
    '2026-10-19T07:30:00+10:00',
  ]);
});

test('a time that the clocks skip has no instant', () => {
  expect(resolveLocalTime('2026-03-29', '02:30', 'Europe/Berlin')).toEqual([]);
});

test('a time that the clocks repeat has two instants, earliest first', () => {
  expect(resolveLocalTime('2026-10-25', '02:30', 'Europe/Berlin')).toEqual([
    '2026-10-25T02:30:00+02:00',
    '2026-10-25T02:30:00+01:00',
  ]);
});

test('a clock change of half an hour is resolved', () => {
  expect(resolveLocalTime('2026-04-05', '01:45', 'Australia/Lord_Howe')).toEqual([
    '2026-04-05T01:45:00+11:00',
    '2026-04-05T01:45:00+10:30',
  ]);
});

test('every instant is among the resolutions of its own local time', () => {
  const epochMinutes = fc.integer({
    min: Date.UTC(2026) / MINUTE_MS,
    max: Date.UTC(2027) / MINUTE_MS,
  });
  const timeZones = fc.constantFrom('America/Santiago', 'Pacific/Kiritimati', 'Asia/Kathmandu');
  fc.assert(
    fc.property(epochMinutes, timeZones, (epochMinute, timeZone) => {
      const epochMs = epochMinute * MINUTE_MS;
      const date = getSiteDate(epochMs, timeZone);
      const instants = resolveLocalTime(date, formatSiteTime(epochMs, timeZone), timeZone);
      expect(instants.map(Date.parse)).toContain(epochMs);
    }),
    { seed: 1 },
  );
});
