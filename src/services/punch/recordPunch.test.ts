import { FAKE_KIOSK_EMPLOYEE } from '../../../dev/fakeApi/kioskRoutes';
import { FakeApiError } from '../../../dev/fakeApi/fakeRouter';
import {
  flushSync,
  skipTime,
  START_TIME,
  startTerminal,
} from '../../../test/terminal/terminalHarness';
import { HOUR_MS } from '../time/durations';

test('a face punch reaches the server with its score', async () => {
  const { kiosk, recordPunch } = await startTerminal();

  recordPunch({ method: 'face', score: 0.91 });
  await flushSync();

  expect(kiosk.punches).toMatchObject([
    { kind: 'in', method: 'face', score: 0.91, at: START_TIME },
  ]);
});

test('a repeat within 60 s is refused, also offline and after a restart', async () => {
  const { recordPunch, restartApp, setOnline } = await startTerminal();
  await setOnline(false);
  recordPunch();

  await restartApp();
  skipTime(59_000);

  expect(recordPunch()).toMatchObject({ status: 'alreadyClocked', at: START_TIME });
});

test('an unsent clock-in is followed by a clock-out', async () => {
  const { recordPunch, setOnline } = await startTerminal();
  await setOnline(false);
  recordPunch();

  skipTime(2 * HOUR_MS);

  expect(recordPunch()).toMatchObject({ kind: 'out', workedMinutes: 120 });
});

test('a sent clock-in is remembered when the refresh after it fails', async () => {
  const { api, recordPunch, restartApp } = await startTerminal();
  api.failRoute('GET /sites/:id/kiosk-data', new FakeApiError(503, 'serviceUnavailable'));
  recordPunch();
  await flushSync();

  await restartApp();
  skipTime(HOUR_MS);

  expect(recordPunch()).toMatchObject({ kind: 'out' });
});

test("another terminal's clock-in is followed by a clock-out", async () => {
  const { api, kiosk, recordPunch } = await startTerminal();
  const employeeId = FAKE_KIOSK_EMPLOYEE.id;
  kiosk.punches.push({ id: 'punch-1', employeeId, kind: 'in', method: 'pin', at: START_TIME });

  api.emitEvent('punch:created');
  await flushSync();
  skipTime(HOUR_MS);

  expect(recordPunch()).toMatchObject({ kind: 'out' });
});

test('with full storage, the punch is reported as not saved and is never sent', async () => {
  const { kiosk, recordPunch, fillStorage } = await startTerminal();
  fillStorage();

  const result = recordPunch();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(result).toEqual({ status: 'storageFull' });
  expect(kiosk.punches).toEqual([]);
});

test('an employee who is not on the terminal cannot punch', async () => {
  const { recordPunch } = await startTerminal({ employees: [] });

  expect(recordPunch()).toEqual({ status: 'employeeUnknown' });
});
