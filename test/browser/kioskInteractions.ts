import { expect, type Page } from '@playwright/test';

import type { HeadMotion } from '../../dev/standIns/camera/headMotion';
import type { SamplePortrait } from '../../dev/standIns/camera/previewCamera';
import { showPortrait } from './deviceControls';
import { pressButton, waitForHeading } from './interactions';

/** Waits for the home screen of a terminal that has its site's data and an empty queue. */
export async function waitForSyncedKiosk(page: Page) {
  await waitForHeading(page, /^Welcome to/);
  await expect(page.getByText('Up to date')).toBeVisible();
}

export async function openFaceClock(page: Page) {
  await waitForSyncedKiosk(page);
  await pressButton(page, 'Employee clock');
}

export async function openAdminPrompt(page: Page) {
  await page.getByRole('button', { name: 'Admin access' }).hover();
  await page.mouse.down();
  await waitForHeading(page, 'Enter the admin PIN');
  await page.mouse.up();
}

export async function pressDigits(page: Page, digits: string) {
  for (const digit of digits) {
    await pressButton(page, digit);
  }
}

export async function submitDigits(page: Page, digits: string) {
  await pressDigits(page, digits);
  await pressButton(page, 'Continue');
}

export function setHeadMotion(page: Page, motion: HeadMotion) {
  return page.evaluate(value => window.preview.camera.setHeadMotion(value), motion);
}

/** Holds up a paper print, which the passive liveness model rejects. */
export async function showStillPrint(page: Page, portrait: SamplePortrait) {
  await page.evaluate(() => window.preview.camera.setPrinted(true));
  await setHeadMotion(page, 'still');
  await showPortrait(page, portrait);
}
