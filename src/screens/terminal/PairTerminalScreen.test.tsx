import { fireEvent, screen } from '@testing-library/react-native';

import { FAKE_SITE } from '../../../dev/fakeApi/accountRoutes';
import { createFakeApi } from '../../../dev/fakeApi/createFakeApi';
import { FakeApiError } from '../../../dev/fakeApi/fakeRouter';
import { addKioskRoutes, FAKE_KIOSK_EMPLOYEE } from '../../../dev/fakeApi/kioskRoutes';
import { addTerminalRoutes, FAKE_TERMINAL } from '../../../dev/fakeApi/terminalRoutes';
import { fillField, pressButton } from '../../../test/app/interactions';
import { renderApp } from '../../../test/app/renderApp';
import { pairTestDevice } from '../../../test/terminal/pairTestDevice';
import { createTestDevice } from '../../../test/app/testDevice';
import type { TerminalCreate } from '../../redux/api/generatedApi';
import { comparePin } from '../../services/pin/pinHash';
import { createTerminalService } from '../../services/terminal/terminalService';

function createKioskApi() {
  const api = createFakeApi();
  addKioskRoutes(api);
  return api;
}

async function openPairing(api = createKioskApi(), device = createTestDevice()) {
  addTerminalRoutes(api);
  await renderApp({ api, device, role: 'admin' });
  fireEvent.press(await screen.findByText('Kiosk'));
  return api;
}

async function submitPairing({
  label = 'Main entrance',
  pin = '135790',
  repeatedPin = '135790',
} = {}) {
  await fillField('Terminal name', label);
  await fillField('Admin PIN', pin);
  await fillField('Repeat the PIN', repeatedPin);
  await pressButton('Pair this tablet');
}

/** Returns a tablet of Harbour Office with one unsent punch, whose admin selected another site. */
async function createTabletOfOtherSite() {
  const api = createFakeApi();
  const device = createTestDevice();
  await pairTestDevice(api, device);
  createTerminalService({ device, transport: api.transport }).recordPunch({
    employeeId: FAKE_KIOSK_EMPLOYEE.id,
    method: 'pin',
  });
  api.failRoute('POST /punches/batch', new FakeApiError(503, 'serviceUnavailable'));
  api.accounts.sites.unshift({ ...FAKE_SITE, id: 'site-2', name: 'Depot' });
  return { api, device };
}

test('pairing opens the kiosk and signs the admin out', async () => {
  const api = await openPairing();

  await submitPairing();

  expect(await screen.findByText('Employee clock')).toBeOnTheScreen();
  expect(api.listRequests('POST /auth/logout')).toHaveLength(1);
});

test('the server receives a hash of the admin PIN', async () => {
  const api = await openPairing();

  await submitPairing({ pin: '135790' });
  await screen.findByText('Employee clock');

  const { adminPinHash } = api.listRequests('POST /terminals')[0].body as TerminalCreate;
  expect(await comparePin('135790', adminPinHash)).toBe(true);
});

test.each([
  [{ label: '  ' }, 'Enter a name for this terminal.'],
  [{ pin: '1234' }, 'The admin PIN must be 6 digits.'],
  [{ repeatedPin: '135791' }, 'The two PINs are different.'],
])('%j is refused at its field', async (values, expectedMessage) => {
  const api = await openPairing();

  await submitPairing(values);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(api.listRequests('POST /terminals')).toEqual([]);
});

test('a failed pairing keeps the typed values', async () => {
  const api = await openPairing();
  api.setReachable(false);

  await submitPairing();

  expect(await screen.findByText(/no connection/i)).toBeOnTheScreen();
  expect(screen.getByLabelText('Terminal name')).toHaveDisplayValue('Main entrance');
});

test('the kiosk waits for an interrupted first sync', async () => {
  const api = await openPairing();
  api.failRoute('GET /sites/:id/templates', new FakeApiError(503, 'serviceUnavailable'));
  await submitPairing();
  await screen.findByText(/download was interrupted/);

  addKioskRoutes(api);
  await pressButton('Try again');

  expect(await screen.findByText('Employee clock')).toBeOnTheScreen();
});

test('a paired tablet starts the kiosk without pairing again', async () => {
  const api = createFakeApi();
  const device = createTestDevice();
  await pairTestDevice(api, device);
  await openPairing(api, device);

  await pressButton('Start the kiosk');

  expect(await screen.findByText('Employee clock')).toBeOnTheScreen();
  expect(api.listRequests('POST /terminals')).toEqual([]);
});

test('a tablet whose token the server does not know can be paired again', async () => {
  const api = createFakeApi();
  const device = createTestDevice();
  await pairTestDevice(api, device);
  api.failRoute('POST /terminals/status', new FakeApiError(401, 'invalidToken'));
  await renderApp({ api, device, role: 'admin' });

  fireEvent.press(await screen.findByText('Kiosk'));
  await pressButton('Pair again');

  expect(await screen.findByRole('button', { name: 'Pair this tablet' })).toBeOnTheScreen();
});

test("the form names another site's unsent items", async () => {
  const { api, device } = await createTabletOfOtherSite();

  await openPairing(api, device);

  expect(await screen.findByText(/1 unsent item for Harbour Office/)).toBeOnTheScreen();
});

test('pairing to another site replaces the previous terminal', async () => {
  const { api, device } = await createTabletOfOtherSite();
  await openPairing(api, device);

  await submitPairing();
  await screen.findByText('Employee clock');

  expect(api.listRequests('POST /terminals')[0].body).toMatchObject({
    siteId: 'site-2',
    replacedTerminalId: FAKE_TERMINAL.id,
  });
});
