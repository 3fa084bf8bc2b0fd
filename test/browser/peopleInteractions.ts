import type { Page } from '@playwright/test';

import { fillField, pressButton } from './interactions';
import { EMPLOYEE_PIN } from './organisation';

export async function fillNewEmployee(page: Page, name: string, number: string) {
  await pressButton(page, 'Add');
  await fillField(page, 'Full name', name);
  await fillField(page, 'Employee number', number);
  await fillField(page, 'PIN', EMPLOYEE_PIN);
}

export async function startFaceCapture(page: Page) {
  await page.getByRole('checkbox', { name: /read this and agrees/ }).click();
  await pressButton(page, 'Capture face');
}

export function waitForCaptures(page: Page) {
  return page.getByText(/^Captured/).waitFor({ timeout: 120_000 });
}

export async function chooseStaffList(page: Page, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^(Choose a file|Change)$/);
  const file = { name: 'Staff list.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
