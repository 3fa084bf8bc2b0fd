import { expect, test } from '@playwright/test';

import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import type { Device } from '../../src/device/Device';
import { generatedApi } from '../../src/redux/api/generatedApi';
import { startLiveUpdates } from '../../src/redux/api/liveUpdates';
import { createRuntime } from '../../src/redux/createRuntime';
import { startSession } from '../../src/redux/sessionThunks';
import { serverUrlChanged } from '../../src/redux/slices/sessionSlice';
import { networkTransport } from '../../src/services/api/transport';
import { runWithApiServer } from '../queue/apiServer';

const TOKEN_LIFETIME_SECONDS = 10;

test.beforeEach(() => {
  process.env.ACCESS_TOKEN_LIFETIME_SECONDS = String(TOKEN_LIFETIME_SECONDS);
});

test.afterEach(() => {
  delete process.env.ACCESS_TOKEN_LIFETIME_SECONDS;
});

test('the app refreshes, reconnects and refetches when its token expired during a server restart', () =>
  runWithApiServer(0, async ({ url, organisation, restartProcess, selectRows }) => {
    const clock = { getEpochMs: Date.now, getMonotonicMs: Date.now };
    const device = { storage: createMemoryStorage(), clock } as Device;
    const { services, store } = createRuntime(device, networkTransport);
    const session = await organisation.logIn(organisation.admin.email);
    store.dispatch(serverUrlChanged(url));
    await store.dispatch(startSession(session));
    await store.dispatch(generatedApi.endpoints.listSites.initiate());
    const stopLiveUpdates = store.dispatch(startLiveUpdates());
    const getSiteName = () => store.getState().session.site?.name;
    await services.staffClient.request({
      method: 'PATCH',
      url: `/sites/${organisation.site.id}`,
      data: { name: 'Before restart' },
    });
    await expect.poll(getSiteName).toBe('Before restart');

    await restartProcess(async () => {
      await selectRows("UPDATE sites SET name = 'During restart'");
      await new Promise(resolve => setTimeout(resolve, TOKEN_LIFETIME_SECONDS * 1000));
    });

    await expect.poll(getSiteName).toBe('During restart');
    expect(store.getState().session.tokens?.refreshToken).not.toBe(session.refreshToken);
    stopLiveUpdates();
  }));
