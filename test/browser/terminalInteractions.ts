import type { Page } from '@playwright/test';

import { fillField, pressButton, waitForHeading } from './interactions';
import { openAdminPrompt, pressDigits, submitDigits } from './kioskInteractions';
import { ADMIN_PIN, EMPLOYEE_PIN } from './organisation';

export async function submitPinPunch(page: Page, employeeNumber: string) {
  await pressButton(page, 'Employee clock');
  await pressButton(page, "I don't use face clock");
  await submitDigits(page, employeeNumber);
  await submitDigits(page, EMPLOYEE_PIN);
}

/** Clocks a PIN-only employee, and waits for the kiosk to return to its home screen. */
export async function clockByPin(page: Page, { number, name }: { number: string; name: string }) {
  await submitPinPunch(page, number);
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
