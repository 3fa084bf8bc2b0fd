import type { Page } from '@playwright/test';

import { fillField, pressButton } from './interactions';
import { openAdminPrompt, pressDigits, submitDigits, waitForHeading } from './kioskInteractions';
import { ADMIN_PIN, EMPLOYEE_PIN } from './organisation';

/** Clocks a PIN-only employee, and waits for the kiosk to return to its home screen. */
export async function clockByPin(page: Page, { number, name }: { number: string; name: string }) {
  await pressButton(page, 'Employee clock');
  await pressButton(page, "I don't use face clock");
  await submitDigits(page, number);
  await submitDigits(page, EMPLOYEE_PIN);
  await waitForHeading(page, name);
  await waitForHeading(page, /^Welcome to/);
}

export async function openTerminalMenu(page: Page, adminPin = ADMIN_PIN) {
  await openAdminPrompt(page);
  await pressDigits(page, adminPin);
  await waitForHeading(page, 'Terminal menu');
}

export async function submitPairing(page: Page, label = 'Main entrance') {
  await fillField(page, 'Terminal name', label);
  await fillField(page, 'Admin PIN', ADMIN_PIN);
  await fillField(page, 'Repeat the PIN', ADMIN_PIN);
  await pressButton(page, 'Pair this tablet');
}
