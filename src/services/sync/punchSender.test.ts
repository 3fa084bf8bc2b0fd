import { FakeApiError } from '../../../dev/fakeApi/fakeRouter';
import { addKioskRoutes } from '../../../dev/fakeApi/kioskRoutes';
import { flushSync, skipTime, startTerminal } from '../../../test/terminal/terminalHarness';
import type { PunchBatch } from '../../redux/api/generatedApi';
import { HOUR_MS, MINUTE_MS } from '../time/durations';

const BATCH_ROUTE = 'POST /punches/batch';

async function startWithUnsentPunches(punchCount: number) {
  const terminal = await startTerminal();
  await terminal.setOnline(false);
  for (let index = 0; index < punchCount; index++) {
    terminal.recordPunch();
    skipTime(HOUR_MS);
  }
  await terminal.restartApp();
  return { ...terminal, punchIds: terminal.service.listUnsentItems().map(item => item.id) };
}

async function startWithFailedPunch() {
  const terminal = await startWithUnsentPunches(1);
  terminal.api.failRoute(BATCH_ROUTE, new FakeApiError(422, 'validationFailed'));
  await terminal.setOnline(true);
  return { ...terminal, kiosk: addKioskRoutes(terminal.api) };
}

test('30 days of offline punches are sent oldest first in batches of 500, without a sign-in', async () => {
  const { api, kiosk, setOnline } = await startWithUnsentPunches(30 * 24);

  await setOnline(true);

  const batches = api.listRequests(BATCH_ROUTE).map(request => request.body as PunchBatch);
  const times = kiosk.punches.map(punch => punch.at);
  expect(batches.map(batch => batch.punches.length)).toEqual([500, 220]);
  expect(times).toEqual([...times].sort());
});

test('listeners see one change for each batch', async () => {
  const { service, setOnline } = await startWithUnsentPunches(5);
  const pendingCounts = new Set<number>();
  service.subscribe(() => pendingCounts.add(service.getState().pendingCount));

  await setOnline(true);

  expect([...pendingCounts]).toEqual([5, 0]);
});

test('the queue drains within a minute when the server returns without a network change', async () => {
  const { api, service, recordPunch } = await startTerminal();
  api.setReachable(false);
  recordPunch();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  api.setReachable(true);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(service.getState()).toMatchObject({ pendingCount: 0, isOffline: false });
});

test('each result applies to its own punch', async () => {
  const { api, service, setOnline, punchIds } = await startWithUnsentPunches(4);
  const results = [
    { status: 'created' },
    { status: 'rejected', code: 'employeeNotFound' },
    { status: 'existing' },
    { status: 'created' },
  ].map((result, index) => ({ ...result, id: punchIds[index] }));
  api.setRoute(BATCH_ROUTE, () => ({ results }));

  await setOnline(true);

  expect(service.listUnsentItems()).toMatchObject([
    { id: punchIds[1], failureCode: 'employeeNotFound' },
  ]);
});

test('a punch that makes the server refuse its batch does not block the others', async () => {
  const { api, service, setOnline, punchIds } = await startWithUnsentPunches(9);
  api.setRoute<unknown, PunchBatch>(BATCH_ROUTE, ({ body: { punches } }) => {
    if (punches.some(punch => punch.id === punchIds[3])) {
      throw new FakeApiError(422, 'validationFailed');
    }
    return { results: punches.map(({ id }) => ({ id, status: 'created' })) };
  });

  await setOnline(true);

  expect(service.listUnsentItems()).toMatchObject([
    { id: punchIds[3], failureCode: 'validationFailed' },
  ]);
});

test.each([
  [401, 'invalidToken'],
  [408, 'requestTimeout'],
  [429, 'tooManyAttempts'],
  [503, 'serviceUnavailable'],
  [404, 'unexpectedResponse'],
])('after %i %s the punch stays pending and the cause is shown', async (status, code) => {
  const { api, service, setOnline } = await startWithUnsentPunches(1);
  api.failRoute(BATCH_ROUTE, new FakeApiError(status, code));

  await setOnline(true);

  expect(service.getState()).toMatchObject({
    pendingCount: 1,
    isOffline: true,
    syncError: { status, code },
  });
});

test.each([
  ['<html>Sign in to the Wi-Fi</html>'],
  [{}],
  [{ results: [{ id: 'other', status: 'created' }] }],
])('the 200 response %j acknowledges nothing', async body => {
  const { api, service, setOnline } = await startWithUnsentPunches(1);
  api.setRoute(BATCH_ROUTE, () => body);

  await setOnline(true);

  expect(service.getState().pendingCount).toBe(1);
});

test('a backlog is reported to the server', async () => {
  const { api, recordPunch } = await startTerminal();
  api.failRoute(BATCH_ROUTE, new FakeApiError(503, 'serviceUnavailable'));

  recordPunch();
  await flushSync();

  expect(api.listRequests('POST /terminals/status').at(-1)?.body).toEqual({
    appVersion: '1.0.0',
    pendingCount: 1,
    failedCount: 0,
    hasUnsentRecords: true,
  });
});

test('a failed punch is sent again only when the admin retries it', async () => {
  const { service, kiosk, punchIds } = await startWithFailedPunch();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(kiosk.punches).toEqual([]);

  service.retryFailedItems(punchIds);
  await flushSync();

  expect(kiosk.punches).toMatchObject([{ id: punchIds[0] }]);
});

test('a failed punch can be discarded', async () => {
  const { service, punchIds } = await startWithFailedPunch();

  service.discardFailedItem(punchIds[0]);

  expect(service.listUnsentItems()).toEqual([]);
});

test('a pending punch cannot be discarded', async () => {
  const { service, punchIds } = await startWithUnsentPunches(1);

  service.discardFailedItem(punchIds[0]);

  expect(service.listUnsentItems()).toHaveLength(1);
});
