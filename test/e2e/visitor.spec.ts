import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { SAMPLE_PORTRAIT_PATHS } from '../../dev/standIns/camera/photoFiles';
import type { SamplePortrait } from '../../dev/standIns/camera/previewCamera';
import type { VisitPage } from '../../src/redux/api/generatedApi';
import { HOUR_MS } from '../../src/services/time/durations';
import { test as deskTest } from '../browser/deskFixtures';
import { enterPassport, sendInvitation } from '../browser/deskInteractions';
import { setClockOffset, setOnline, showImage } from '../browser/deviceControls';
import { getHeading, pressButton, waitForHeading } from '../browser/interactions';
import { setHeadMotion, waitForSyncedKiosk } from '../browser/kioskInteractions';
import { readAttachment, waitForEmail } from '../browser/mailbox';
import { createUniqueEmail, type Organisation } from '../browser/organisation';
import {
  acceptAgreement,
  advanceToPhotoStep,
  checkInAtKiosk,
  checkOutByCode,
  completeCheckIn,
  openVisitorAction,
  submitInvitationCode,
} from '../browser/visitorInteractions';

const CHECKED_OUT_HEADING = "You're checked out";

const test = deskTest.extend<{ kiosk: Page }>({
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- `lobby` creates the host first.
  async kiosk({ lobby, openKiosk }, provide) {
    const page = await openKiosk();
    await waitForSyncedKiosk(page);
    await provide(page);
  },
});

async function listVisits({ api, site }: Organisation, status?: string) {
  return (await api.get<VisitPage>('/visits', { params: { siteId: site.id, status } })).data.items;
}

async function verifyVisitor(desk: Page) {
  await enterPassport(desk, '7K2Q');
  await pressButton(desk, 'Verify');
  await expect(getHeading(desk, 'On site now 1')).toBeVisible();
}

/** The portrait is tilted and darker, so the model sees other pixels than at check-in. */
async function startFaceCheckout(kiosk: Page, portrait: SamplePortrait) {
  const image = sharp(SAMPLE_PORTRAIT_PATHS[portrait]).rotate(6).modulate({ brightness: 0.85 });
  await showImage(kiosk, await image.png().toBuffer());
  await openVisitorAction(kiosk, 'Check out');
  await pressButton(kiosk, 'Check out with my face');
}

test('the desk follows a check-in, its verification and its checkout without a refresh', async ({
  organisation,
  desk,
  kiosk,
}) => {
  const { code } = await test.step('check in', async () => {
    await advanceToPhotoStep(kiosk);
    const receipt = await completeCheckIn(kiosk);
    await expect(getHeading(kiosk, 'Please wait for verification')).toBeVisible();
    await pressButton(kiosk, 'Done');

    await expect(getHeading(desk, 'Waiting 1')).toBeVisible();
    await expect(desk.getByRole('button', { name: 'Enlarge photo' })).toBeVisible();
    expect(await listVisits(organisation)).toMatchObject([
      { status: 'pending', code: receipt.code },
    ]);
    return receipt;
  });

  await test.step('verify', async () => {
    await expect(getHeading(desk, 'On site now 0')).toBeVisible();
    await verifyVisitor(desk);

    expect(await listVisits(organisation)).toMatchObject([{ status: 'onSite', idLast4: '7K2Q' }]);
  });

  await test.step('check out by code', async () => {
    await openVisitorAction(kiosk, 'Check out');
    await checkOutByCode(kiosk, code);
    await waitForHeading(kiosk, CHECKED_OUT_HEADING);

    await expect(getHeading(desk, 'On site now 0')).toBeVisible();
    expect(await listVisits(organisation)).toMatchObject([
      { status: 'checkedOut', checkOutAt: expect.any(String) },
    ]);
  });
});

test('the QR code shown at check-in checks out a visitor who is still waiting', async ({
  organisation,
  kiosk,
}) => {
  const { qrCodeImage } = await checkInAtKiosk(kiosk);

  await openVisitorAction(kiosk, 'Check out');
  await showImage(kiosk, qrCodeImage);

  await waitForHeading(kiosk, CHECKED_OUT_HEADING);
  await expect
    .poll(() => listVisits(organisation))
    .toMatchObject([{ status: 'checkedOut', verifiedAt: null }]);
});

test('face checkout closes only the visit of the person at the camera', async ({
  organisation,
  desk,
  kiosk,
}) => {
  await checkInAtKiosk(kiosk, {
    name: 'Eileen Collins',
    portrait: 'eileenCollins',
    hasFaceConsent: true,
  });
  await checkInAtKiosk(kiosk, {
    name: 'Grace Hopper',
    portrait: 'graceHopper',
    hasFaceConsent: true,
  });

  await startFaceCheckout(kiosk, 'eileenCollins');

  await waitForHeading(kiosk, CHECKED_OUT_HEADING);
  await expect(getHeading(desk, 'Checked out 1')).toBeVisible();
  expect(await listVisits(organisation, 'pending')).toMatchObject([
    { visitor: { name: 'Grace Hopper' } },
  ]);
});

test("a stranger's face checks nobody out", async ({ organisation, kiosk }) => {
  await checkInAtKiosk(kiosk, { portrait: 'eileenCollins', hasFaceConsent: true });

  await startFaceCheckout(kiosk, 'graceHopper');

  await waitForHeading(kiosk, "We didn't recognise you");
  expect(await listVisits(organisation)).toMatchObject([{ status: 'pending' }]);
});

test('a check-in with the camera denied reaches the desk as "No photo"', async ({
  desk,
  kiosk,
}) => {
  await kiosk.evaluate(() => window.preview.camera.setPermission('denied'));

  await advanceToPhotoStep(kiosk, '<b>李娜</b>');
  await pressButton(kiosk, 'Continue without a photo');
  await acceptAgreement(kiosk);

  await expect(getHeading(desk, '<b>李娜</b>')).toBeVisible();
  await expect(desk.getByText('No photo').first()).toBeVisible();
});

test('an offline check-in and checkout survive a restart, and sync with the photo', async ({
  organisation,
  desk,
  kiosk,
}) => {
  await setOnline(kiosk, false);
  await advanceToPhotoStep(kiosk);
  const { code } = await completeCheckIn(kiosk, { hasFaceConsent: true });
  await expect(getHeading(kiosk, 'Please go to reception')).toBeVisible();
  await kiosk.reload();
  await waitForHeading(kiosk, /^Welcome to/);
  await setHeadMotion(kiosk, 'still');
  await startFaceCheckout(kiosk, 'eileenCollins');
  await waitForHeading(kiosk, CHECKED_OUT_HEADING);
  expect(await listVisits(organisation)).toEqual([]);

  await setOnline(kiosk, true);

  await waitForSyncedKiosk(kiosk);
  await expect(getHeading(desk, 'Checked out 1')).toBeVisible();
  const visits = await listVisits(organisation);
  expect(visits).toMatchObject([{ status: 'checkedOut', code }]);
  const photo = await organisation.api.get(`/photos/${visits[0].visitor.photoKey}`);
  expect(photo.headers['content-type']).toBe('image/jpeg');
});

test('a lost check-in response gives one visit, with the code that was shown', async ({
  organisation,
  kiosk,
}) => {
  await kiosk.route('**/api/visits', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  const { code } = await checkInAtKiosk(kiosk);

  expect(code).toMatch(/-[A-Z]$/);
  await expect.poll(() => listVisits(organisation)).toMatchObject([{ code }]);
});

test('an invited visitor checks in with the e-mailed QR code, and ends in the log', async ({
  desk,
  kiosk,
}) => {
  const address = createUniqueEmail('nia');
  // The form proposes the next full hour, which is on another day after 23:00.
  await setClockOffset(desk, -HOUR_MS);
  await sendInvitation(desk, 'Nia Mensah', address);
  await setClockOffset(desk, 0);
  const qrCodeImage = await readAttachment(await waitForEmail(address), 'image/png');

  await openVisitorAction(kiosk, 'I have an invitation');
  await showImage(kiosk, qrCodeImage);
  await expect(kiosk.getByText("Welcome, Nia Mensah. You're visiting Amara Okafor.")).toBeVisible();
  const { code } = await completeCheckIn(kiosk);
  await pressButton(kiosk, 'Done');
  await verifyVisitor(desk);
  await openVisitorAction(kiosk, 'Check out');
  await checkOutByCode(kiosk, code);

  await pressButton(desk, 'Visitor log');
  await desk.getByRole('searchbox').fill('mensah');
  await expect(desk.getByRole('button', { name: /Nia Mensah.*Checked out/ })).toBeVisible();
});

test('a typed invitation works once while offline', async ({ lobby, openKiosk }) => {
  const { code } = await lobby.inviteVisitor('Nia Mensah');
  const kiosk = await openKiosk();
  await waitForSyncedKiosk(kiosk);
  await setOnline(kiosk, false);
  await openVisitorAction(kiosk, 'I have an invitation');
  await submitInvitationCode(kiosk, code.toLowerCase());
  await completeCheckIn(kiosk);
  await pressButton(kiosk, 'Done');

  await openVisitorAction(kiosk, 'I have an invitation');
  await submitInvitationCode(kiosk, code);

  await expect(getHeading(kiosk, 'This invitation has already been used')).toBeVisible();
});
