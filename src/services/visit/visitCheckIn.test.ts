import { FakeApiError } from '../../../dev/fakeApi/fakeRouter';
import { addKioskRoutes, FAKE_VISIT_CODE } from '../../../dev/fakeApi/kioskRoutes';
import { CHECK_IN, flushSync, JPEG, startTerminal } from '../../../test/terminal/terminalHarness';
import { MINUTE_MS } from '../time/durations';

test("online, the visitor gets the server's code", async () => {
  const { service } = await startTerminal();

  expect(await service.checkInVisitor(CHECK_IN)).toEqual({
    status: 'checkedIn',
    code: FAKE_VISIT_CODE,
    isOffline: false,
  });
});

test("offline, the code has the terminal's suffix", async () => {
  const { service, setOnline } = await startTerminal();
  await setOnline(false);

  expect(await service.checkInVisitor(CHECK_IN)).toEqual({
    status: 'checkedIn',
    code: expect.stringMatching(/^HAR\d{4}-B$/),
    isOffline: true,
  });
});

test('an offline visit and its photo are sent after a restart', async () => {
  const { kiosk, service, restartApp, setOnline } = await startTerminal();
  await setOnline(false);
  await service.checkInVisitor({ ...CHECK_IN, photo: JPEG });

  await restartApp();
  await setOnline(true);

  expect(kiosk.photoKeys).toEqual([kiosk.visits[0].visitor.photoKey]);
});

test('after a timeout, the same visit is sent again with the code that the visitor saw', async () => {
  const { api, service } = await startTerminal();
  api.failRoute('POST /visits', new FakeApiError(504, 'unexpectedResponse'));
  const result = await service.checkInVisitor(CHECK_IN);

  const { visits } = addKioskRoutes(api);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(visits).toMatchObject([{ id: CHECK_IN.visitId }]);
  expect(result).toMatchObject({ code: visits[0].code });
});

test.each([true, false])('a double tap and a retry give one visit (online: %s)', async isOnline => {
  const { kiosk, service, setOnline } = await startTerminal();
  await setOnline(isOnline);

  const results = await Promise.all([CHECK_IN, CHECK_IN].map(service.checkInVisitor));
  results.push(await service.checkInVisitor(CHECK_IN));
  await setOnline(true);

  expect(new Set(results).size).toBe(1);
  expect(kiosk.visits).toHaveLength(1);
});

test('a refused check-in keeps no photo', async () => {
  const { api, kiosk, service } = await startTerminal();
  api.failRoute('POST /visits', new FakeApiError(409, 'hostRemoved'));

  const result = await service.checkInVisitor({ ...CHECK_IN, photo: JPEG });
  await flushSync();

  expect(result).toEqual({ status: 'refused', errorCode: 'hostRemoved' });
  expect([...kiosk.photoKeys, ...service.listUnsentItems()]).toEqual([]);
});

test('a refused check-in can be corrected and submitted again', async () => {
  const { api, service } = await startTerminal();
  api.failRoute('POST /visits', new FakeApiError(409, 'hostRemoved'));
  await service.checkInVisitor(CHECK_IN);
  addKioskRoutes(api);

  expect(await service.checkInVisitor(CHECK_IN)).toMatchObject({ status: 'checkedIn' });
});

test('offline with full storage, no code is shown', async () => {
  const { service, setOnline, fillStorage } = await startTerminal();
  await setOnline(false);
  fillStorage();

  expect(await service.checkInVisitor(CHECK_IN)).toEqual({ status: 'storageFull' });
});
