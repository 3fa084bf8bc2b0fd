import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../test/app/interactions';
import { advanceTime, queryKioskHome } from '../../../test/app/kioskActions';
import {
  acceptAndSubmit,
  advanceToAgreementStep,
  advanceToPhotoStep,
  FACE_CONSENT_LABEL,
  renderVisitorMenu,
  toggleCheckbox,
} from '../../../test/app/visitorScreens';
import { PRIVATE_INPUT_PROPS } from '../../components/inputs/fieldProps';

async function startTyping() {
  await renderVisitorMenu();
  await pressButton('Check in');
  await fillField('Full name', 'Lena');
}

test.each([
  ['the menu', [], 60_000],
  ['the check-in', ['Check in'], 60_000],
  ['the invitation entry', ['I have an invitation'], 60_000],
  ['the code checkout', ['Check out'], 60_000],
  ['the face checkout', ['Check out', 'Check out with my face'], 35_000],
])('%s prompts when idle, then returns home', async (_name, buttonNames, timeoutMs) => {
  await renderVisitorMenu();
  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }

  await advanceTime(timeoutMs - 5000);
  expect(screen.getByText('Still there?')).toBeOnTheScreen();
  await advanceTime(6000);

  expect(queryKioskHome()).toBeOnTheScreen();
});

test('an abandoned form is empty for the next visitor', async () => {
  await startTyping();
  await advanceTime(61_000);

  await pressButton("I'm a visitor");
  await pressButton('Check in');

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('');
});

test('answering the idle prompt keeps the input', async () => {
  await startTyping();
  await advanceTime(50_000);

  await pressButton("Yes, I'm here");
  await advanceTime(30_000);

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Lena');
});

test('a keystroke restarts the idle timeout', async () => {
  await startTyping();
  await advanceTime(40_000);

  await fillField('Company', 'B');
  await advanceTime(40_000);

  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Lena');
});

test('an abandoned receipt is removed after 45 seconds', async () => {
  await renderVisitorMenu();
  await advanceToAgreementStep();
  await acceptAndSubmit();

  await advanceTime(46_000);

  expect(screen.queryByText(/Lena/, { includeHiddenElements: true })).toBeNull();
  expect(queryKioskHome()).toBeOnTheScreen();
});

test('the next check-in inherits neither the visit id nor the face consent', async () => {
  const { kiosk } = await renderVisitorMenu();
  await advanceToPhotoStep();
  toggleCheckbox(FACE_CONSENT_LABEL);
  await pressButton('Continue');
  await acceptAndSubmit();
  await pressButton('Done');

  await pressButton("I'm a visitor");
  await advanceToAgreementStep();
  await acceptAndSubmit();

  const [first, second] = kiosk.visits;
  expect(second.id).not.toBe(first.id);
  expect(second.visitor.faceVector).toBeNull();
});

test.each(['Back', 'Cancel'])('%s asks before it clears typed text', async buttonName => {
  await startTyping();

  await pressButton(buttonName);
  await pressButton('Yes, clear it');

  expect(queryKioskHome()).toBeOnTheScreen();
});

test('Back leaves an untouched form without a question', async () => {
  await renderVisitorMenu();
  await pressButton('Check in');

  await pressButton('Back');

  expect(screen.getByText('How can we help?')).toBeOnTheScreen();
});

test.each([
  ['Check in', ['Full name', 'Company', 'Phone']],
  ['I have an invitation', ['Invitation code']],
  ['Check out', ['Visit code']],
])('the fields of "%s" feed neither autofill nor suggestions', async (buttonName, labels) => {
  await renderVisitorMenu();

  await pressButton(buttonName);

  for (const label of labels) {
    expect(screen.getByLabelText(label).props).toMatchObject(PRIVATE_INPUT_PROPS);
  }
});
