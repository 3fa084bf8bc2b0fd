import { FakeApiError } from '../../../dev/fakeApi/fakeRouter';
import { FAKE_KIOSK_EMPLOYEE } from '../../../dev/fakeApi/kioskRoutes';
import { createFakePerson } from '../../../dev/fakeApi/rollCallRoutes';
import { startRollCallTerminal } from '../../../test/terminal/rollCallHarness';
import { CHECK_IN, flushSync, skipTime } from '../../../test/terminal/terminalHarness';
import { HOUR_MS } from '../time/durations';

const AMARA = createFakePerson(FAKE_KIOSK_EMPLOYEE.name, {
  id: FAKE_KIOSK_EMPLOYEE.id,
  affiliation: 'Design',
});

function startWithAmaraClockedIn() {
  const recentPunches = [{ id: 'punch-1', kind: 'in' as const, at: '2026-03-02T08:00:00Z' }];
  return startRollCallTerminal(
    { people: [AMARA] },
    { employees: [{ ...FAKE_KIOSK_EMPLOYEE, recentPunches }] },
  );
}

test('an unsent clock-in and an unsent visit are listed', async () => {
  const { service, terminal } = await startRollCallTerminal();
  await terminal.setOnline(false);

  terminal.recordPunch();
  await terminal.service.checkInVisitor({ ...CHECK_IN, phone: '07700 900123' });

  expect(service.getState().people).toMatchObject([
    AMARA,
    { name: CHECK_IN.name, status: 'waiting', phone: '07700 900123', hostName: AMARA.name },
  ]);
});

test('arrivals that were sent just before the network failed are listed', async () => {
  const { service, terminal } = await startRollCallTerminal();
  terminal.recordPunch();
  await terminal.service.checkInVisitor(CHECK_IN);
  await flushSync();

  await terminal.setOnline(false);

  expect(terminal.service.listUnsentItems()).toEqual([]);
  expect(service.getState().people).toMatchObject([AMARA, { name: CHECK_IN.name }]);
});

test('a clock-in that the server refused is listed', async () => {
  const { service, terminal, api } = await startRollCallTerminal();
  api.failRoute('POST /punches/batch', new FakeApiError(422, 'validationFailed'));

  terminal.recordPunch();
  await flushSync();

  expect(service.getState().people).toEqual([AMARA]);
});

test('an unsent clock-out and an unsent checkout remove the person', async () => {
  const { service, terminal } = await startWithAmaraClockedIn();
  await terminal.service.checkInVisitor(CHECK_IN);
  await terminal.setOnline(false);

  terminal.recordPunch();
  terminal.service.checkOutVisit(terminal.service.listKnownVisits()[0]);

  expect(service.getState().people).toEqual([]);
});

test('a running roll call gains arrivals and keeps those who clock out', async () => {
  const { service, terminal } = await startWithAmaraClockedIn();
  await terminal.setOnline(false);
  service.startRollCall();

  terminal.recordPunch();
  await terminal.service.checkInVisitor(CHECK_IN);

  expect(service.getState().rollCall?.people).toMatchObject([AMARA, { name: CHECK_IN.name }]);
});

test.each([
  [16, ['possiblyOnSite', 'possiblyOnSite']],
  [25, []],
])('%i hours later, unclosed offline arrivals are %j', async (hourCount, expectedStatuses) => {
  const harness = await startRollCallTerminal();
  await harness.terminal.setOnline(false);
  harness.terminal.recordPunch();
  await harness.terminal.service.checkInVisitor(CHECK_IN);
  skipTime(hourCount * HOUR_MS);

  await harness.restartApp();

  expect(harness.service.getState().people?.map(person => person.status)).toEqual(expectedStatuses);
});

test('a clock-in after a power cut reset the date is listed', async () => {
  const recentPunches = [{ id: 'punch-1', kind: 'out' as const, at: '2026-03-01T17:00:00Z' }];
  const employees = [{ ...FAKE_KIOSK_EMPLOYEE, recentPunches }];
  const harness = await startRollCallTerminal({}, { employees });
  await harness.terminal.setOnline(false);
  harness.terminal.setDeviceTime('2000-01-01T00:00:00Z');
  await harness.restartApp();

  harness.terminal.recordPunch();

  expect(harness.service.getState().people).toEqual([AMARA]);
});
