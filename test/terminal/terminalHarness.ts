import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { FAKE_KIOSK_EMPLOYEE } from '../../dev/fakeApi/kioskRoutes';
import type { PunchRequest } from '../../src/services/punch/recordPunch';
import { RERUN_DELAY_MS } from '../../src/services/sync/syncLoop';
import { createTerminalService } from '../../src/services/terminal/terminalService';
import { STORE_IDS } from '../../src/services/terminal/terminalStores';
import type { CheckInRequest } from '../../src/services/visit/visitCheckIn';
import { createTestDevice } from '../app/testDevice';
import { type TestSiteData, pairTestDevice } from './pairTestDevice';

/** A Monday, 09:00 in the fake site's time zone. */
export const START_TIME = '2026-03-02T09:00:00.000Z';
export const JPEG = Uint8Array.of(0xff, 0xd8, 0xff);

export const CHECK_IN: CheckInRequest = {
  visitId: 'visit-1',
  name: 'Lena Fischer',
  company: null,
  phone: null,
  purpose: 'Interview',
  hostEmployeeId: FAKE_KIOSK_EMPLOYEE.id,
  agreementVersion: 1,
  photo: null,
  faceVector: null,
  invitationId: null,
};

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

/** Lets requests in progress, and the reruns that they cause, finish. */
export function flushSync() {
  return jest.advanceTimersByTimeAsync(RERUN_DELAY_MS + 1_000);
}

/** Moves every clock forward without running timers, as a sleeping device does. */
export function skipTime(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

/** A paired, synced and started terminal service under Jest's fake timers. */
export async function startTerminal(options: TestSiteData = {}) {
  // bcryptjs yields through setImmediate.
  jest.useFakeTimers({ now: new Date(START_TIME), doNotFake: ['setImmediate', 'nextTick'] });
  const api = createFakeApi();
  const accurateDevice = createTestDevice();
  const kiosk = await pairTestDevice(api, accurateDevice, options);
  const device = { ...accurateDevice, clock: { ...accurateDevice.clock } };

  async function startService() {
    const service = createTerminalService({ device, transport: api.transport });
    service.start();
    await jest.advanceTimersByTimeAsync(0);
    return service;
  }

  const terminal = {
    api,
    device,
    kiosk,
    service: await startService(),
    recordPunch: (request: Partial<PunchRequest> = {}) =>
      terminal.service.recordPunch({
        employeeId: FAKE_KIOSK_EMPLOYEE.id,
        method: 'pin',
        ...request,
      }),
    async restartApp() {
      terminal.service.stop();
      terminal.service = await startService();
    },
    async setOnline(isOnline: boolean) {
      api.setReachable(isOnline);
      device.connectivity.setConnected(isOnline);
      await jest.advanceTimersByTimeAsync(isOnline ? 1_000 : 0);
    },
    setDeviceTime(instant: string) {
      const offsetMs = Date.parse(instant) - Date.now();
      device.clock.getEpochMs = () => Date.now() + offsetMs;
    },
    fillStorage() {
      jest.spyOn(console, 'warn').mockImplementation();
      for (const storeId of Object.values(STORE_IDS)) {
        // MMKV appends a record for a removal too.
        for (const methodName of ['set', 'remove'] as const) {
          jest.spyOn(device.storage.openStore(storeId), methodName).mockImplementation(() => {
            throw new Error('No space left on device');
          });
        }
      }
    },
  };
  return terminal;
}
