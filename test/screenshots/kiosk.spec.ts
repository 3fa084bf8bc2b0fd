import type { Page } from '@playwright/test';

import { MINUTE_MS } from '../../src/services/time/durations';
import { setOnline, showPortrait } from '../browser/deviceControls';
import { test } from '../browser/fixtures';
import { pressButton, waitForHeading } from '../browser/interactions';
import {
  openAdminPrompt,
  openFaceClock,
  pressDigits,
  setHeadMotion,
  showStillPrint,
  submitDigits,
  waitForSyncedKiosk,
} from '../browser/kioskInteractions';
import { EMPLOYEE_PIN, type Organisation } from '../browser/organisation';
import { installPausableTime, runWithTimePaused } from '../browser/pausableTime';
import { ALL_SIZES, captureState, LONG_NAME } from '../browser/screenshots';
import { submitPinPunch } from '../browser/terminalInteractions';

let page: Page;

test.beforeEach(async ({ openKiosk }) => {
  page = await openKiosk();
  await installPausableTime(page);
  await waitForSyncedKiosk(page);
});

async function captureScreen(name: string, heading: string | RegExp) {
  await waitForHeading(page, heading);
  await runWithTimePaused(page, () => captureState(page, `kiosk/${name}`, ALL_SIZES));
}

function addPunch({ api }: Organisation, employeeId: string, kind: string, ageMinutes: number) {
  const at = new Date(Date.now() - ageMinutes * MINUTE_MS).toISOString();
  return api.post('/punches', { employeeId, kind, at, note: 'From the paper sheet' });
}

test('home', async ({ organisation }) => {
  await captureScreen('home', /^Welcome/);
  await pressButton(page, 'Change language');
  await captureScreen('language', 'Language');
  await pressButton(page, 'Close');

  await organisation.createEmployee({ name: 'Chen Wei', number: '13' });
  await organisation.api.patch(`/sites/${organisation.site.id}`, {
    name: LONG_NAME,
    organisationName: LONG_NAME,
  });
  await waitForHeading(page, LONG_NAME);
  await setOnline(page, false);
  await submitPinPunch(page, '13');
  await captureScreen('home-offline', /^Welcome/);
});

test('item that needs attention', async ({ organisation }) => {
  const { id } = await organisation.createEmployee({ name: 'Chen Wei', number: '13' });
  // The new site name shows that the terminal has also received the employee.
  await organisation.api.patch(`/sites/${organisation.site.id}`, { name: 'Quay Street' });
  await waitForHeading(page, 'Quay Street');
  await setOnline(page, false);
  await organisation.api.delete(`/employees/${id}`);
  await submitPinPunch(page, '13');
  await setOnline(page, true);
  await page.getByText('1 item needs attention').filter({ visible: true }).waitFor();
  await captureScreen('home-needs-attention', /^Welcome/);
});

test('recovery from a render error', async () => {
  await page.evaluate(() => {
    const { putImageData } = CanvasRenderingContext2D.prototype;
    // Only the camera view's canvas is in the document, and it draws in an effect.
    CanvasRenderingContext2D.prototype.putImageData = function (imageData, x, y) {
      if (this.canvas.isConnected) {
        throw new Error('The camera view failed to render');
      }
      Reflect.apply(putImageData, this, [imageData, x, y]);
    };
  });
  await openFaceClock(page);
  await captureScreen('recovery', 'Something went wrong');
  await waitForSyncedKiosk(page);
});

test('capture hints', async () => {
  await setHeadMotion(page, 'left');
  await showPortrait(page, 'graceHopper');
  await openFaceClock(page);
  await captureScreen('hint-turned-away', /^Face the screen$/);

  for (const [name, heading, framing, isDark] of [
    ['too-far', 'Come a little closer', 'far', false],
    ['off-centre', 'Move to the centre', 'offCenter', false],
    ['two-faces', 'One person at a time', 'twoFaces', false],
    ['too-dark', "It's too dark", 'centered', true],
  ] as const) {
    await pressButton(page, 'Back');
    await setHeadMotion(page, 'still');
    await page.evaluate(value => window.preview.camera.setFraming(value), framing);
    await page.evaluate(value => window.preview.camera.setDark(value), isDark);
    await openFaceClock(page);
    await captureScreen(`hint-${name}`, heading);
  }
});

test('first sync', async () => {
  await page.route('**/templates*', route => route.abort());
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => key.includes('terminal-templates'))
      .forEach(key => localStorage.removeItem(key)),
  );
  await page.reload();
  await installPausableTime(page);
  await captureScreen('first-sync', 'Getting this tablet ready');
});

test('face clock', async ({ organisation }) => {
  const { id } = await organisation.createEmployee({
    name: 'Grace Hopper',
    portrait: 'graceHopper',
  });
  await addPunch(organisation, id, 'out', 25 * 60);
  await openFaceClock(page);
  await captureScreen('face-nobody', 'Step closer, face the screen');

  await showStillPrint(page, 'graceHopper');
  await captureScreen('face-steady', 'Hold still');
  await captureScreen('face-challenge', 'Turn your head to one side');
  await captureScreen('face-challenge-failed', "We didn't see your head turn");
  await setHeadMotion(page, 'lookAround');
  await captureScreen('clocked-in', 'Grace Hopper');
});

test('unrecognised face', async () => {
  await openFaceClock(page);
  await setHeadMotion(page, 'still');
  await showPortrait(page, 'eileenCollins');
  await captureScreen('face-no-match', "We didn't recognise you");
  await captureScreen('face-exhausted', "We couldn't recognise you");
});

test('unavailable camera', async () => {
  await page.evaluate(() => window.preview.camera.setBroken(true));
  await openFaceClock(page);
  await captureScreen('camera-broken', "The camera isn't working");
  await pressButton(page, 'Back');

  await page.evaluate(() => window.preview.camera.setPermission('denied'));
  await openFaceClock(page);
  await captureScreen('camera-denied', 'Camera access is turned off');
});

test('PIN clock', async ({ organisation }) => {
  await organisation.createEmployee({
    name: 'Grace Hopper',
    number: '0042',
    portrait: 'graceHopper',
  });
  await openFaceClock(page);
  await pressButton(page, "I don't use face clock");
  await showPortrait(page, 'graceHopper');
  await pressDigits(page, '0042');
  await captureScreen('pin-number', 'Enter your employee number');
  await pressButton(page, 'Type letters');
  await captureScreen('pin-letters', 'Enter your employee number');

  await pressButton(page, 'Continue');
  await submitDigits(page, '0000');
  await pressDigits(page, EMPLOYEE_PIN);
  await captureScreen('pin-wrong', 'Enter your PIN');
  await pressButton(page, 'Continue');
  await captureScreen('pin-face-required', 'Please use the face clock');
  await captureScreen('idle', 'Still there?');
});

test('punch results', async ({ organisation }) => {
  const { id } = await organisation.createEmployee({
    name: LONG_NAME,
    number: '7',
    hasOvernightShifts: true,
  });
  await addPunch(organisation, id, 'in', 470);

  await pressButton(page, 'Employee clock');
  await pressButton(page, "I don't use face clock");
  await submitDigits(page, '7');
  await pressDigits(page, EMPLOYEE_PIN);
  await captureScreen('pin', 'Enter your PIN');
  await page.evaluate(() => window.preview.setStorageFull(true));
  await pressButton(page, 'Continue');
  await captureScreen('not-saved', 'Your punch was not saved');
  await page.evaluate(() => window.preview.setStorageFull(false));

  await submitPinPunch(page, '7');
  await captureScreen('clocked-out', LONG_NAME);
  await submitPinPunch(page, '7');
  await captureScreen('already-clocked', /^Already clocked/);
});

test('admin PIN', async () => {
  await openAdminPrompt(page);
  await pressDigits(page, '000');
  await captureScreen('admin-pin', 'Enter the admin PIN');
  await pressDigits(page, '000' + '000000'.repeat(4));
  await page.getByText(/Too many wrong tries/).waitFor();
  await captureScreen('admin-locked', 'Enter the admin PIN');
});
