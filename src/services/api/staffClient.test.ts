import { createFakeRouter, FakeApiError } from '../../../dev/fakeApi/fakeRouter';
import { createStaffClient, type Tokens } from './staffClient';

const EXPIRED_TOKENS = { accessToken: 'expired', refreshToken: 'first' };
const NEW_TOKENS = { accessToken: 'valid', refreshToken: 'second' };

function createExpiredSession() {
  const api = createFakeRouter();
  const session = { tokens: EXPIRED_TOKENS as Tokens | null };
  const client = createStaffClient(api.transport, {
    getServerUrl: () => 'https://lintel.test',
    getTokens: () => session.tokens,
    saveTokens: tokens => (session.tokens = tokens),
    expireSession: () => (session.tokens = null),
  });
  api.setRoute('POST /auth/refresh', () => NEW_TOKENS);
  api.setRoute('GET /sites', () =>
    session.tokens?.accessToken === 'valid'
      ? []
      : Promise.reject(new FakeApiError(401, 'tokenExpired')),
  );
  return { api, session, requestSites: () => client.request({ url: '/sites' }) };
}

test('repeats a request with the refreshed access token', async () => {
  const response = await createExpiredSession().requestSites();

  expect(response.config.headers.Authorization).toBe('Bearer valid');
});

test('concurrent requests share one refresh', async () => {
  const { api, requestSites } = createExpiredSession();

  await Promise.all([requestSites(), requestSites(), requestSites()]);

  expect(api.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a refused refresh token ends the session', async () => {
  const { api, session, requestSites } = createExpiredSession();
  api.failRoute('POST /auth/refresh', new FakeApiError(401, 'invalidRefreshToken'));

  await expect(requestSites()).rejects.toThrow('invalidRefreshToken');
  expect(session.tokens).toBeNull();
});

test('a server fault during the refresh keeps the session', async () => {
  const { api, session, requestSites } = createExpiredSession();
  api.failRoute('POST /auth/refresh', new FakeApiError(503, 'serviceUnavailable'));

  await expect(requestSites()).rejects.toThrow('serviceUnavailable');
  expect(session.tokens).toBe(EXPIRED_TOKENS);
});

test('a refresh that completes after sign-out stores no tokens', async () => {
  const { api, session, requestSites } = createExpiredSession();
  api.setRoute('POST /auth/refresh', () => {
    session.tokens = null;
    return NEW_TOKENS;
  });

  await expect(requestSites()).rejects.toThrow('status=401');
  expect(session.tokens).toBeNull();
});
