import { expect, type Page } from '@playwright/test';

import { runQuery } from '../../dev/stack/database';
import { STORE_IDS } from '../../src/services/terminal/terminalStores';
import { HOUR_MS, MINUTE_MS } from '../../src/services/time/durations';
import { setOnline, showPortrait } from '../browser/deviceControls';
import { test } from '../browser/fixtures';
import { pressButton, signIn, waitForHeading } from '../browser/interactions';
import { waitForSyncedKiosk } from '../browser/kioskInteractions';
import type { Organisation } from '../browser/organisation';
import { clockByPin, openTerminalMenu, submitPairing } from '../browser/terminalInteractions';

const OFFLINE_BANNER = 'Offline – punches saved on this tablet';

async function listPunchRows({ site }: Organisation) {
  const { rows } = await runQuery(
    process.env.TEST_DATABASE_URL!,
    `SELECT kind, method, at, has_clock_skew, photos.id IS NOT NULL AS has_photo
     FROM punches LEFT JOIN photos ON photos.id = photo_key
     WHERE punches.site_id = $1 ORDER BY at`,
    [site.id],
  );
  return rows;
}

function expectPunchRows(organisation: Organisation, expectedRows: Record<string, unknown>[]) {
  return expect
    .poll(() => listPunchRows(organisation), { timeout: 60_000 })
    .toMatchObject(expectedRows);
}

function listSiteDataKeys(page: Page) {
  return page.evaluate(
    storeIds => Object.keys(localStorage).filter(key => storeIds.some(id => key.includes(id))),
    [STORE_IDS.kioskData, STORE_IDS.templates, STORE_IDS.pairing],
  );
}

async function disconnectKiosk(page: Page) {
  await waitForSyncedKiosk(page);
  await setOnline(page, false);
  return page;
}

async function restartWithClockOffset(page: Page, offsetMs: number) {
  // Set on exit, because a running app would compensate for the change.
  await page.evaluate(
    value => addEventListener('pagehide', () => window.preview.setClockOffset(value)),
    offsetMs,
  );
  await page.reload();
}

let employee: { number: string; name: string };

test.beforeEach(async ({ organisation }) => {
  // With overnight shifts, a test that spans the site's midnight gives the same result.
  employee = await organisation.createEmployee({ name: 'Chen Wei', hasOvernightShifts: true });
});

test('an offline PIN punch is pending, and is synced within a minute of reconnecting', async ({
  organisation,
  openKiosk,
}) => {
  const page = await disconnectKiosk(await openKiosk());

  await clockByPin(page, employee);
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(page.getByText(/waiting to send$/)).toBeVisible();
  expect(await listPunchRows(organisation)).toEqual([]);
  await setOnline(page, true);

  await expectPunchRows(organisation, [{ kind: 'in', method: 'pin', has_photo: true }]);
  await expect(page.getByText(OFFLINE_BANNER)).toBeHidden();
});

test('a cold start without a network clocks by face, and the punch survives a restart', async ({
  organisation,
  openKiosk,
}) => {
  await organisation.createEmployee({ name: 'Grace Hopper', portrait: 'graceHopper' });
  const page = await disconnectKiosk(await openKiosk());
  await page.reload();

  await pressButton(page, 'Employee clock');
  await showPortrait(page, 'graceHopper');
  await waitForHeading(page, 'Grace Hopper');
  await page.reload();
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await setOnline(page, true);

  await expectPunchRows(organisation, [{ kind: 'in', method: 'face' }]);
});

test('the banner shows when the network is up but the server does not answer', async ({
  openKiosk,
}) => {
  const page = await openKiosk();
  await waitForSyncedKiosk(page);
  await page.route('**/api/**', () => {});

  await clockByPin(page, employee);

  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
});

test('an employee clocks in on one terminal and out on another', async ({
  organisation,
  openKiosk,
}) => {
  const entrance = await openKiosk();
  const sideDoor = await openKiosk({ label: 'Side door' });
  await clockByPin(entrance, employee);
  await sideDoor.waitForFunction(
    () => Object.values(localStorage).some(value => value.includes('"kind":"in"')),
    null,
    { polling: 100, timeout: 10_000 },
  );
  // Offline, nothing corrects the clock, so the second punch is past the 60 s guard.
  await restartWithClockOffset(await disconnectKiosk(sideDoor), 2 * MINUTE_MS);

  await clockByPin(sideDoor, employee);
  await setOnline(sideDoor, true);

  await expectPunchRows(organisation, [{ kind: 'in' }, { kind: 'out' }]);
});

test('a tablet whose clock is 15 minutes slow stores the corrected time', async ({
  organisation,
  openKiosk,
}) => {
  const page = await openKiosk();
  await waitForSyncedKiosk(page);
  const statusReport = page.waitForResponse('**/terminals/status');
  await restartWithClockOffset(page, -HOUR_MS / 4);
  await statusReport;

  await clockByPin(page, employee);

  const [{ at }] = await listPunchRows(organisation);
  expect(Math.abs(Date.now() - at.getTime())).toBeLessThan(60_000);
});

test('a punch made after the date was reset to 2000 is kept and flagged', async ({
  organisation,
  openKiosk,
}) => {
  const page = await disconnectKiosk(await openKiosk());
  await restartWithClockOffset(page, Date.UTC(2000, 0, 1) - Date.now());

  await clockByPin(page, employee);
  await setOnline(page, true);

  await expectPunchRows(organisation, [{ kind: 'in', has_clock_skew: true }]);
});

test('a deleted employee leaves an online terminal within seconds', async ({
  organisation,
  openKiosk,
}) => {
  const { id } = await organisation.createEmployee({
    name: 'Grace Hopper',
    portrait: 'graceHopper',
  });
  const page = await openKiosk();
  await waitForSyncedKiosk(page);
  const listEmployeeKeys = async () =>
    (await listSiteDataKeys(page)).filter(key => key.includes(id));
  expect(await listEmployeeKeys()).toHaveLength(2);

  await organisation.api.delete(`/employees/${id}`);

  await expect.poll(listEmployeeKeys, { timeout: 10_000 }).toEqual([]);
});

test("a deleted employee's later offline punch is listed as failed", async ({
  organisation,
  openKiosk,
}) => {
  const leaver = await organisation.createEmployee({ name: 'Ben Larsen' });
  const page = await disconnectKiosk(await openKiosk());
  await organisation.api.delete(`/employees/${leaver.id}`);
  await clockByPin(page, leaver);

  await setOnline(page, true);
  await openTerminalMenu(page);

  await expect(
    page.getByText('This employee was deleted before the punch was made.'),
  ).toBeVisible();
});

test.describe('revocation', () => {
  async function revokeTerminal({ api, site }: Organisation) {
    const { data } = await api.get('/terminals', { params: { siteId: site.id } });
    await api.delete(`/terminals/${data.items[0].id}`);
  }

  test('an online terminal erases its data and opens sign-in', async ({
    organisation,
    openKiosk,
  }) => {
    const page = await openKiosk();
    await waitForSyncedKiosk(page);

    await revokeTerminal(organisation);

    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible({ timeout: 15_000 });
    expect(await listSiteDataKeys(page)).toEqual([]);
  });

  test('an unsent punch arrives once the tablet is paired again', async ({
    organisation,
    openKiosk,
  }) => {
    const page = await disconnectKiosk(await openKiosk());
    await clockByPin(page, employee);
    await revokeTerminal(organisation);
    await setOnline(page, true);

    await signIn(page, organisation.admin.email);
    await pressButton(page, 'Kiosk');
    expect(await listPunchRows(organisation)).toEqual([]);
    await submitPairing(page);

    await expectPunchRows(organisation, [{ kind: 'in', has_photo: true }]);
  });
});
