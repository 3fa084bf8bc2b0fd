import { expect, type Page } from '@playwright/test';

import { setOnline } from '../browser/deviceControls';
import { test } from '../browser/fixtures';
import { createAdmin, fillField, pressButton, signIn } from '../browser/interactions';
import { createUniqueEmail } from '../browser/organisation';
import { captureState } from '../browser/screenshots';

function setRegistrationStatus(page: Page, json: object) {
  return page.route('**/auth/registration', route => route.fulfill({ json }));
}

test('sign-in', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByText('Welcome to Lintel')).toBeVisible();
  await captureState(page, 'auth/sign-in');

  await signIn(page, createUniqueEmail());
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
  await captureState(page, 'auth/sign-in-wrong-password');

  await setOnline(page, false);
  await pressButton(page, 'Change server address');
  await pressButton(page, 'Sign in');
  await expect(page.getByText('No connection')).toBeVisible();
  await captureState(page, 'auth/sign-in-offline');
});

test('password reset', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, 'Forgot password?');
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await captureState(page, 'auth/forgot-password');

  await fillField(page, 'E-mail', createUniqueEmail('maya'));
  await pressButton(page, 'Send code');
  await fillField(page, 'Code', '481902');
  await fillField(page, 'New password', 'a new password');
  await pressButton(page, 'Set password and sign in');
  await expect(page.getByText('This code is wrong or has expired.')).toBeVisible();
  await captureState(page, 'auth/reset-password');
});

test('first account', async ({ openApp }) => {
  const page = await openApp();
  await setRegistrationStatus(page, { isOpen: true, requiresSetupCode: true });
  await pressButton(page, 'Create account');
  await pressButton(page, 'Create admin');
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await captureState(page, 'auth/create-admin-errors');

  await setRegistrationStatus(page, { isOpen: false, requiresSetupCode: false });
  await pressButton(page, 'Back');
  await pressButton(page, 'Create account');
  await expect(page.getByText('This server is already set up')).toBeVisible();
  await captureState(page, 'auth/create-admin-closed');
});

test('site setup', async ({ openApp }) => {
  const page = await openApp();
  await createAdmin(page);
  await fillField(page, 'Organisation name', 'Northwind');
  await fillField(page, 'Site name', 'Harbour Office');
  await captureState(page, 'auth/site-setup');

  await pressButton(page, 'Time zone');
  await captureState(page, 'auth/site-time-zones');

  await page.getByRole('radio', { name: 'London, Europe' }).click();
  await pressButton(page, 'Create site');
  await expect(page.getByText('Harbour Office is ready')).toBeVisible();
  await captureState(page, 'auth/site-ready');
});
