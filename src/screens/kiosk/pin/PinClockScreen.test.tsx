import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FAKE_EMPLOYEE_PIN, FAKE_KIOSK_EMPLOYEE } from '../../../../dev/fakeApi/kioskRoutes';
import { createScriptedTemplates } from '../../../../dev/standIns/camera/scriptedFaces';
import { pressButton } from '../../../../test/app/interactions';
import { advanceTime, pressDigits, queryKioskHome } from '../../../../test/app/kioskActions';
import { renderKiosk } from '../../../../test/app/renderKiosk';
import { MODEL_ID } from '../../../services/face/faceVector';

const templates = [
  { employeeId: FAKE_KIOSK_EMPLOYEE.id, modelId: MODEL_ID, templates: createScriptedTemplates(1) },
];

beforeEach(() => {
  jest.useFakeTimers();
});

async function openPinClock(buttonName = "I don't use face clock") {
  await pressButton('Employee clock');
  await pressButton(buttonName);
}

async function submitDigits(digits: string) {
  pressDigits(digits);
  await pressButton('Continue');
  await waitFor(() => expect(screen.queryAllByRole('button', { busy: true }).length).toBe(0));
}

test('a PIN-only employee clocks in with a snapshot', async () => {
  const { kiosk } = await renderKiosk();
  await openPinClock();

  await submitDigits('0042');
  await submitDigits(FAKE_EMPLOYEE_PIN);

  expect(screen.getByRole('heading', { name: 'Amara Okafor' })).toBeOnTheScreen();
  await waitFor(() => expect(kiosk.photoKeys).toHaveLength(1));
  expect(kiosk.punches).toMatchObject([
    { kind: 'in', method: 'pin', photoKey: kiosk.photoKeys[0] },
  ]);
});

test('an enrolled employee cannot skip the face check', async () => {
  const { kiosk } = await renderKiosk({ templates });
  await openPinClock();

  await submitDigits('0042');
  await submitDigits(FAKE_EMPLOYEE_PIN);

  expect(screen.getByText('Please use the face clock')).toBeOnTheScreen();
  expect(kiosk.punches).toEqual([]);
});

test('an enrolled employee clocks by PIN when the camera is denied', async () => {
  const { kiosk, device } = await renderKiosk({ templates, site: { pinFallback: false } });
  device.cameraControls.setPermission('denied');
  await openPinClock('Use my PIN');

  await submitDigits('0042');
  await submitDigits(FAKE_EMPLOYEE_PIN);

  await waitFor(() => expect(kiosk.punches).toMatchObject([{ method: 'pin', photoKey: null }]));
});

test('a camera fault during the snapshot does not lose the punch', async () => {
  const { kiosk, device } = await renderKiosk();
  await openPinClock();
  await submitDigits('0042');

  device.cameraControls.setBroken(true);
  await submitDigits(FAKE_EMPLOYEE_PIN);

  await waitFor(() => expect(kiosk.punches).toMatchObject([{ method: 'pin', photoKey: null }]));
});

test('an employee number with letters can be typed in any case', async () => {
  await renderKiosk({ employees: [{ ...FAKE_KIOSK_EMPLOYEE, number: 'E-1042' }] });
  await openPinClock();

  await pressButton('Type letters');
  fireEvent.changeText(screen.getByLabelText('Employee number'), 'e-1042');
  await pressButton('Continue');
  await submitDigits(FAKE_EMPLOYEE_PIN);

  expect(screen.getByRole('heading', { name: 'Amara Okafor' })).toBeOnTheScreen();
});

test.each([
  ['a wrong PIN', '0042', '0000'],
  ['an unknown number', '9999', FAKE_EMPLOYEE_PIN],
])('%s does not reveal whether the number exists', async (_description, employeeNumber, pin) => {
  await renderKiosk();
  await openPinClock();

  await submitDigits(employeeNumber);
  await submitDigits(pin);

  expect(screen.getByRole('alert')).toHaveTextContent('Wrong number or PIN. 4 tries left.');
});

test('after five wrong attempts, the right PIN is refused too', async () => {
  await renderKiosk();
  await openPinClock();
  await submitDigits('0042');

  for (const pin of [...Array(5).fill('0000'), FAKE_EMPLOYEE_PIN]) {
    await submitDigits(pin);
  }

  expect(screen.getByRole('alert')).toHaveTextContent(/Try again in 5 minutes/);
});

test('an abandoned entry asks "Still there?" and then clears', async () => {
  await renderKiosk();
  await openPinClock();
  await submitDigits('0042');

  await advanceTime(50_000);
  expect(screen.getByText('Still there?')).toBeOnTheScreen();

  await advanceTime(11_000);
  expect(queryKioskHome()).toBeOnTheScreen();
});
