import type { Page } from '@playwright/test';

import { applyAccessibilitySettings } from '../browser/accessibilitySettings';
import { seedAttendance } from '../browser/attendanceSeed';
import { test } from '../browser/fixtures';
import { chooseOption, openTab, pressButton, waitForHeading } from '../browser/interactions';
import {
  openFaceClock,
  pressDigits,
  setHeadMotion,
  showStillPrint,
  waitForSyncedKiosk,
} from '../browser/kioskInteractions';
import { createLobby } from '../browser/lobby';
import { installPausableTime, runWithTimePaused } from '../browser/pausableTime';
import { ALL_SIZES, captureState, createAreaCapture } from '../browser/screenshots';
import {
  acceptAgreement,
  capturePhoto,
  fillDetails,
  selectHost,
} from '../browser/visitorInteractions';

const captureWhenShown = createAreaCapture('accessibility');

async function prepareKiosk(page: Page) {
  await applyAccessibilitySettings(page);
  await installPausableTime(page);
  await waitForSyncedKiosk(page);
}

async function captureKioskScreen(page: Page, heading: string | RegExp, name: string) {
  await waitForHeading(page, heading);
  await runWithTimePaused(page, () => captureState(page, `accessibility/${name}`));
}

test.describe('with large text and reduced motion', () => {
  test('staff tabs', async ({ organisation, openStaffApp }) => {
    await seedAttendance(organisation);
    const lobby = await createLobby(organisation);
    await lobby.checkInVisitor({ name: 'Omar Haddad', company: 'Brightside Ltd' });
    const { id } = await lobby.checkInVisitor({ name: 'Grace Lin' });
    await organisation.api.post(`/visits/${id}/verify`, { idType: 'passport', idLast4: '7K2Q' });
    const page = await openStaffApp();
    await applyAccessibilitySettings(page);

    await captureWhenShown(page, 'Ben Larsen', 'people');
    await openTab(page, 'Visitors');
    await captureWhenShown(page, 'Omar Haddad', 'desk');
    await openTab(page, 'Settings');
    await captureState(page, 'accessibility/settings');
    await openTab(page, 'Attendance');
    await pressButton(page, 'Previous day');
    await captureWhenShown(page, 'No clock-out', 'day', ALL_SIZES);
    await pressButton(page, 'No clock-out');
    await captureWhenShown(page, 'Forgot to clock', 'add-clock-out');
    await pressButton(page, 'Close');
    await chooseOption(page, 'Timesheet');
    await pressButton(page, 'Previous period');
    await captureWhenShown(page, 'Ben Larsen', 'timesheet', ALL_SIZES);
  });

  test('clocking', async ({ organisation, openKiosk }) => {
    await organisation.createEmployee({ name: 'Grace Hopper', portrait: 'graceHopper' });
    const page = await openKiosk();
    await prepareKiosk(page);

    await captureKioskScreen(page, /^Welcome/, 'kiosk-home');
    await openFaceClock(page);
    await showStillPrint(page, 'graceHopper');
    await captureKioskScreen(page, 'Turn your head to one side', 'face-challenge');
    await setHeadMotion(page, 'lookAround');
    await captureKioskScreen(page, 'Grace Hopper', 'clocked-in');
    await page.evaluate(() => window.preview.camera.showNobody());
    await openFaceClock(page);
    await pressButton(page, "I don't use face clock");
    await pressDigits(page, '0042');
    await captureKioskScreen(page, 'Enter your employee number', 'pin-number');
  });

  test('visitor check-in', async ({ organisation, openKiosk }) => {
    await createLobby(organisation);
    const page = await openKiosk();
    await prepareKiosk(page);

    await pressButton(page, "I'm a visitor");
    await runWithTimePaused(page, async () => {
      await captureState(page, 'accessibility/visitor-menu');
      await pressButton(page, 'Check in');
      await fillDetails(page);
      await captureState(page, 'accessibility/visitor-details');
    });
    await pressButton(page, 'Continue');
    await selectHost(page);
    await capturePhoto(page);
    await pressButton(page, 'Continue');
    await acceptAgreement(page);
    await page.getByRole('img', { name: /^QR code/ }).waitFor();
    await runWithTimePaused(page, () => captureState(page, 'accessibility/visitor-done'));
  });
});
