import { render, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { FAKE_TOKENS } from '../../dev/fakeApi/accountRoutes';
import { createFakeApi, type FakeApi } from '../../dev/fakeApi/createFakeApi';
import { SCREEN_SIZES, type ScreenSize } from '../../dev/preview/screenSizes';
import { App } from '../../src/App';
import type { UserRole } from '../../src/redux/api/generatedApi';
import { storeAppState } from './storedState';
import { createTestDevice, TEST_SERVER_URL, type TestDevice } from './testDevice';

export interface RenderOptions {
  api?: FakeApi;
  device?: TestDevice;
  size?: ScreenSize;
  /** Starts signed in. Without it the app starts from what the device has stored. */
  role?: UserRole;
}

export async function renderApp(options: RenderOptions = {}) {
  const { api = createFakeApi(), device = createTestDevice(), size = 'phone', role } = options;
  if (role) {
    const { user, sites } = api.accounts;
    user.role = role;
    storeAppState(device.storage, {
      serverUrl: TEST_SERVER_URL,
      tokens: FAKE_TOKENS,
      user,
      site: sites[0] ?? null,
    });
  }
  Dimensions.set({ window: { ...SCREEN_SIZES[size], scale: 2, fontScale: 1 } });

  const { unmount } = render(<App device={device} transport={api.transport} />);
  await waitFor(() => expect(device.display.hideSplash).toHaveBeenCalled());

  function restartApp() {
    unmount();
    device.display.hideSplash.mockClear();
    return renderApp({ api, device, size });
  }

  return { api, device, restartApp };
}
