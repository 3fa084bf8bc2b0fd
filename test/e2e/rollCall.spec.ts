import { expect, type Page } from '@playwright/test';

import { test as deskTest } from '../browser/deskFixtures';
import { setOnline } from '../browser/deviceControls';
import { pressButton } from '../browser/interactions';
import { waitForSyncedKiosk } from '../browser/kioskInteractions';
import {
  clockInEmployees,
  endRollCall,
  expectSafeNames,
  openKioskRollCall,
  openRollCall,
  togglePeople,
} from '../browser/rollCallInteractions';
import { clockByPin } from '../browser/terminalInteractions';

const test = deskTest.extend<{ phones: Page[] }>({
  async phones({ organisation, lobby, openStaffApp }, provide) {
    const ben = await organisation.createEmployee({ name: 'Ben Larsen' });
    await clockInEmployees(lobby.terminalApi, [lobby.host, ben]);
    await lobby.checkInVisitor({ name: 'Lena Fischer' });
    const { email } = await organisation.createReceptionist('Rosa Diaz');
    const pages = [
      await openStaffApp({ size: 'phone' }),
      await openStaffApp({ size: 'phone', email }),
    ];
    for (const page of pages) {
      await openRollCall(page);
      await page.getByText('3 people to account for').waitFor();
    }
    await provide(pages);
  },
});

test('a phone that goes offline and returns ends with the same marks', async ({ phones }) => {
  const [admin, receptionist] = phones;
  await pressButton(admin, 'Start roll call');
  await togglePeople(admin, 'Ben Larsen');
  await expectSafeNames(receptionist, ['Ben Larsen']);

  await setOnline(receptionist, false);
  await togglePeople(receptionist, 'Lena Fischer', 'Ben Larsen');
  await togglePeople(admin, 'Amara Okafor');
  await receptionist.reload();
  await pressButton(receptionist, /Roll call in progress/);
  await expectSafeNames(receptionist, ['Lena Fischer']);
  await setOnline(receptionist, true);

  await expectSafeNames(admin, ['Lena Fischer', 'Amara Okafor']);
  await expectSafeNames(receptionist, ['Lena Fischer', 'Amara Okafor']);
});

test('two roll calls started offline become one report', async ({ phones }) => {
  const [admin, receptionist] = phones;
  for (const page of phones) {
    await setOnline(page, false);
    await pressButton(page, 'Start roll call');
  }
  await togglePeople(admin, 'Amara Okafor');
  await togglePeople(receptionist, 'Lena Fischer');

  await Promise.all(phones.map(page => setOnline(page, true)));
  await expectSafeNames(admin, ['Lena Fischer', 'Amara Okafor']);
  await expectSafeNames(receptionist, ['Lena Fischer', 'Amara Okafor']);
  await endRollCall(receptionist);
  await pressButton(admin, 'Done');
  await openRollCall(admin);
  await pressButton(admin, 'Reports');
  await pressButton(admin, /Started by/);

  await expect(admin.getByText(/^Marked safe \d\d:\d\d by Rosa Diaz$/)).toBeVisible();
  await expect(admin.getByRole('heading', { name: 'Not accounted for 1' })).toBeVisible();
});

test('a restarted offline terminal lists its unsent punches too', async ({
  organisation,
  lobby,
  openKiosk,
}) => {
  const ben = await organisation.createEmployee({ name: 'Ben Larsen' });
  await lobby.checkInVisitor({ name: 'Lena Fischer', phone: '07700 900123' });
  const page = await openKiosk();
  await waitForSyncedKiosk(page);
  await setOnline(page, false);
  await clockByPin(page, ben);

  await page.reload();
  await openKioskRollCall(page);
  await pressButton(page, 'Start roll call');
  await togglePeople(page, 'Ben Larsen');
  await expect(page.getByText('07700 900123')).toBeVisible();
  await setOnline(page, true);

  const params = { siteId: organisation.site.id };
  await expect
    .poll(async () => (await organisation.api.get('/roll-calls', { params })).data.items)
    .toMatchObject([{ startedByName: 'Lobby tablet', personCount: 2, safeCount: 1 }]);
});
