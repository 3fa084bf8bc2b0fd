import { createFakeApi, type FakeApi } from '../../dev/fakeApi/createFakeApi';
import { addKioskRoutes, type KioskData } from '../../dev/fakeApi/kioskRoutes';
import { FAKE_TERMINAL_TOKEN } from '../../dev/fakeApi/terminalRoutes';
import type { SiteResponse } from '../../src/redux/api/generatedApi';
import { createTerminalService } from '../../src/services/terminal/terminalService';
import { waitForTerminalState } from '../terminal/waitForTerminalState';
import { renderApp, type RenderOptions } from './renderApp';
import { storeAppState } from './storedState';
import { createTestDevice, TEST_SERVER_URL, type TestDevice } from './testDevice';

export interface KioskOptions extends Partial<KioskData> {
  /** Overrides the settings of the fake API's first site. */
  site?: Partial<SiteResponse>;
}

/** Leaves `device` paired and synced, as an earlier run of the app would have. */
export async function pairTestDevice(
  api: FakeApi,
  device: TestDevice,
  { site, ...data }: KioskOptions = {},
) {
  const kiosk = addKioskRoutes(api, data, () => device.clock.getEpochMs());
  const service = createTerminalService({ device, transport: api.transport });
  service.start();
  service.pairTerminal({
    serverUrl: TEST_SERVER_URL,
    terminalToken: FAKE_TERMINAL_TOKEN,
    terminal: kiosk.terminal,
    site: Object.assign(api.accounts.sites[0], site),
  });
  await waitForTerminalState(service, state => state.firstSyncProgress === null);
  service.stop();
  return kiosk;
}

/** Starts the app in kiosk mode. `kiosk` holds the fake server's rows. */
export async function renderKiosk(options: Omit<RenderOptions, 'role'> & KioskOptions = {}) {
  const { api = createFakeApi(), device = createTestDevice(), size, ...kioskOptions } = options;
  const kiosk = await pairTestDevice(api, device, kioskOptions);
  storeAppState(device.storage, { serverUrl: TEST_SERVER_URL, isKioskActive: true });

  /** Call inside `act`. */
  function setOnline(isOnline: boolean) {
    api.setReachable(isOnline);
    device.connectivity.setConnected(isOnline);
  }

  return { ...(await renderApp({ api, device, size })), kiosk, setOnline };
}
