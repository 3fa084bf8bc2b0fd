import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi/createFakeApi';
import { FakeApiError } from '../../../dev/fakeApi/fakeRouter';
import {
  addKioskRoutes,
  FAKE_ADMIN_PIN,
  FAKE_KIOSK_EMPLOYEE,
} from '../../../dev/fakeApi/kioskRoutes';
import { pressButton } from '../../../test/app/interactions';
import { renderApp } from '../../../test/app/renderApp';
import { storeAppState } from '../../../test/app/storedState';
import { createTestDevice, TEST_SERVER_URL } from '../../../test/app/testDevice';
import { pairTestDevice } from '../../../test/terminal/pairTestDevice';
import { createTerminalService } from '../../services/terminal/terminalService';

const REFUSAL = new FakeApiError(409, 'duplicatePunch');
const OUTAGE = new FakeApiError(503, 'serviceUnavailable');

/** Opens the menu of a terminal whose one punch the server answers with `error`. */
async function openMenu(error: FakeApiError) {
  const api = createFakeApi();
  const device = createTestDevice({ now: '2026-03-02T08:57:00Z' });
  await pairTestDevice(api, device);
  const service = createTerminalService({ device, transport: api.transport });
  service.recordPunch({ employeeId: FAKE_KIOSK_EMPLOYEE.id, method: 'pin' });
  api.failRoute('POST /punches/batch', error);
  storeAppState(device.storage, { serverUrl: TEST_SERVER_URL, isKioskActive: true });
  await renderApp({ api, device, size: 'tablet' });

  fireEvent(await screen.findByLabelText('Admin access'), 'longPress');
  for (const digit of FAKE_ADMIN_PIN) {
    await pressButton(digit);
  }
  await screen.findByText('Terminal menu');
  return { api, device };
}

test.each([
  [OUTAGE, 'Server unavailable'],
  [new FakeApiError(401, 'invalidToken'), 'Tablet not recognised'],
])('after %s, the punch is listed as waiting under "%s"', async (error, expectedStatus) => {
  await openMenu(error);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  expect(screen.getByText(/Waiting to be sent/)).toBeOnTheScreen();
  expect(screen.getByText('Clock in · 2 Mar 2026, 08:57')).toBeOnTheScreen();
});

test('a failed punch shows its reason', async () => {
  await openMenu(REFUSAL);

  expect(screen.getByText(/another punch less than a minute/)).toBeOnTheScreen();
});

test('a retry sends the failed punch', async () => {
  const { api } = await openMenu(REFUSAL);
  const { punches } = addKioskRoutes(api);

  await pressButton('Try again');

  expect(await screen.findByText('No unsent items')).toBeOnTheScreen();
  expect(punches).toHaveLength(1);
});

test('a failed punch is discarded only after a confirmation', async () => {
  await openMenu(REFUSAL);

  await pressButton('Discard');
  expect(await screen.findByText(/won't count towards their hours/)).toBeOnTheScreen();
  expect(screen.queryByText('No unsent items')).toBeNull();
  await pressButton('Discard permanently');

  expect(await screen.findByText('No unsent items')).toBeOnTheScreen();
});

test('sending continues after leaving the kiosk to sign in', async () => {
  const { api, device } = await openMenu(OUTAGE);
  fireEvent.press(screen.getByText('Sign in'));
  await screen.findByLabelText('Password');

  const { punches } = addKioskRoutes(api);
  act(() => device.connectivity.setConnected(true));

  await waitFor(() => expect(punches).toHaveLength(1));
});

test('an idle menu returns to the kiosk', async () => {
  const { device } = await openMenu(OUTAGE);

  device.clock.getMonotonicMs = () => Date.now() + 60_000;

  await waitFor(() => expect(screen.queryByText('Terminal menu')).toBeNull(), { timeout: 10_000 });
});
