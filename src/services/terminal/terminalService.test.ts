import { FAKE_SITE } from '../../../dev/fakeApi/accountRoutes';
import { FakeApiError } from '../../../dev/fakeApi/fakeRouter';
import { addKioskRoutes, FAKE_KIOSK_EMPLOYEE } from '../../../dev/fakeApi/kioskRoutes';
import { createScriptedTemplates } from '../../../dev/standIns/camera/scriptedFaces';
import { TEST_SERVER_URL } from '../../../test/app/testDevice';
import { CHECK_IN, flushSync, JPEG, startTerminal } from '../../../test/terminal/terminalHarness';
import { MODEL_ID } from '../face/faceVector';
import { STORE_IDS } from './terminalStores';

type Terminal = Awaited<ReturnType<typeof startTerminal>>;

async function startWithUnsentItems() {
  const terminal = await startTerminal({
    templates: [
      {
        employeeId: FAKE_KIOSK_EMPLOYEE.id,
        modelId: MODEL_ID,
        templates: createScriptedTemplates(1),
      },
    ],
  });
  await terminal.setOnline(false);
  terminal.recordPunch({ snapshot: JPEG });
  await terminal.service.checkInVisitor(CHECK_IN);
  await flushSync();
  return terminal;
}

async function refuseToken({ api, setOnline }: Terminal, errorCode: string) {
  for (const route of ['POST /punches/batch', 'POST /visits', 'POST /photos']) {
    api.failRoute(route, new FakeApiError(401, errorCode));
  }
  await setOnline(true);
}

/** Returns the number of items that the server received. */
async function pairToSite({ api, service }: Terminal, site: typeof FAKE_SITE) {
  const { terminal, punches, visits, photoKeys } = addKioskRoutes(api);
  api.accounts.sites = [site];
  api.setReachable(true);
  service.pairTerminal({ serverUrl: TEST_SERVER_URL, terminalToken: 'new-token', terminal, site });
  await flushSync();
  return punches.length + visits.length + photoKeys.length;
}

function listSiteDataKeys({ device }: Terminal) {
  const storeIds = [STORE_IDS.pairing, STORE_IDS.kioskData, STORE_IDS.templates];
  return storeIds.flatMap(storeId => device.storage.openStore(storeId).getAllKeys());
}

test('revocation erases the token, templates, PIN hashes and visitor data', async () => {
  const terminal = await startWithUnsentItems();

  await refuseToken(terminal, 'terminalRevoked');

  expect(listSiteDataKeys(terminal)).toEqual([]);
  expect(terminal.service.listEmployees()).toEqual([]);
});

test('revocation is announced once', async () => {
  const terminal = await startWithUnsentItems();
  const handleRevocation = jest.fn();
  terminal.service.subscribeToRevocation(handleRevocation);

  await refuseToken(terminal, 'terminalRevoked');

  expect(handleRevocation).toHaveBeenCalledTimes(1);
});

test('any other 401 erases nothing', async () => {
  const terminal = await startWithUnsentItems();
  const keys = listSiteDataKeys(terminal);

  await refuseToken(terminal, 'invalidToken');

  expect(listSiteDataKeys(terminal)).toEqual(keys);
});

test('a revoked terminal sends its items once it is paired to the same site', async () => {
  const terminal = await startWithUnsentItems();
  await refuseToken(terminal, 'terminalRevoked');

  expect(await pairToSite(terminal, FAKE_SITE)).toBe(3);
});

test('items wait for their own site while the terminal is paired to another', async () => {
  const terminal = await startWithUnsentItems();

  expect(await pairToSite(terminal, { ...FAKE_SITE, id: 'site-2' })).toBe(0);
  expect(await pairToSite(terminal, FAKE_SITE)).toBe(3);
});

describe('when the token store reopens empty', () => {
  async function startWithLostToken() {
    const terminal = await startWithUnsentItems();
    terminal.device.storage.openStore(STORE_IDS.pairing).clearAll();
    await terminal.restartApp();
    return terminal;
  }

  test('the queue survives', async () => {
    expect(await pairToSite(await startWithLostToken(), FAKE_SITE)).toBe(3);
  });

  test('the cached site data is erased', async () => {
    expect(listSiteDataKeys(await startWithLostToken())).toEqual([]);
  });
});
