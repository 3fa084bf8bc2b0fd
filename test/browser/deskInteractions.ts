import type { Page } from '@playwright/test';

import { fillField, pressButton } from './interactions';

export async function enterPassport(page: Page, idLast4 = '7K2Q') {
  await page.getByRole('combobox', { name: 'ID type' }).selectOption('passport');
  await fillField(page, 'Last 4 characters of the ID', idLast4);
}

export async function sendInvitation(desk: Page, visitorName: string, address: string) {
  await pressButton(desk, 'Invite');
  await fillField(desk, "Visitor's name", visitorName);
  await fillField(desk, 'E-mail', address);
  await pressButton(desk, 'Host');
  await pressButton(desk.getByRole('dialog'), /Amara Okafor/);
  await pressButton(desk, 'Send invitation');
}
