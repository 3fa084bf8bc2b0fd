import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import type { AxiosInstance } from 'axios';

import { openTab, pressButton } from './interactions';
import { openTerminalMenu } from './terminalInteractions';

export function clockInEmployees(
  terminalApi: AxiosInstance,
  employees: { id: string }[],
  at = new Date(),
) {
  const punches = employees.map(({ id }) => ({
    id: randomUUID(),
    employeeId: id,
    kind: 'in',
    method: 'pin',
    at,
  }));
  return terminalApi.post('/punches/batch', { punches });
}

export async function openRollCall(page: Page) {
  await openTab(page, 'Visitors');
  await pressButton(page, 'Roll call');
}

export async function openKioskRollCall(page: Page) {
  await openTerminalMenu(page);
  await pressButton(page, /Emergency roll call/);
}

export async function togglePeople(page: Page, ...names: string[]) {
  for (const name of names) {
    await page.getByRole('checkbox', { name }).click();
  }
}

export async function endRollCall(page: Page) {
  await pressButton(page, 'End roll call');
  await pressButton(page, 'End and keep report');
}

/** `expectedNames` are in the order of the rows. */
export function expectSafeNames(page: Page, expectedNames: string[]) {
  const rowPatterns = expectedNames.map(name => new RegExp(`^${name}`));
  return expect(page.getByRole('checkbox', { checked: true })).toHaveText(rowPatterns);
}
