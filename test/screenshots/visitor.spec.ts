import type { Page } from '@playwright/test';

import type { ScreenSize } from '../../dev/preview/screenSizes';
import { DAY_MS } from '../../src/services/time/durations';
import { test } from '../browser/deskFixtures';
import { setOnline, showPortrait } from '../browser/deviceControls';
import { chooseOption, fillField, pressButton } from '../browser/interactions';
import { setHeadMotion, waitForSyncedKiosk } from '../browser/kioskInteractions';
import { installPausableTime, runWithTimePaused } from '../browser/pausableTime';
import { ALL_SIZES, captureState, LONG_NAME } from '../browser/screenshots';
import {
  acceptAgreement,
  advanceToPhotoStep,
  capturePhoto,
  checkOutByCode,
  fillDetails,
  openVisitorAction,
  selectHost,
  submitInvitationCode,
  submitVisitCode,
} from '../browser/visitorInteractions';

const LONG_COMPANY = 'Intercontinental Precision Instruments and Calibration Group';

let page: Page;

test.beforeEach(async ({ lobby, organisation, openKiosk }) => {
  for (const name of ['Marco Bellini', 'Omar Haddad', LONG_NAME]) {
    await organisation.createEmployee({ name, department: lobby.host.department });
  }
  page = await openKiosk();
  await installPausableTime(page);
  await waitForSyncedKiosk(page);
});

async function captureScreen(name: string, text: string, sizes?: ScreenSize[]) {
  await page.getByText(text).filter({ visible: true }).first().waitFor({ timeout: 90_000 });
  await runWithTimePaused(page, () => captureState(page, `visitor/${name}`, sizes));
}

test('check-in', async () => {
  await pressButton(page, "I'm a visitor");
  await captureScreen('menu', 'How can we help?', ALL_SIZES);
  await pressButton(page, 'Check in');
  await fillDetails(page);
  await captureScreen('details', 'Tell us about you', ALL_SIZES);

  await pressButton(page, 'Continue');
  await captureScreen('host-prompt', 'Start typing their name');
  await page.getByRole('searchbox').fill('zz');
  await captureScreen('host-no-match', "We couldn't find them");
  await page.getByRole('searchbox').fill('ma');
  await captureScreen('host-results', 'Marco Bellini');

  await selectHost(page);
  await captureScreen('photo-no-face', 'Step closer, face the screen');
  await capturePhoto(page, { hasFaceConsent: true });
  await captureScreen('photo-review', 'Happy with this photo?', ALL_SIZES);
  await pressButton(page, 'Continue');
  await captureScreen('agreement', 'Please read and accept', ALL_SIZES);
  await acceptAgreement(page);
  await captureScreen('done', 'Please wait for verification', ALL_SIZES);
});

test('invalid and abandoned details', async () => {
  await openVisitorAction(page, 'Check in');
  await fillField(page, 'Phone', '12');
  await chooseOption(page, 'Other');
  await pressButton(page, 'Continue');
  await captureScreen('details-invalid', 'Enter your name.');
  await pressButton(page, 'Cancel');
  await captureScreen('cancel', 'Cancel your check-in?');
  await captureScreen('idle', 'Still there?');
});

test('offline check-in with long text and no camera', async ({ organisation }) => {
  const agreementText = Array(8).fill(organisation.site.agreementText).join('\n\n');
  await organisation.api.patch(`/sites/${organisation.site.id}`, { agreementText });
  await page.evaluate(() => window.preview.camera.setBroken(true));
  await openVisitorAction(page, 'Check in');
  await fillDetails(page, LONG_NAME, LONG_COMPANY);
  await pressButton(page, 'Continue');
  await selectHost(page, LONG_NAME);
  await captureScreen('photo-camera-broken', "The camera isn't working");

  await pressButton(page, 'Continue without a photo');
  await pressButton(page, 'Check in');
  await captureScreen('agreement-unaccepted', 'Tick the box');
  await setOnline(page, false);
  await page.evaluate(() => window.preview.setStorageFull(true));
  await acceptAgreement(page);
  await captureScreen('agreement-storage-full', 'Your check-in was not saved');
  await page.evaluate(() => window.preview.setStorageFull(false));
  await pressButton(page, 'Check in');
  await captureScreen('done-offline', 'Please go to reception', ALL_SIZES);
});

test('removed host and slow server', async ({ lobby, organisation }) => {
  await page.evaluate(() => window.preview.camera.setPermission('denied'));
  await advanceToPhotoStep(page);
  await organisation.api.delete(`/employees/${lobby.host.id}`);
  await captureScreen('photo-camera-denied', 'Camera access is turned off');
  await pressButton(page, 'Continue without a photo');
  await acceptAgreement(page);
  await captureScreen('host-removed', 'Your host is no longer listed');

  await selectHost(page, 'Omar Haddad');
  await pressButton(page, 'Continue without a photo');
  // The request must outlast the capture, so it gets neither a response nor a timeout.
  await page.route('**/api/visits', () => {});
  await page.evaluate(
    () => void Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }),
  );
  await pressButton(page, 'Check in');
  await captureScreen('agreement-saving', 'Please read and accept');
});

test('invitation', async ({ lobby, organisation }) => {
  const scheduledAt = new Date(Date.now() + 2 * DAY_MS).toISOString();
  const validInvitation = await lobby.inviteVisitor('Nia Mensah');
  const laterInvitation = await lobby.inviteVisitor('Tom Berg', { scheduledAt });
  const usedInvitation = await lobby.inviteVisitor('Ida Novak');
  const cancelledInvitation = await lobby.inviteVisitor('Raj Patel');
  await lobby.checkInVisitor({ name: 'Ida Novak' }, { invitationId: usedInvitation.id });
  await organisation.api.post(`/invitations/${cancelledInvitation.id}/cancel`);

  await showPortrait(page, 'eileenCollins');
  await openVisitorAction(page, 'I have an invitation');
  await captureScreen('invitation', 'Scan or type your code', ALL_SIZES);
  await submitInvitationCode(page, 'K7QM-2XRW');
  await captureScreen('invitation-unknown', "We couldn't find that invitation");
  for (const [name, { code }] of Object.entries({
    'wrong-day': laterInvitation,
    used: usedInvitation,
    cancelled: cancelledInvitation,
  })) {
    await submitInvitationCode(page, code);
    await captureScreen(`invitation-${name}`, 'You can still check in today');
    await pressButton(page, 'Try another code');
  }
  await page.evaluate(() => window.preview.camera.setFraming('far'));
  await submitInvitationCode(page, validInvitation.code);
  await captureScreen('photo-invited', 'Come a little closer');
});

test('checkout', async ({ lobby }) => {
  const { code } = await lobby.checkInVisitor({ name: LONG_NAME });
  await openVisitorAction(page, 'Check out');
  await pressButton(page, 'Check out with my face');
  await captureScreen('checkout-face', 'Use my visit code');
  await setHeadMotion(page, 'still');
  await showPortrait(page, 'graceHopper');
  await captureScreen('checkout-no-match', "We didn't recognise you");
  await pressButton(page, 'Use my visit code');
  await captureScreen('checkout', 'Ready to leave?', ALL_SIZES);

  await submitVisitCode(page, code);
  await captureScreen('checkout-confirm', 'Is this your visit?', ALL_SIZES);
  await pressButton(page, "No, that's not me");

  await page.evaluate(() => window.preview.setStorageFull(true));
  await checkOutByCode(page, code);
  await captureScreen('checkout-not-saved', 'Your checkout was not saved');
  await page.evaluate(() => window.preview.setStorageFull(false));
  await openVisitorAction(page, 'Check out');
  await checkOutByCode(page, code);
  await captureScreen('checked-out', "You're checked out");

  await openVisitorAction(page, 'Check out');
  await submitVisitCode(page, code);
  await captureScreen('checkout-closed', 'That visit has already ended');
});

test('wrong codes without a camera', async () => {
  await page.evaluate(() => window.preview.camera.setPermission('denied'));
  await setOnline(page, false);
  await openVisitorAction(page, 'Check out');
  await submitVisitCode(page, 'HAR0000');
  await captureScreen('checkout-unknown-offline', 'This tablet is offline');
  for (const code of ['HAR0001', 'HAR0002', 'HAR0003', 'HAR0004']) {
    await submitVisitCode(page, code);
  }
  await captureScreen('checkout-locked', 'Too many wrong tries');
});
