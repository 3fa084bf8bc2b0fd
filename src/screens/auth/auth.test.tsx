import { screen } from '@testing-library/react-native';

import { FAKE_SITE } from '../../../dev/fakeApi/accountRoutes';
import { createFakeApi } from '../../../dev/fakeApi/createFakeApi';
import { FakeApiError } from '../../../dev/fakeApi/fakeRouter';
import { fillField, pressButton } from '../../../test/app/interactions';
import { renderApp } from '../../../test/app/renderApp';
import { storeAppState } from '../../../test/app/storedState';
import { createTestDevice } from '../../../test/app/testDevice';
import { pairTestDevice } from '../../../test/terminal/pairTestDevice';

async function signIn() {
  await fillField('E-mail', 'maya@example.com');
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');
}

function createReleaseDevice() {
  return { ...createTestDevice(), developmentServerUrl: null };
}

describe('sign-in', () => {
  test('the session survives a restart', async () => {
    const { restartApp } = await renderApp();
    await signIn();
    await screen.findByRole('tab', { name: 'People' });

    await restartApp();

    expect(await screen.findByRole('tab', { name: 'People' })).toBeOnTheScreen();
  });

  test("a paired tablet opens its own site instead of the organisation's first", async () => {
    const api = createFakeApi();
    const device = createTestDevice();
    await pairTestDevice(api, device);
    api.accounts.sites.unshift({ ...FAKE_SITE, id: 'site-2', name: 'Airport Depot' });
    await renderApp({ api, device });

    await signIn();

    expect(await screen.findByText('Harbour Office')).toBeOnTheScreen();
  });

  test('bad credentials show an error and keep the e-mail address', async () => {
    const { api } = await renderApp();
    api.failRoute('POST /auth/login', new FakeApiError(401, 'invalidCredentials'));

    await signIn();

    expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('maya@example.com');
  });

  test('an unreachable server shows "No connection"', async () => {
    const { api } = await renderApp();
    api.setReachable(false);

    await signIn();

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });

  test('a release build sends no password over HTTP', async () => {
    const { api } = await renderApp({ device: createReleaseDevice() });

    await fillField('Server address', 'http://lintel.test');
    await signIn();

    expect(await screen.findByText('The address must start with “https://”.')).toBeOnTheScreen();
    expect(api.listRequests('POST /auth/login')).toEqual([]);
  });

  test('the server address is remembered', async () => {
    const { api, restartApp } = await renderApp({ device: createReleaseDevice() });
    api.setReachable(false);
    await fillField('Server address', 'Clock.Lintel.test');
    await signIn();
    await screen.findByText(/^No connection/);

    await restartApp();

    expect(await screen.findByText('clock.lintel.test')).toBeOnTheScreen();
  });

  test('a session that the server ended returns to sign-in with the reason', async () => {
    const api = createFakeApi();
    api.failRoute('GET /sites', new FakeApiError(401, 'invalidToken'));
    api.failRoute('POST /auth/refresh', new FakeApiError(401, 'invalidRefreshToken'));

    await renderApp({ api, role: 'admin' });

    expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
  });

  test('a kiosk whose pairing was lost opens sign-in', async () => {
    const device = createTestDevice();
    storeAppState(device.storage, { isKioskActive: true });

    await renderApp({ device });

    expect(await screen.findByText('Welcome to Lintel')).toBeOnTheScreen();
  });
});

describe('first account', () => {
  async function createAdmin() {
    await fillField('Your name', 'Maya Lindqvist');
    await fillField('E-mail', 'maya@example.com');
    await fillField('Password', 'correct horse');
    await pressButton('Create admin');
  }

  test('registration leads to site setup', async () => {
    const { api } = await renderApp();
    api.accounts.sites = [];

    await pressButton('Create account');
    await createAdmin();

    expect(await screen.findByText('Set up your site')).toBeOnTheScreen();
  });

  test('a wrong setup code is explained', async () => {
    const { api } = await renderApp();
    api.setRoute('GET /auth/registration', () => ({ isOpen: true, requiresSetupCode: true }));
    api.failRoute('POST /auth/register', new FakeApiError(403, 'invalidSetupCode', 'setupCode'));

    await pressButton('Create account');
    await fillField('Setup code', 'AAAA-BBBB-CCCC');
    await createAdmin();

    expect(await screen.findByText("This isn't the code that the server shows.")).toBeOnTheScreen();
  });

  test('closed registration says whom to ask', async () => {
    const { api } = await renderApp();
    api.setRoute('GET /auth/registration', () => ({ isOpen: false, requiresSetupCode: false }));

    await pressButton('Create account');

    expect(await screen.findByText(/admins to add you/)).toBeOnTheScreen();
  });
});

test('a password reset on a server without e-mail says what to do', async () => {
  const { api } = await renderApp();
  api.failRoute('POST /auth/forgot-password', new FakeApiError(409, 'mailUnavailable'));

  await fillField('E-mail', 'maya@example.com');
  await pressButton('Forgot password?');
  await pressButton('Send code');

  expect(await screen.findByText(/can't send e-mail/)).toBeOnTheScreen();
});
