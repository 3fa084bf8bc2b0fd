import { expect } from '@playwright/test';

import type { TimesheetPage } from '../../src/redux/api/generatedApi';
import { type PunchRuleInput, summarizeNextPunch } from '../../src/services/punch/punchRules';
import { getSiteDate } from '../../src/services/time/formatTime';
import { test } from '../browser/fixtures';

// The kiosk and the server each implement the shift rules. London's clocks went forward on
// 2025-03-30 and back on 2025-10-26, both at 01:00 UTC.
const CASES = [
  {
    title: 'a night on which the clocks go back, with a break in the repeated hour',
    hasOvernightShifts: true,
    utcTimes: ['10-25T21:00:59', '10-26T00:45:00', '10-26T01:15:00', '10-26T06:00:01'],
    expectedMinutes: { '2025-10-25': 225, '2025-10-26': 285 },
  },
  {
    title: 'a night of exactly 16 hours on which the clocks go forward',
    hasOvernightShifts: true,
    utcTimes: ['03-29T18:00:00', '03-30T10:00:00'],
    expectedMinutes: { '2025-03-29': 960 },
  },
  {
    title: 'a punch one second after the 16 hours',
    hasOvernightShifts: true,
    utcTimes: ['03-29T18:00:00', '03-30T10:00:01', '03-30T12:00:00'],
    expectedMinutes: { '2025-03-30': 120 },
  },
  {
    title: 'a shift that starts in the last second of a month',
    hasOvernightShifts: true,
    utcTimes: ['06-30T22:59:59', '07-01T14:59:59', '07-01T21:00:00', '07-02T05:00:00'],
    expectedMinutes: { '2025-06-30': 960, '2025-07-01': 480 },
  },
  {
    title: 'a day of 25 hours',
    hasOvernightShifts: false,
    utcTimes: ['10-25T22:58:00', '10-25T23:00:00', '10-26T23:59:59'],
    expectedMinutes: { '2025-10-26': 1499 },
  },
];

for (const { title, hasOvernightShifts, utcTimes, expectedMinutes } of CASES) {
  test(`the kiosk, the timesheet and the export agree on ${title}`, async ({ organisation }) => {
    const { api, site } = organisation;
    const { timeZone } = site;
    const employee = await organisation.createEmployee({ name: 'Elias Novak', hasOvernightShifts });
    const punches: PunchRuleInput['punches'] = [];
    const confirmedMinutes: Record<string, number> = {};
    for (const at of utcTimes.map(time => `2025-${time}Z`)) {
      const ruleInput = { punches, nowMs: Date.parse(at), timeZone, hasOvernightShifts };
      const { kind, workedMinutes } = summarizeNextPunch(ruleInput);
      if (workedMinutes !== null) {
        confirmedMinutes[getSiteDate(punches.at(-1)!.at, timeZone)] = workedMinutes;
      }
      punches.push({ kind, at });
      // A terminal's punch of this age would be flagged as skewed.
      await api.post('/punches', { employeeId: employee.id, kind, at, note: 'From the kiosk' });
    }

    expect(confirmedMinutes).toEqual(expectedMinutes);
    for (const [date, minutes] of Object.entries(expectedMinutes)) {
      const params = { siteId: site.id, startDate: date, endDate: date };
      const timesheets = await api.get<TimesheetPage>('/timesheets', { params });
      const csv = await api.get('/timesheets/export', { params: { ...params, format: 'csv' } });
      expect(timesheets.data.items[0].totalMinutes).toBe(minutes);
      expect(csv.data).toContain(`Totals,${employee.number},Elias Novak,,${minutes},`);
    }
  });
}
