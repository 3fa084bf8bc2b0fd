import { expect, type Page } from '@playwright/test';

import { showPortrait } from '../browser/deviceControls';
import { test } from '../browser/fixtures';
import {
  createAdmin,
  fillField,
  openTab,
  pressButton,
  signIn,
  waitForHeading,
} from '../browser/interactions';
import {
  openAdminPrompt,
  openFaceClock,
  pressDigits,
  waitForSyncedKiosk,
} from '../browser/kioskInteractions';
import { waitForEmail } from '../browser/mailbox';
import { ADMIN_PIN, createUniqueEmail } from '../browser/organisation';
import { fillNewEmployee, startFaceCapture, waitForCaptures } from '../browser/peopleInteractions';

async function createSite(page: Page) {
  await fillField(page, 'Organisation name', 'Northwind');
  await fillField(page, 'Site name', 'Harbour Office');
  await pressButton(page, 'Create site');
  await pressButton(page, 'Add people first');
}

test('a new admin and site lead to the empty People tab', async ({ openApp }) => {
  const page = await openApp({ size: 'phone' });

  await createAdmin(page);
  await createSite(page);

  await expect(page.getByText('No employees yet – add the first.')).toBeVisible();
});

test('a new user gets from a fresh install to a face punch on Attendance', async ({ openApp }) => {
  test.slow();
  const email = createUniqueEmail();
  const page = await openApp();
  await createAdmin(page, email);
  await createSite(page);

  await test.step('enrol an employee', async () => {
    await fillNewEmployee(page, 'Grace Hopper', '0042');
    await startFaceCapture(page);
    await showPortrait(page, 'graceHopper');
    await waitForCaptures(page);
    await pressButton(page, 'Save');
  });

  await test.step('pair the tablet', async () => {
    await pressButton(page, 'Kiosk');
    await fillField(page, 'Terminal name', 'Lobby');
    await fillField(page, 'Admin PIN', ADMIN_PIN);
    await fillField(page, 'Repeat the PIN', ADMIN_PIN);
    await pressButton(page, 'Pair this tablet');
  });

  await test.step('clock in', async () => {
    await openFaceClock(page);
    await waitForHeading(page, 'Grace Hopper');
    await waitForSyncedKiosk(page);
  });

  await test.step('leave the kiosk', async () => {
    await openAdminPrompt(page);
    await pressDigits(page, ADMIN_PIN);
    await pressButton(page, /^Sign in/);
    await signIn(page, email);
  });

  await openTab(page, 'Attendance');
  await expect(page.getByRole('button', { name: /Grace Hopper/ })).toContainText(/\d\d:\d\d/);
});

test('a server that does not answer gives "No connection"', async ({ openApp }) => {
  const page = await openApp();
  await page.route('**/auth/login', () => {});

  await signIn(page, createUniqueEmail());

  await expect(page.getByText(/^No connection/)).toBeVisible();
});

test('the e-mailed code resets a forgotten password', async ({ openApp, organisation }) => {
  const page = await openApp();
  await fillField(page, 'E-mail', organisation.admin.email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  const { text } = await waitForEmail(organisation.admin.email);

  await fillField(page, 'Code', text.match(/\b\d{6}\b/)![0]);
  await fillField(page, 'New password', 'a different password');
  await pressButton(page, 'Set password and sign in');

  await expect(page.getByRole('tab', { name: 'People' })).toBeVisible();
});
