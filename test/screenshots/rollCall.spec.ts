import {
  createFakeMark,
  createFakePerson,
  createFakePresence,
  createFakeRollCall,
} from '../../dev/fakeApi/rollCallRoutes';
import { HOUR_MS } from '../../src/services/time/durations';
import { test } from '../browser/deskFixtures';
import { setOnline } from '../browser/deviceControls';
import { pressButton } from '../browser/interactions';
import { waitForSyncedKiosk } from '../browser/kioskInteractions';
import {
  clockInEmployees,
  openKioskRollCall,
  openRollCall,
  togglePeople,
} from '../browser/rollCallInteractions';
import { ALL_SIZES, createAreaCapture } from '../browser/screenshots';

const PRESENCE_URL = '**/api/sites/*/presence';
const REPORTS_URL = /\/api\/roll-calls\?/;
const EMPLOYEES = [
  ['Gustavo Lima', 'Sales'],
  ['Ben Larsen', 'Engineering'],
  ['Chen Wei', 'Finance'],
  ['Divya Rao', 'Support'],
  ['Alexandria Wolfeschlegelsteinhausen-Montgomery de la Fuentes', 'Customer Operations'],
];

const captureWhenShown = createAreaCapture('rollCall');

test('a roll call from start to report', async ({ organisation, lobby, openStaffApp }) => {
  test.slow();
  const [gustavo, ...employees] = await Promise.all(
    EMPLOYEES.map(([name, department]) => organisation.createEmployee({ name, department })),
  );
  await clockInEmployees(lobby.terminalApi, [lobby.host, ...employees]);
  await clockInEmployees(lobby.terminalApi, [gustavo], new Date(Date.now() - 23.8 * HOUR_MS));
  await lobby.checkInVisitor({ name: 'Omar Haddad' });
  const visit = await lobby.checkInVisitor({
    name: 'Lena Fischer',
    company: 'Brightside',
    phone: '+44 7700 900123',
  });
  await organisation.api.post(`/visits/${visit.id}/verify`, {
    idType: 'passport',
    idLast4: '7K2Q',
  });
  const page = await openStaffApp({ size: 'phone' });

  await openRollCall(page);
  await captureWhenShown(page, '8 people to account for', 'start');
  await pressButton(page, 'Start roll call');
  await togglePeople(page, 'Amara Okafor', 'Omar Haddad');
  await captureWhenShown(page, 'List updated', 'running', ALL_SIZES);
  await page.getByRole('searchbox').fill('Zoe');
  await captureWhenShown(page, 'Nobody matches', 'no-match');
  await pressButton(page, 'Back');
  await captureWhenShown(page, 'Roll call in progress', 'alert');

  await setOnline(page, false);
  await pressButton(page, /Roll call in progress/);
  await captureWhenShown(page, 'Working offline', 'offline');
  await setOnline(page, true);
  await pressButton(page, 'End roll call');
  await captureWhenShown(page, 'End the roll call?', 'end');
  await pressButton(page, 'End and keep report');
  await captureWhenShown(page, 'This roll call has ended', 'ended');

  await pressButton(page, 'Done');
  await openRollCall(page);
  await pressButton(page, 'Reports');
  await captureWhenShown(page, '6 missing', 'reports');
  await pressButton(page, /6 missing/);
  await captureWhenShown(page, 'Not accounted for', 'report', ['phone']);
});

test('empty, failed and loading states', async ({ openStaffApp }) => {
  test.slow();
  const page = await openStaffApp();
  await openRollCall(page);
  await captureWhenShown(page, 'Nobody is on the list', 'empty');
  await page.route(REPORTS_URL, route => route.abort());
  await pressButton(page, 'Reports');
  await captureWhenShown(page, 'Try again', 'reports-error');
  await page.unroute(REPORTS_URL);
  await pressButton(page, 'Try again');
  await captureWhenShown(page, 'No roll calls yet', 'reports-empty');

  await page.route(PRESENCE_URL, () => undefined);
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => key.includes('roll-call'))
      .forEach(key => localStorage.removeItem(key)),
  );
  await page.reload();
  await openRollCall(page);
  await captureWhenShown(page, 'Reports', 'loading');
  await captureWhenShown(page, 'This device has no list yet', 'no-list');
});

test('2,000 people in a forgotten roll call', async ({ organisation, openStaffApp }) => {
  const page = await openStaffApp();
  const people = Array.from({ length: 2_000 }, (_, index) =>
    createFakePerson(`Packer ${1_000 + index}`),
  );
  const startedAt = new Date(Date.now() - 2 * HOUR_MS).toISOString();
  const rollCall = createFakeRollCall({ startedAt, people, marks: people.map(createFakeMark) });
  const rows = { people, rollCall, laggingTerminalLabels: ['Warehouse door'] };
  await page.route(PRESENCE_URL, route =>
    route.fulfill({ json: createFakePresence(organisation.site.id, { ...rows, revision: 1 }) }),
  );

  await openRollCall(page);

  await captureWhenShown(page, 'All marked safe', 'all-safe');
});

test('the terminal with full storage', async ({ lobby, openKiosk }) => {
  await lobby.checkInVisitor({ name: 'Lena Fischer', phone: '+44 7700 900123' });
  const page = await openKiosk();
  await waitForSyncedKiosk(page);
  await openKioskRollCall(page);
  await setOnline(page, false);
  await page.evaluate(() => window.preview.setStorageFull(true));

  await pressButton(page, 'Start roll call');

  await captureWhenShown(page, 'storage is full', 'kiosk-storage-full');
});
