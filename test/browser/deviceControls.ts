import type { Page } from '@playwright/test';

import type { SamplePortrait } from '../../dev/standIns/camera/previewCamera';

export function showPortrait(page: Page, portrait: SamplePortrait) {
  return page.evaluate(name => window.preview.camera.showSample(name), portrait);
}

/** Holds a JPEG or PNG of a person or of a QR code in front of the camera. */
export function showImage(page: Page, content: Buffer) {
  const dataUrl = `data:image/png;base64,${content.toString('base64')}`;
  return page.evaluate(url => window.preview.camera.showPhoto(url), dataUrl);
}

export function setOnline(page: Page, isOnline: boolean) {
  return page.evaluate(value => window.preview.setOnline(value), isOnline);
}

export function setClockOffset(page: Page, offsetMs: number) {
  return page.evaluate(value => window.preview.setClockOffset(value), offsetMs);
}

/** Confirms YYYY-MM-DD or HH:mm in the open date or time picker. */
export async function pickDateTime(page: Page, value: string) {
  await page.getByLabel('System picker').fill(value);
  await page.getByRole('button', { name: 'OK', exact: true }).click();
}
