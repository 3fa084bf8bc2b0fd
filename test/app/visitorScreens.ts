import { fireEvent, screen } from '@testing-library/react-native';

import { chooseOption, fillField, pressButton } from './interactions';
import { advanceTime } from './kioskActions';
import { type KioskOptions, renderKiosk } from './renderKiosk';

export const VISITOR_PERSON_NUMBER = 7;
export const CAPTURE_MS = 1500;
export const AGREEMENT_LABEL = 'I have read and accept this agreement';
export const FACE_CONSENT_LABEL = 'Let me check out with my face';

/** Opens the visitor menu on 2027-01-12 with fake timers, and a visitor facing the camera. */
export async function renderVisitorMenu(options: KioskOptions = {}) {
  jest.useFakeTimers({ now: Date.parse('2027-01-12T11:57:00Z') });
  const app = await renderKiosk({
    ...options,
    site: { timeZone: 'Europe/London', ...options.site },
  });
  const camera = app.device.cameraControls;
  camera.showPerson(VISITOR_PERSON_NUMBER);
  camera.setHeadMotion('still');
  await pressButton("I'm a visitor");
  return { ...app, camera };
}

export function toggleCheckbox(name: string) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}

export async function advanceToHostStep() {
  await pressButton('Check in');
  await fillField('Full name', ' Lena Fischer ');
  await fillField('Company', 'Brightside Ltd');
  await chooseOption('Meeting');
  await pressButton('Continue');
  await screen.findByText('Who are you visiting?');
}

export async function selectHost(name = 'Amara Okafor') {
  await fillField('Name or department', name);
  await pressButton(new RegExp(name));
  await advanceTime(CAPTURE_MS);
}

export async function advanceToPhotoStep() {
  await advanceToHostStep();
  await selectHost();
}

export async function advanceToAgreementStep() {
  await advanceToPhotoStep();
  await pressButton('Continue');
}

export async function submitCheckIn() {
  await pressButton('Check in');
  await advanceTime(500);
}

export async function acceptAndSubmit() {
  toggleCheckbox(AGREEMENT_LABEL);
  await submitCheckIn();
}
