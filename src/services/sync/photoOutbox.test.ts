import { FakeApiError } from '../../../dev/fakeApi/fakeRouter';
import { addKioskRoutes } from '../../../dev/fakeApi/kioskRoutes';
import { flushSync, JPEG, skipTime, startTerminal } from '../../../test/terminal/terminalHarness';
import { HOUR_MS } from '../time/durations';

test("a snapshot taken offline is uploaded under its punch's key after a restart", async () => {
  const { kiosk, recordPunch, restartApp, setOnline } = await startTerminal();
  await setOnline(false);
  recordPunch({ snapshot: JPEG });

  await restartApp();
  await setOnline(true);

  expect(kiosk.photoKeys).toEqual([kiosk.punches[0].photoKey]);
});

test('an uploaded photo is deleted from the tablet', async () => {
  const { device, recordPunch } = await startTerminal();

  recordPunch({ snapshot: JPEG });
  await flushSync();

  expect(await device.files.listFileNames()).toEqual([]);
});

test('an upload that never ends holds back no punch', async () => {
  const { api, kiosk, recordPunch } = await startTerminal();
  api.setRoute('POST /photos', () => new Promise(() => {}));

  recordPunch({ snapshot: JPEG });
  await flushSync();
  skipTime(HOUR_MS);
  recordPunch({ snapshot: JPEG });
  await flushSync();

  expect(kiosk.punches).toHaveLength(2);
});

test('a server that cannot store photos is reported until it recovers', async () => {
  const { api, service, recordPunch } = await startTerminal();
  api.failRoute('POST /photos', new FakeApiError(503, 'serviceUnavailable'));
  recordPunch({ snapshot: JPEG });
  await flushSync();
  expect(service.getState()).toMatchObject({ syncError: { status: 503 }, isOffline: false });

  addKioskRoutes(api);
  service.syncNow();
  await flushSync();

  expect(service.getState()).toMatchObject({ syncError: null, pendingCount: 0 });
});

test('a photo that cannot be written is listed as failed, and its punch is sent', async () => {
  const { device, service, recordPunch } = await startTerminal();
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(device.files, 'writeFile').mockRejectedValue(new Error('No space left on device'));

  recordPunch({ snapshot: JPEG });
  await flushSync();

  expect(service.listUnsentItems()).toMatchObject([
    { type: 'photo', failureCode: 'photoNotSaved' },
  ]);
});

test('discarding a refused photo deletes its file', async () => {
  const { api, device, service, recordPunch } = await startTerminal();
  api.failRoute('POST /photos', new FakeApiError(422, 'invalidImage'));
  recordPunch({ snapshot: JPEG });
  await flushSync();
  expect(await device.files.listFileNames()).toHaveLength(1);

  service.discardFailedItem(service.listUnsentItems()[0].id);
  await flushSync();

  expect(await device.files.listFileNames()).toEqual([]);
});
