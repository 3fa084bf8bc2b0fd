import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import type { EmployeePage } from '../../src/redux/api/generatedApi';
import { getPresetRanges } from '../../src/services/attendance/periods';
import { hashPin } from '../../src/services/pin/pinHash';
import { addDays } from '../../src/services/time/dateRanges';
import { buildDayPunches, getToday, pickFieldValue } from '../browser/attendanceInteractions';
import { test } from '../browser/fixtures';
import { chooseOption, fillField, openTab, pressButton } from '../browser/interactions';
import { EMPLOYEE_PIN, type Organisation } from '../browser/organisation';
import { chooseStaffList } from '../browser/peopleInteractions';

async function enrolEmployees({ api, site }: Organisation) {
  const { data } = await api.get<EmployeePage>('/employees', { params: { siteId: site.id } });
  const enrolment = { pinHash: await hashPin(EMPLOYEE_PIN), consentAt: new Date().toISOString() };
  await Promise.all(data.items.map(({ id }) => api.patch(`/employees/${id}`, enrolment)));
  return data.items.map(employee => employee.id);
}

test('an imported list with a fixed clock-out exports the right totals', async ({
  organisation,
  openStaffApp,
}) => {
  const { startDate, endDate } = getPresetRanges(getToday()).lastMonth;
  const page = await openStaffApp();
  await pressButton(page, 'Import a list');
  await chooseStaffList(page, 'Number;Name;Department\n0042;Ben Larsen;Design\n42;陈伟;Finance\n');
  await pressButton(page, 'Import 2 people');
  await pressButton(page, 'Done');
  const [benId, chenId] = await enrolEmployees(organisation);
  const terminal = await organisation.pairTerminal();
  await terminal.api.post('/punches/batch', {
    punches: [
      ...buildDayPunches(benId, startDate, ['09:04']),
      ...buildDayPunches(benId, endDate, ['09:00', '12:00', '13:00', '17:00']),
      ...buildDayPunches(chenId, startDate, ['07:45', '16:10']),
      ...buildDayPunches(chenId, addDays(startDate, -1), ['08:00', '16:00']),
    ],
  });

  await openTab(page, 'Attendance');
  await pickFieldValue(page, 'Choose a day', startDate);
  await pressButton(page, 'No clock-out');
  await pickFieldValue(page, 'Time', '17:30');
  await fillField(page, 'Note', 'Confirmed by his manager');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /Ben Larsen.*8h 26m/ })).toBeVisible();

  await pressButton(page, 'Export');
  await chooseOption(page, 'CSV');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share file');

  const lines = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  expect(lines.filter(line => line.startsWith('Totals'))).toEqual([
    'Totals,0042,Ben Larsen,Design,926,15.43,2,0,,,,,',
    'Totals,42,陈伟,Finance,505,8.42,1,0,,,,,',
  ]);
  expect(lines[2]).toContain(`${startDate} 09:04,${startDate} 17:30,506,Corrected`);
});

test('a punch from a terminal appears without a refresh', async ({
  organisation,
  openStaffApp,
}) => {
  const employee = await organisation.createEmployee({ name: 'Amara Okafor' });
  const terminal = await organisation.pairTerminal();
  const page = await openStaffApp({ size: 'phone' });
  await openTab(page, 'Attendance');
  await pressButton(page, 'Previous day');
  await expect(page.getByRole('button', { name: 'Go to today' })).toBeVisible();

  const punches = buildDayPunches(employee.id, addDays(getToday(), -1), ['08:57', '17:32']);
  await terminal.api.post('/punches/batch', { punches });

  await expect(page.getByRole('button', { name: /Amara Okafor.*8h 35m/ })).toBeVisible();
});
