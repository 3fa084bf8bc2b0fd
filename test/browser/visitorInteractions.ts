import type { Page } from '@playwright/test';

import type { SamplePortrait } from '../../dev/standIns/camera/previewCamera';
import { showPortrait } from './deviceControls';
import { chooseOption, fillField, pressButton, waitForHeading } from './interactions';
import { setHeadMotion } from './kioskInteractions';

interface CheckInOptions {
  name?: string;
  portrait?: SamplePortrait;
  hasFaceConsent?: boolean;
}

export async function openVisitorAction(
  kiosk: Page,
  action: 'Check in' | 'I have an invitation' | 'Check out',
) {
  await pressButton(kiosk, "I'm a visitor");
  await pressButton(kiosk, action);
}

export async function fillDetails(kiosk: Page, name = 'Lena Fischer', company = 'Brightside Ltd') {
  await fillField(kiosk, 'Full name', name);
  await fillField(kiosk, 'Company', company);
  await chooseOption(kiosk, 'Meeting');
}

export async function selectHost(kiosk: Page, name = 'Amara Okafor') {
  await kiosk.getByRole('searchbox').fill(name);
  await pressButton(kiosk, new RegExp(name));
}

export async function advanceToPhotoStep(kiosk: Page, name?: string) {
  await openVisitorAction(kiosk, 'Check in');
  await fillDetails(kiosk, name);
  await pressButton(kiosk, 'Continue');
  await selectHost(kiosk);
}

/** Leaves the camera's view empty, so that the next capture is not of this visitor. */
export async function capturePhoto(kiosk: Page, options: CheckInOptions = {}) {
  await setHeadMotion(kiosk, 'still');
  await showPortrait(kiosk, options.portrait ?? 'eileenCollins');
  await waitForHeading(kiosk, 'Happy with this photo?');
  await kiosk.evaluate(() => window.preview.camera.showNobody());
  if (options.hasFaceConsent) {
    await kiosk.getByRole('checkbox', { name: 'Let me check out with my face' }).click();
  }
}

export async function acceptAgreement(kiosk: Page) {
  await kiosk.getByRole('checkbox', { name: 'I have read and accept this agreement' }).click();
  await pressButton(kiosk, 'Check in');
}

/** Continues from the photo step. Returns the displayed code and a screenshot of its QR code. */
export async function completeCheckIn(kiosk: Page, options?: CheckInOptions) {
  await capturePhoto(kiosk, options);
  await pressButton(kiosk, 'Continue');
  await acceptAgreement(kiosk);
  return {
    code: await kiosk.getByText(/^HAR\d{4}(-[A-Z]+)?$/).innerText(),
    qrCodeImage: await kiosk.getByRole('img', { name: /^QR code/ }).screenshot(),
  };
}

/** Starts and ends on the kiosk home. */
export async function checkInAtKiosk(kiosk: Page, options: CheckInOptions = {}) {
  await advanceToPhotoStep(kiosk, options.name);
  const receipt = await completeCheckIn(kiosk, options);
  await pressButton(kiosk, 'Done');
  return receipt;
}

export async function submitVisitCode(kiosk: Page, code: string) {
  await fillField(kiosk, 'Visit code', code);
  await pressButton(kiosk, 'Check out');
}

export async function checkOutByCode(kiosk: Page, code: string) {
  await submitVisitCode(kiosk, code);
  await kiosk.getByRole('button', { name: /^Yes, I'm / }).click();
}

export async function submitInvitationCode(kiosk: Page, code: string) {
  const field = kiosk.getByRole('textbox', { name: 'Invitation code' });
  await field.clear();
  await field.pressSequentially(code);
  await pressButton(kiosk, 'Continue');
}
