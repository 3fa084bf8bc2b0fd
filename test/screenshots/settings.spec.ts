import { expect, type Page } from '@playwright/test';

import { HOUR_MS } from '../../src/services/time/durations';
import { setOnline } from '../browser/deviceControls';
import { test } from '../browser/fixtures';
import { openTab, pressButton } from '../browser/interactions';
import { installPausableTime, runWithTimePaused } from '../browser/pausableTime';
import { ALL_SIZES, captureState } from '../browser/screenshots';

async function captureSheet(page: Page, buttonName: string | RegExp, stateName: string) {
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState(page, `settings/${stateName}`);
  await pressButton(page, 'Close');
}

test('settings', async ({ openStaffApp }) => {
  const page = await openStaffApp();
  await openTab(page, 'Settings');
  await captureState(page, 'settings/main', ALL_SIZES);
  await captureSheet(page, /^Harbour Office/, 'site-details');
  await captureSheet(page, 'Switch or add a site', 'site-switch');
  await captureSheet(page, 'Visitor agreement', 'agreement');
  await captureSheet(page, /^Match threshold/, 'threshold');
  await captureSheet(page, /^Theme/, 'theme');
  await captureSheet(page, 'Change password', 'password');
  await captureSheet(page, 'Sign out', 'sign-out');

  await setOnline(page, false);
  await installPausableTime(page);
  await runWithTimePaused(page, async () => {
    await page.getByRole('switch', { name: 'PIN fallback' }).click();
    await expect(page.getByText("The setting wasn't saved")).toBeInViewport();
    await captureState(page, 'settings/offline');
  });

  await pressButton(page, /^Match threshold/);
  await page.getByRole('button', { name: 'Lower' }).click({ clickCount: 4 });
  await pressButton(page, 'Save');
  await expect(page.getByText('Lower the threshold to 0.76?')).toBeVisible();
  await captureState(page, 'settings/threshold-confirmation');
});

test('receptionist settings', async ({ openStaffApp, organisation }) => {
  const { email } = await organisation.createReceptionist();
  const page = await openStaffApp({ email });
  await openTab(page, 'Settings');
  await expect(page.getByText('This device')).toBeVisible();
  await captureState(page, 'settings/receptionist');
});

test('admins and receptionists', async ({ openStaffApp, organisation }) => {
  await organisation.createReceptionist();
  await organisation.createReceptionist(
    'María de los Ángeles Fernández-Villaverde y Castellanos Ruiz',
  );
  const page = await openStaffApp();
  await openTab(page, 'Settings');
  await pressButton(page, 'Admins and receptionists');
  await expect(page.getByText('Rosa Diaz')).toBeVisible();
  await captureState(page, 'settings/team');
  await captureSheet(page, 'Add a person', 'team-add');
  await captureSheet(page, /Rosa Diaz/, 'team-member');

  await pressButton(page, /Maya Lindqvist/);
  await pressButton(page, 'Remove access');
  await pressButton(page, 'Remove');
  await expect(page.getByText(/needs at least one admin/)).toBeVisible();
  await captureState(page, 'settings/team-last-admin');
});

test('audit log', async ({ openStaffApp, organisation }) => {
  const { api, site } = organisation;
  const employee = await organisation.createEmployee({ name: 'Ben Larsen' });
  const at = new Date(Date.now() - HOUR_MS).toISOString();
  await api.patch(`/employees/${employee.id}`, { department: 'Finance', email: 'ben@example.com' });
  await api.post('/punches', {
    employeeId: employee.id,
    kind: 'out',
    at,
    note: 'Forgot to clock out',
  });
  await api.patch(`/sites/${site.id}`, { matchThreshold: 0.82, pinFallback: false });
  await api.get(
    `/timesheets/export?siteId=${site.id}&startDate=2026-12-01&endDate=2026-12-31&format=xlsx`,
  );
  const page = await openStaffApp();
  await openTab(page, 'Settings');
  await pressButton(page, 'Audit log');
  await expect(page.getByText('Timesheet exported')).toBeVisible();
  await captureState(page, 'settings/audit');

  await page.getByRole('radio', { name: 'Visitors' }).click();
  await expect(page.getByText('Nothing recorded yet')).toBeVisible();
  await captureState(page, 'settings/audit-empty');
});
