import { expect } from '@playwright/test';

import { showPortrait } from '../browser/deviceControls';
import { test } from '../browser/fixtures';
import { openFaceClock } from '../browser/kioskInteractions';

const HINTS_BY_FRAMING = [
  ['far', 'Come a little closer'],
  ['offCenter', 'Move to the centre'],
  ['twoFaces', 'One person at a time'],
] as const;

test('the face clock names the cause of each unusable picture', async ({
  organisation,
  openKiosk,
}) => {
  await organisation.createEmployee({ name: 'Grace Hopper', portrait: 'graceHopper' });
  const page = await openKiosk();
  await openFaceClock(page);

  for (const [framing, hint] of HINTS_BY_FRAMING) {
    await page.evaluate(value => window.preview.camera.setFraming(value), framing);
    await showPortrait(page, 'graceHopper');
    await expect(page.getByRole('heading', { name: hint })).toBeVisible();
  }
  await page.evaluate(() => window.preview.camera.setDark(true));
  await expect(page.getByRole('heading', { name: "It's too dark" })).toBeVisible();
});
