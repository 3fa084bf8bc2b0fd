import { runQuery } from '../../dev/stack/database';
import { setOnline } from '../browser/deviceControls';
import { test } from '../browser/fixtures';
import { openTab, pressButton, signIn, waitForHeading } from '../browser/interactions';
import { waitForSyncedKiosk } from '../browser/kioskInteractions';
import { ALL_SIZES, captureState } from '../browser/screenshots';
import { clockByPin, openTerminalMenu, submitPairing } from '../browser/terminalInteractions';

const LONG_LABEL = 'North warehouse goods entrance, beside the security barriers';
const LONG_NAME = 'Maria de los Ángeles Featherstonehaugh-Cholmondeley y Aragón';

test('pairing', async ({ organisation, openStaffApp }) => {
  const page = await openStaffApp();
  await pressButton(page, 'Kiosk');
  await waitForHeading(page, 'Set up the kiosk');
  await captureState(page, 'terminal/pairing');

  await pressButton(page, 'Pair this tablet');
  await captureState(page, 'terminal/pairing-errors');

  await page.route('**/templates*', route => route.abort());
  await submitPairing(page);
  await page.getByText(/download was interrupted/).waitFor();
  await captureState(page, 'terminal/first-sync-interrupted');

  await page.unrouteAll();
  await waitForSyncedKiosk(page);
  await openTerminalMenu(page);
  await pressButton(page, /^Sign in/);
  await signIn(page, organisation.admin.email);
  await pressButton(page, 'Kiosk');
  await waitForHeading(page, 'Main entrance is ready');
  await captureState(page, 'terminal/start-kiosk');
});

test('terminal menu', async ({ organisation, openKiosk }) => {
  const leaver = await organisation.createEmployee({ name: LONG_NAME });
  const employee = await organisation.createEmployee({ name: 'Chen Wei' });
  const page = await openKiosk();
  await waitForSyncedKiosk(page);
  await openTerminalMenu(page);
  await captureState(page, 'terminal/menu', ALL_SIZES);

  await pressButton(page, 'Back to kiosk');
  await setOnline(page, false);
  await organisation.api.delete(`/employees/${leaver.id}`);
  await clockByPin(page, employee);
  await clockByPin(page, leaver);
  await openTerminalMenu(page);
  await captureState(page, 'terminal/menu-offline');

  await pressButton(page, 'Back to kiosk');
  await page.route('**/api/photos', route => route.fulfill({ status: 413 }), { times: 1 });
  await setOnline(page, true);
  await openTerminalMenu(page);
  await waitForHeading(page, 'Needs attention');
  await captureState(page, 'terminal/menu-failed');

  await page.getByRole('button', { name: 'Discard' }).first().click();
  await captureState(page, 'terminal/discard');
});

test('terminal list', async ({ organisation, openStaffApp }) => {
  for (const [label, pendingCount, failedCount] of [
    ['Main entrance', 0, 0],
    [LONG_LABEL, 0, 2],
    ['Side door', 14, 0],
  ] as const) {
    const { api } = await organisation.pairTerminal(label);
    await api.post('/terminals/status', {
      appVersion: '1.0.0',
      pendingCount,
      failedCount,
      hasUnsentRecords: failedCount > 0,
    });
  }
  await runQuery(
    process.env.TEST_DATABASE_URL!,
    `UPDATE terminals SET last_seen_at = now() - interval '5 hours'
     WHERE site_id = $1 AND label = 'Side door'`,
    [organisation.site.id],
  );
  const page = await openStaffApp();
  await openTab(page, 'Attendance');
  await page.getByText(/terminals are behind/).waitFor();
  await captureState(page, 'terminal/lag-banner');

  await pressButton(page, 'Details');
  await page.getByText('Offline', { exact: true }).waitFor();
  await captureState(page, 'terminal/list');

  for (const [buttonName, stateName] of [
    ['Rename', 'rename'],
    ['Change PIN', 'change-pin'],
    ['Revoke', 'revoke'],
  ]) {
    await page.getByRole('button', { name: buttonName }).nth(1).click();
    await captureState(page, `terminal/${stateName}`);
    await pressButton(page, 'Close');
  }

  const { data } = await organisation.api.get('/terminals', {
    params: { siteId: organisation.site.id },
  });
  for (const { id } of data.items) {
    await organisation.api.delete(`/terminals/${id}`);
  }
  await waitForHeading(page, 'No terminals yet');
  await captureState(page, 'terminal/list-empty');
});
