import type { FakeApi } from '../../dev/fakeApi/createFakeApi';
import { addKioskRoutes, type KioskData } from '../../dev/fakeApi/kioskRoutes';
import { FAKE_TERMINAL_TOKEN } from '../../dev/fakeApi/terminalRoutes';
import type { SiteResponse } from '../../src/redux/api/generatedApi';
import { createTerminalService } from '../../src/services/terminal/terminalService';
import { TEST_SERVER_URL, type TestDevice } from '../app/testDevice';
import { waitForTerminalState } from './waitForTerminalState';

export interface TestSiteData extends Partial<KioskData> {
  /** Overrides the settings of the fake API's first site. */
  site?: Partial<SiteResponse>;
}

/** Leaves `device` paired and synced, as an earlier run of the app would have. */
export async function pairTestDevice(
  api: FakeApi,
  device: TestDevice,
  { site, ...data }: TestSiteData = {},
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
