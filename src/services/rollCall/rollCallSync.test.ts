import { FakeApiError } from '../../../dev/fakeApi/fakeRouter';
import {
  createFakeMark,
  createFakePerson,
  createFakeRollCall,
} from '../../../dev/fakeApi/rollCallRoutes';
import { dumpRollCallStores } from '../../../test/app/storedRollCall';
import { startRollCallTerminal } from '../../../test/terminal/rollCallHarness';
import { flushSync, START_TIME } from '../../../test/terminal/terminalHarness';
import { BACKGROUND_THROTTLE_MS, MAX_BATCH_SIZE, PRESENCE_INTERVAL_MS } from './rollCallSync';

const PRESENCE_ROUTE = 'GET /sites/:id/presence';
const UPDATE_ROUTE = 'PUT /roll-calls/:id';
const ADA = createFakePerson('Ada');
const BEN = createFakePerson('Ben');
const RUNNING = createFakeRollCall({ startedAt: START_TIME, people: [ADA, BEN] });

test('the list is refreshed without any event', async () => {
  const { service, rows } = await startRollCallTerminal();
  rows.people = [ADA];

  await jest.advanceTimersByTimeAsync(PRESENCE_INTERVAL_MS);

  expect(service.getState().people).toEqual([ADA]);
});

test('continuous events cause one read of the list per throttle interval', async () => {
  const { api } = await startRollCallTerminal();
  const initialCount = api.listRequests(PRESENCE_ROUTE).length;

  for (let elapsedMs = 0; elapsedMs < 2 * BACKGROUND_THROTTLE_MS; elapsedMs += 500) {
    api.emitEvent('visit:created');
    await jest.advanceTimersByTimeAsync(500);
  }

  expect(api.listRequests(PRESENCE_ROUTE)).toHaveLength(initialCount + 2);
});

test("another device's mark arrives without a read of the whole list", async () => {
  const { service, api, listSafeIds } = await startRollCallTerminal({ rollCall: RUNNING });
  service.watchUpdates();
  await flushSync();
  const initialCount = api.listRequests(PRESENCE_ROUTE).length;
  api.setRoute('GET /sites/:id/roll-call-marks', ({ pathParams }) => ({
    siteId: pathParams.id,
    revision: 0,
    marks: [createFakeMark(BEN)],
  }));

  api.emitEvent('rollCall:updated');
  await flushSync();

  expect(listSafeIds()).toEqual([BEN.id]);
  expect(api.listRequests(PRESENCE_ROUTE)).toHaveLength(initialCount);
});

test('an open screen receives marks within 5 s when events are lost', async () => {
  const { service, rows, listSafeIds } = await startRollCallTerminal({ rollCall: RUNNING });
  service.watchUpdates();
  await flushSync();
  rows.rollCall = { ...RUNNING, marks: [createFakeMark(BEN)] };

  await jest.advanceTimersByTimeAsync(5_000);

  expect(listSafeIds()).toEqual([BEN.id]);
});

test("a refused upload keeps the mark and does not block other devices' marks", async () => {
  const { service, api, rows, listSafeIds } = await startRollCallTerminal({ rollCall: RUNNING });
  api.failRoute(UPDATE_ROUTE, new FakeApiError(422, 'validationFailed'));
  rows.rollCall = { ...RUNNING, marks: [createFakeMark(BEN)] };

  service.setPersonSafe(ADA, true);
  await flushSync();

  expect(listSafeIds()).toEqual([ADA.id, BEN.id]);
  expect(service.getState().syncError?.code).toBe('validationFailed');
});

test("a captive portal's answer neither acknowledges a mark nor replaces the list", async () => {
  const { service, api } = await startRollCallTerminal({ people: [ADA], rollCall: RUNNING });
  [UPDATE_ROUTE, PRESENCE_ROUTE].forEach(route => api.setRoute(route, () => ({ login: true })));

  service.setPersonSafe(ADA, true);
  await flushSync();

  expect(service.getState()).toMatchObject({ people: [ADA], hasUnsentChanges: true });
});

test('a response that arrives after the erasure is not stored', async () => {
  const { service, terminal } = await startRollCallTerminal({ people: [ADA] });
  service.syncNow();

  service.erasePersonalData();
  await flushSync();

  expect(dumpRollCallStores(terminal.device.storage, 'terminal')).toBe('');
});

test('marks beyond the batch limit follow in a second request', async () => {
  const { service, terminal, api, rows } = await startRollCallTerminal({ rollCall: RUNNING });
  await terminal.setOnline(false);
  for (let index = 0; index <= MAX_BATCH_SIZE; index++) {
    service.setPersonSafe(createFakePerson(`Person ${index}`), true);
  }

  await terminal.setOnline(true);

  expect(api.listRequests(UPDATE_ROUTE)).toHaveLength(2);
  expect(rows.rollCall?.marks).toHaveLength(MAX_BATCH_SIZE + 1);
});
