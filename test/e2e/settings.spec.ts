import { expect } from '@playwright/test';

import { test } from '../browser/fixtures';
import { fillField, openTab, pressButton, signIn } from '../browser/interactions';
import { createUniqueEmail, PASSWORD } from '../browser/organisation';

test('an added receptionist signs in straight to the desk', async ({ openStaffApp, openApp }) => {
  const email = createUniqueEmail('rosa');
  const admin = await openStaffApp();
  await openTab(admin, 'Settings');
  await pressButton(admin, 'Admins and receptionists');
  await pressButton(admin, 'Add a person');
  await fillField(admin, 'Name', 'Rosa Diaz');
  await fillField(admin, 'E-mail', email);
  await fillField(admin, 'Password', PASSWORD);
  await pressButton(admin, 'Add');
  await expect(admin.getByText('Rosa Diaz can now sign in')).toBeVisible();

  const desk = await openApp();
  await signIn(desk, email);

  await expect(desk.getByRole('heading', { name: 'Visitors', exact: true })).toBeVisible();
});

test('removal signs the person out on their open device', async ({
  openStaffApp,
  organisation,
}) => {
  const { email } = await organisation.createReceptionist('Rosa Diaz');
  const desk = await openStaffApp({ email });
  const admin = await openStaffApp();
  await openTab(admin, 'Settings');
  await pressButton(admin, 'Admins and receptionists');

  await pressButton(admin, /Rosa Diaz/);
  await pressButton(admin, 'Remove access');
  await pressButton(admin, 'Remove');

  await expect(desk.getByText(/^You were signed out/)).toBeVisible();
});

test('each site shows only its own people', async ({ openStaffApp, organisation }) => {
  await organisation.createEmployee({ name: 'Amara Okafor' });
  const page = await openStaffApp();
  await expect(page.getByText('Amara Okafor')).toBeVisible();

  await openTab(page, 'Settings');
  await pressButton(page, 'Switch or add a site');
  await pressButton(page, 'Add a site');
  await fillField(page, 'Site name', 'Riverside Depot');
  await pressButton(page, 'Save');
  await openTab(page, 'People');
  await expect(page.getByText('No employees yet – add the first.')).toBeVisible();

  await openTab(page, 'Settings');
  await pressButton(page, 'Switch or add a site');
  await page.getByRole('radio', { name: 'Harbour Office' }).click();
  await openTab(page, 'People');
  await expect(page.getByText('Amara Okafor')).toBeVisible();
});

test('a changed setting appears in the audit log', async ({ openStaffApp }) => {
  const page = await openStaffApp();
  await openTab(page, 'Settings');
  await pressButton(page, /^Match threshold/);
  await pressButton(page, 'Raise');
  await pressButton(page, 'Save');

  await pressButton(page, 'Audit log');

  await expect(page.getByText('Match threshold: 0.80 → 0.81')).toBeVisible();
});

test('a changed password works for the next sign-in', async ({ openStaffApp, organisation }) => {
  const page = await openStaffApp();
  await openTab(page, 'Settings');
  await pressButton(page, 'Change password');
  await fillField(page, 'Current password', PASSWORD);
  await fillField(page, 'New password', 'a different password');
  await pressButton(page, 'Save new password');

  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await signIn(page, organisation.admin.email, 'a different password');

  await expect(page.getByRole('tab', { name: 'People' })).toBeVisible();
});
