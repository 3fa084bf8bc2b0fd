import type { Locator, Page } from '@playwright/test';

import { createUniqueEmail, PASSWORD } from './organisation';

export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** Role queries skip the hidden screens lower in the stack. */
export function fillField(scope: Page | Locator, name: string, text: string) {
  return scope.getByRole('textbox', { name, exact: true }).fill(text);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function chooseOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export function waitForHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name }).waitFor({ timeout: 90_000 });
}

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

export async function createAdmin(page: Page, email = createUniqueEmail('maya')) {
  await pressButton(page, 'Create account');
  await fillField(page, 'Your name', 'Maya Lindqvist');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Create admin');
}
