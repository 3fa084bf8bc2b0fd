import { FakeApiError } from '../../../dev/fakeApi/fakeRouter';
import { FAKE_KIOSK_EMPLOYEE } from '../../../dev/fakeApi/kioskRoutes';
import { createScriptedTemplates } from '../../../dev/standIns/camera/scriptedFaces';
import { flushSync, START_TIME, startTerminal } from '../../../test/terminal/terminalHarness';
import type { KioskDataPage } from '../../redux/api/generatedApi';
import { decodeFaceVector, MODEL_ID } from '../face/faceVector';
import { MINUTE_MS } from '../time/durations';

const TEMPLATES_ROUTE = 'GET /sites/:id/templates';
const KIOSK_DATA_ROUTE = 'GET /sites/:id/kiosk-data';
const PUNCH_EVENT = {
  ids: ['punch-1'],
  punches: [{ id: 'punch-1', employeeId: FAKE_KIOSK_EMPLOYEE.id, kind: 'in', at: START_TIME }],
};
const UNAVAILABLE = new FakeApiError(503, 'serviceUnavailable');
const ENROLLED = {
  employeeId: FAKE_KIOSK_EMPLOYEE.id,
  modelId: MODEL_ID,
  templates: createScriptedTemplates(1),
};
const PROBE = decodeFaceVector(ENROLLED.templates[0]);

type Terminal = Awaited<ReturnType<typeof startTerminal>>;

test.each([
  ['after 15 minutes', () => jest.advanceTimersByTimeAsync(15 * MINUTE_MS)],
  ['on a socket event', ({ api }: Terminal) => api.emitEvent('employee:updated')],
  ['on reconnection', ({ setOnline }: Terminal) => setOnline(true)],
])('new templates arrive %s', async (_name, triggerRefresh) => {
  const terminal = await startTerminal();
  terminal.kiosk.templates = [ENROLLED];

  await triggerRefresh(terminal);
  await flushSync();

  expect(terminal.service.matchEmployee(PROBE)).toMatchObject({ id: FAKE_KIOSK_EMPLOYEE.id });
});

test('a deleted employee is not matched while the template refresh fails', async () => {
  const { api, kiosk, service } = await startTerminal({ templates: [ENROLLED] });
  api.failRoute(TEMPLATES_ROUTE, UNAVAILABLE);
  kiosk.employees = [];

  api.emitEvent('employee:updated');
  await flushSync();

  expect(service.matchEmployee(PROBE)).toBeNull();
});

test('a cold start without a network matches faces', async () => {
  const terminal = await startTerminal({ templates: [ENROLLED] });

  await terminal.setOnline(false);
  await terminal.restartApp();

  expect(terminal.service.matchEmployee(PROBE)).toMatchObject({ id: FAKE_KIOSK_EMPLOYEE.id });
});

test('changed settings arrive while the punch route fails', async () => {
  const { api, service, recordPunch } = await startTerminal();
  api.failRoute('POST /punches/batch', UNAVAILABLE);
  api.accounts.sites[0].matchThreshold = 0.9;

  recordPunch();
  await flushSync();

  expect(service.getState().site?.matchThreshold).toBe(0.9);
});

test('a silent server on a working network counts as offline within a minute', async () => {
  const { api, service } = await startTerminal();

  api.setReachable(false);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(service.getState().isOffline).toBe(true);
});

test('an interrupted full sync keeps its progress and resumes after a restart', async () => {
  const terminal = await startTerminal();
  terminal.api.setRoute(TEMPLATES_ROUTE, () => {
    terminal.api.failRoute(TEMPLATES_ROUTE, UNAVAILABLE);
    return { items: [ENROLLED], nextCursor: 'page-2', hasMore: true, fullSyncCount: 3 };
  });
  terminal.service.syncNow();
  await flushSync();

  await terminal.restartApp();

  expect(terminal.service.getState().firstSyncProgress).toBeCloseTo(0.4);
  expect(terminal.api.listRequests(TEMPLATES_ROUTE).at(-1)?.query).toEqual({ cursor: 'page-2' });
});

function fetchKioskPage({ api, service }: Terminal) {
  return service.sendRequest<KioskDataPage>({
    url: `/sites/${api.accounts.sites[0].id}/kiosk-data`,
  });
}

test.each([
  ['punch:created', PUNCH_EVENT, 0],
  ['punch:created', { ids: ['added-by-admin'] }, 1],
  ['terminal:updated', { ids: ['terminal-2'] }, 0],
  ['terminal:updated', { ids: ['terminal-1'] }, 1],
] as const)('%s with %j causes %i refreshes', async (eventName, payload, refreshCount) => {
  const { api } = await startTerminal();
  const initialCount = api.listRequests(KIOSK_DATA_ROUTE).length;

  api.emitEvent(eventName, payload);
  await flushSync();

  expect(api.listRequests(KIOSK_DATA_ROUTE)).toHaveLength(initialCount + refreshCount);
});

test('a punch that arrives by socket is not overwritten by an older page', async () => {
  const terminal = await startTerminal();
  const olderPage = await fetchKioskPage(terminal);
  terminal.api.setRoute(KIOSK_DATA_ROUTE, () => {
    terminal.api.emitEvent('punch:created', PUNCH_EVENT);
    return olderPage;
  });

  terminal.service.syncNow();
  await flushSync();

  expect(terminal.recordPunch()).toMatchObject({ status: 'alreadyClocked' });
});

test('an event during a round of several pages starts another round after it', async () => {
  const terminal = await startTerminal();
  const page = await fetchKioskPage(terminal);
  const getPage = jest.fn(() => page);
  getPage.mockImplementationOnce(() => {
    terminal.api.emitEvent('visit:created');
    return { ...page, hasMore: true };
  });
  terminal.api.setRoute(KIOSK_DATA_ROUTE, getPage);

  terminal.service.syncNow();
  await flushSync();

  expect(getPage).toHaveBeenCalledTimes(3);
});
