import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { pairTestDevice, type TestSiteData } from '../terminal/pairTestDevice';
import { renderApp, type RenderOptions } from './renderApp';
import { storeAppState } from './storedState';
import { createTestDevice, TEST_SERVER_URL } from './testDevice';

export type KioskOptions = Omit<RenderOptions, 'role'> & TestSiteData;

/** Starts the app in kiosk mode. `kiosk` holds the fake server's rows. */
export async function renderKiosk(options: KioskOptions = {}) {
  const { api = createFakeApi(), device = createTestDevice(), size, ...siteData } = options;
  const kiosk = await pairTestDevice(api, device, siteData);
  storeAppState(device.storage, { serverUrl: TEST_SERVER_URL, isKioskActive: true });

  /** Call inside `act`. */
  function setOnline(isOnline: boolean) {
    api.setReachable(isOnline);
    device.connectivity.setConnected(isOnline);
  }

  return { ...(await renderApp({ api, device, size })), kiosk, setOnline };
}
