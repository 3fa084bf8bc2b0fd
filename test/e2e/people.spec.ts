import { expect } from '@playwright/test';

import type { TemplatePage } from '../../src/redux/api/generatedApi';
import { showPortrait } from '../browser/deviceControls';
import { test } from '../browser/fixtures';
import { fillField, openTab, pressButton, waitForHeading } from '../browser/interactions';
import { openFaceClock } from '../browser/kioskInteractions';
import { EMPLOYEE_PIN, type Organisation } from '../browser/organisation';
import {
  chooseStaffList,
  fillNewEmployee,
  startFaceCapture,
  waitForCaptures,
} from '../browser/peopleInteractions';

async function listTemplates({ api, site }: Organisation) {
  const { data } = await api.get<TemplatePage>(`/sites/${site.id}/templates`);
  return data.items.flatMap(item => item.templates);
}

test('an employee is not saved without consent', async ({ organisation, openStaffApp }) => {
  const page = await openStaffApp({ size: 'phone' });
  await fillNewEmployee(page, 'Grace Hopper', '0042');

  await pressButton(page, 'Save');

  await expect(page.getByText(/Consent is required/)).toBeInViewport();
  const { data } = await organisation.api.get(`/employees?siteId=${organisation.site.id}`);
  expect(data.items).toEqual([]);
});

test('a face enrolled in three poses is recognised at the kiosk', async ({
  organisation,
  openStaffApp,
  openKiosk,
}) => {
  const page = await openStaffApp();
  await fillNewEmployee(page, 'Grace Hopper', '0042');
  await startFaceCapture(page);
  await showPortrait(page, 'graceHopper');
  await waitForCaptures(page);
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: /Grace Hopper/ })).toBeVisible();
  expect(new Set(await listTemplates(organisation)).size).toBe(3);

  const kiosk = await openKiosk();
  await openFaceClock(kiosk);
  await showPortrait(kiosk, 'graceHopper');

  await waitForHeading(kiosk, 'Grace Hopper');
  await expect(page.getByRole('radio', { name: /In now.*1/ })).toBeVisible();
});

test('an enrolled face is refused with its name', async ({ organisation, openStaffApp }) => {
  await organisation.createEmployee({
    name: 'Grace Hopper',
    number: '0042',
    portrait: 'graceHopper',
  });
  const page = await openStaffApp();
  await fillNewEmployee(page, 'Ben Larsen', '0107');

  await startFaceCapture(page);
  await showPortrait(page, 'graceHopper');

  await waitForHeading(page, 'Already enrolled as Grace Hopper');
  await expect(page.getByText(/matches employee number 0042/)).toBeVisible();
});

test('deletion erases the templates and keeps the punches', async ({
  organisation,
  openStaffApp,
}) => {
  const { id } = await organisation.createEmployee({
    name: 'Grace Hopper',
    portrait: 'graceHopper',
  });
  const punch = { employeeId: id, kind: 'in', at: new Date().toISOString(), note: 'Forgot' };
  await organisation.api.post('/punches', punch);
  const page = await openStaffApp();

  await pressButton(page, /Grace Hopper/);
  await pressButton(page, 'Delete employee');
  await pressButton(page, 'Delete');

  await waitForHeading(page, 'No employees yet – add the first.');
  expect(await listTemplates(organisation)).toEqual([]);
  await openTab(page, 'Attendance');
  await expect(page.getByText('Removed employee')).toBeVisible();
});

test('an imported person is listed as not enrolled until given a PIN', async ({ openStaffApp }) => {
  const page = await openStaffApp();
  await pressButton(page, 'Import a list');
  await chooseStaffList(
    page,
    '\ufeffStaff no.;First name;Surname\r\n0042;José;Ruiz\r\n42;Ben;Li\r\n7;;',
  );
  await expect(page.getByText('The name is empty.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Skip 1 row with an error' }).click();
  await pressButton(page, 'Import 2 people');
  await pressButton(page, 'Done');

  await pressButton(page, /José Ruiz.*0042.*Not enrolled/);
  await fillField(page, 'PIN', EMPLOYEE_PIN);
  await page.getByRole('switch', { name: 'PIN only' }).click();
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /José Ruiz.*PIN only/ })).toBeVisible();
});
