import { screen } from '@testing-library/react-native';

import { createFakeEmployee } from '../../../../dev/fakeApi/peopleRoutes';
import { pressButton } from '../../../../test/app/interactions';
import {
  openNewEmployee,
  openStoredEmployee,
  toggleConsent,
} from '../../../../test/app/peopleScreens';
import { MODEL_ID } from '../../../services/face/faceVector';

const CAPTURE_WAIT = { timeout: 30_000, interval: 200 };

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

async function startCapture() {
  const app = await openNewEmployee();
  app.device.cameraControls.showPerson(1);
  await toggleConsent();
  await pressButton('Capture face');
  return app;
}

test('the camera does not open before consent', async () => {
  await openNewEmployee();

  await pressButton('Capture face');

  await screen.findByText(/Consent is required/);
  expect(screen.queryByText('Look at the screen')).toBeNull();
});

test('three captures are saved as templates with the model id', async () => {
  const { api } = await startCapture();
  await screen.findByText(/^Captured/, {}, CAPTURE_WAIT);

  await pressButton('Save');

  await screen.findByText('Ben Larsen was added');
  expect(api.listRequests('POST /employees')[0].body).toMatchObject({
    modelId: MODEL_ID,
    templates: Array(3).fill(expect.any(String)),
  });
});

test('captures of two people are refused', async () => {
  const { device } = await startCapture();
  await screen.findByText(/Step 2 of 3/, {}, CAPTURE_WAIT);

  device.cameraControls.showPerson(2);

  expect(await screen.findByText(/two different people/, {}, CAPTURE_WAIT)).toBeOnTheScreen();
});

test('an enrolled face is refused with the name of its employee', async () => {
  const { api } = await startCapture();

  api.setRoute('POST /employees/face-match', () => ({ employee: createFakeEmployee() }));

  expect(
    await screen.findByText('Already enrolled as Amara Okafor', {}, CAPTURE_WAIT),
  ).toBeOnTheScreen();
});

test('a failed duplicate check is retried with the same captures', async () => {
  const { api, device } = await startCapture();
  api.setReachable(false);
  await screen.findByText("The captures couldn't be checked", {}, CAPTURE_WAIT);
  device.cameraControls.showNobody();
  api.setReachable(true);

  await pressButton('Try again');

  expect(await screen.findByText(/^Captured/)).toBeOnTheScreen();
});

test('re-enrolment excludes the employee from the duplicate check', async () => {
  const { api, device, employee } = await openStoredEmployee();
  device.cameraControls.showPerson(1);

  await pressButton('Capture again');

  await screen.findByText(/^Captured/, {}, CAPTURE_WAIT);
  expect(api.listRequests('POST /employees/face-match')).toMatchObject([
    { body: { excludedEmployeeId: employee.id } },
  ]);
});

test('a denied camera offers PIN only', async () => {
  const { device } = await openNewEmployee();
  device.cameraControls.setPermission('denied');
  await toggleConsent();
  await pressButton('Capture face');

  await pressButton('Use PIN only');

  expect(await screen.findByRole('switch', { name: 'PIN only' })).toBeChecked();
});
