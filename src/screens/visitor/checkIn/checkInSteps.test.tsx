import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { FAKE_KIOSK_EMPLOYEE } from '../../../../dev/fakeApi/kioskRoutes';
import { chooseOption, fillField, pressButton } from '../../../../test/app/interactions';
import { advanceTime } from '../../../../test/app/kioskActions';
import {
  acceptAndSubmit,
  advanceToAgreementStep,
  advanceToHostStep,
  advanceToPhotoStep,
  AGREEMENT_LABEL,
  CAPTURE_MS,
  FACE_CONSENT_LABEL,
  renderVisitorMenu,
  submitCheckIn,
  toggleCheckbox,
} from '../../../../test/app/visitorScreens';
import { MODEL_ID } from '../../../services/face/faceVector';

describe('details', () => {
  test('a missing name and purpose are reported at their fields', async () => {
    await renderVisitorMenu();
    await pressButton('Check in');

    await pressButton('Continue');

    expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
    expect(screen.getByText('Tell us the purpose of your visit.')).toBeOnTheScreen();
  });

  test('a typed purpose is kept after Back', async () => {
    await renderVisitorMenu();
    await pressButton('Check in');
    await fillField('Full name', 'Lena Fischer');
    await chooseOption('Other');
    fireEvent.changeText(screen.getByPlaceholderText(/./), 'Fire inspection');
    await pressButton('Continue');
    await screen.findByText('Who are you visiting?');

    await pressButton('Back');

    expect(screen.getByDisplayValue('Fire inspection')).toBeOnTheScreen();
  });
});

describe('host', () => {
  test('nobody is listed before a search', async () => {
    await renderVisitorMenu();

    await advanceToHostStep();

    expect(screen.queryByText('Amara Okafor')).toBeNull();
  });

  test('a department finds its people', async () => {
    await renderVisitorMenu();
    await advanceToHostStep();

    await fillField('Name or department', 'design');

    expect(screen.getByRole('button', { name: /Amara Okafor/ })).toBeOnTheScreen();
  });

  test('an employee number finds nobody', async () => {
    await renderVisitorMenu();
    await advanceToHostStep();

    await fillField('Name or department', FAKE_KIOSK_EMPLOYEE.number);

    expect(screen.getByText("We couldn't find them")).toBeOnTheScreen();
  });

  test('the keyboard hides the heading and the progress in landscape', async () => {
    await renderVisitorMenu({ size: 'tablet' });
    await advanceToHostStep();

    await act(async () => DeviceEventEmitter.emit('keyboardDidShow', {}));

    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(screen.getByPlaceholderText('Who are you visiting?')).toBeOnTheScreen();
    await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
  });
});

describe('photo', () => {
  test('Retake discards the photo and takes another', async () => {
    await renderVisitorMenu();
    await advanceToPhotoStep();

    await pressButton('Retake');
    expect(screen.queryByLabelText('Your photo')).toBeNull();
    await advanceTime(CAPTURE_MS);

    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  });

  test('the face checkout tick stores a face vector', async () => {
    const { kiosk } = await renderVisitorMenu();
    await advanceToPhotoStep();

    toggleCheckbox(FACE_CONSENT_LABEL);
    await pressButton('Continue');
    await acceptAndSubmit();

    expect(kiosk.visits[0].visitor).toMatchObject({
      faceVector: expect.any(String),
      modelId: MODEL_ID,
    });
    expect(screen.getByText('You can also check out with your face')).toBeOnTheScreen();
  });

  test('a denied camera gives a visit without a photo', async () => {
    const { camera, kiosk } = await renderVisitorMenu();
    camera.setPermission('denied');
    await advanceToPhotoStep();
    expect(screen.getByText('Camera access is turned off')).toBeOnTheScreen();

    await pressButton('Continue without a photo');
    await acceptAndSubmit();

    expect(kiosk.visits).toMatchObject([{ visitor: { photoKey: null } }]);
  });

  test('a broken camera can be retried', async () => {
    const { camera } = await renderVisitorMenu();
    camera.setBroken(true);
    await advanceToPhotoStep();

    camera.setBroken(false);
    await pressButton('Try the camera again');
    await advanceTime(CAPTURE_MS);

    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  });

  test('the photo becomes optional after 10 seconds without a capture', async () => {
    const { camera } = await renderVisitorMenu();
    camera.showNobody();
    await advanceToPhotoStep();
    expect(screen.queryByText('Continue without a photo')).toBeNull();

    await advanceTime(10_000);

    expect(screen.getByText('Step closer, face the screen')).toBeOnTheScreen();
    expect(screen.getByText('Continue without a photo')).toBeOnTheScreen();
  });
});

describe('agreement', () => {
  test('the tick is required', async () => {
    const { kiosk } = await renderVisitorMenu();
    await advanceToAgreementStep();

    await submitCheckIn();

    expect(screen.getByText('Tick the box to check in.')).toBeOnTheScreen();
    expect(kiosk.visits).toEqual([]);
  });

  test('a text edited after the tick must be accepted again', async () => {
    const { api, kiosk } = await renderVisitorMenu();
    await advanceToAgreementStep();
    toggleCheckbox(AGREEMENT_LABEL);

    api.accounts.sites[0] = {
      ...api.accounts.sites[0],
      agreementText: 'Wear a helmet.',
      agreementVersion: 2,
    };
    await act(async () => api.emitEvent('site:updated'));
    await advanceTime(2000);

    expect(screen.getByText('Version 2')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: AGREEMENT_LABEL })).not.toBeChecked();
    await acceptAndSubmit();
    expect(kiosk.visits).toMatchObject([{ agreementVersion: 2 }]);
  });
});

test('Back keeps the input of every step', async () => {
  await renderVisitorMenu();
  await advanceToPhotoStep();
  toggleCheckbox(FACE_CONSENT_LABEL);
  await pressButton('Continue');
  expect(screen.getByRole('progressbar', { name: 'Step 4 of 5: Agreement' })).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: FACE_CONSENT_LABEL })).toBeChecked();
  await pressButton('Back');
  expect(screen.getByRole('button', { name: /Amara Okafor/ })).toBeSelected();
  await pressButton('Back');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Lena Fischer');
  expect(screen.getByRole('radio', { name: 'Meeting' })).toBeChecked();
});
