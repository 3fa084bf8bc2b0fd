import { createFakeVisit } from '../../dev/fakeApi/deskRoutes';
import { MINUTE_MS } from '../../src/services/time/durations';
import { enterPassport } from '../browser/deskInteractions';
import { test } from '../browser/fixtures';
import { chooseOption, openTab, pressButton } from '../browser/interactions';
import { createLobby } from '../browser/lobby';
import type { Organisation } from '../browser/organisation';
import { ALL_SIZES, captureState, createAreaCapture, LONG_NAME } from '../browser/screenshots';

const DAY_MINUTES = 24 * 60;
const VISIT_LIST_URL = /\/api\/visits\?/;

function getInstant(offsetMinutes: number) {
  return new Date(Date.now() + offsetMinutes * MINUTE_MS).toISOString();
}

async function seedDesk(organisation: Organisation) {
  const { api } = organisation;
  const lobby = await createLobby(organisation);
  const passport = { idType: 'passport', idLast4: '7K2Q' };
  const checkIn = (name: string, company: string | null, minutesAgo: number) =>
    lobby.checkInVisitor({ name, company }, { checkInAt: getInstant(-minutesAgo) });

  const photoKey = await lobby.uploadPortrait('eileenCollins');
  await lobby.checkInVisitor(
    { name: 'Eileen Collins', company: 'Brightside Ltd', photoKey },
    { checkInAt: getInstant(-4) },
  );
  await lobby.checkInVisitor({ name: 'Omar Haddad' }, { purpose: 'Delivery' });
  for (const [index, name] of ['Grace Lin', 'Tomas Berg', LONG_NAME].entries()) {
    const visit = await checkIn(name, `${name} Consulting`, 50 - index * 13);
    await api.post(`/visits/${visit.id}/verify`, passport);
  }
  const invitation = await lobby.inviteVisitor('Ivan Petrov');
  const departed = await lobby.checkInVisitor(
    { name: 'Ivan Petrov', company: 'Kestrel Audit', phone: '+44 7700 900123' },
    { invitationId: invitation.id },
  );
  await api.post(`/visits/${departed.id}/verify`, passport);
  await api.post(`/visits/${departed.id}/checkout`, {});
  const rejected = await checkIn('Carl Weiss', null, 70);
  await api.post(`/visits/${rejected.id}/reject`, { reason: 'Not expected' });
  await checkIn('Ivan Petrov', 'Kestrel Audit', DAY_MINUTES);
  await lobby.inviteVisitor('Nia Mensah', { company: 'Fjord Studio', email: 'nia@example.com' });
  await lobby.inviteVisitor('Sam Reid', { scheduledAt: getInstant(2 * DAY_MINUTES) });
  return lobby;
}

const captureWhenShown = createAreaCapture('desk');

test('desk states', async ({ organisation, openStaffApp }) => {
  const page = await openStaffApp({ email: (await organisation.createReceptionist()).email });
  await captureWhenShown(page, 'No visitors yet today', 'empty');
  await pressButton(page, 'Visitor log');
  await captureWhenShown(page, 'No visits yet', 'log-empty');

  const lobby = await createLobby(organisation);
  await lobby.inviteVisitor('Nia Mensah');
  await page.reload();
  await captureWhenShown(page, 'All caught up', 'nobody-waiting');

  await page.route(VISIT_LIST_URL, route => route.abort());
  await lobby.checkInVisitor({ name: 'Omar Haddad' });
  await captureWhenShown(page, 'Showing what was last loaded', 'offline');
  await page.reload();
  await captureWhenShown(page, 'Try again', 'error');

  await page.route(VISIT_LIST_URL, () => undefined);
  await page.reload();
  await captureWhenShown(page, 'Roll call', 'loading');
});

test('1,000 visitors and a terminal that is behind', async ({ openStaffApp }) => {
  const page = await openStaffApp();
  const visits = Array.from({ length: 1_000 }, (_, index) =>
    createFakeVisit(`Delegate ${1_000 - index}`, { status: 'onSite' }),
  );
  const terminal = {
    id: 'lobby',
    label: 'Lobby tablet',
    isOnline: false,
    lastSeenAt: getInstant(-40),
  };
  await page.route(VISIT_LIST_URL, route =>
    route.fulfill({ json: { items: visits, nextCursor: null } }),
  );
  await page.route(/terminals\/lagging/, route => route.fulfill({ json: { items: [terminal] } }));
  await openTab(page, 'Visitors');
  await captureWhenShown(page, 'On site now', 'crowded');
});

test('lists', async ({ organisation, openStaffApp }) => {
  await seedDesk(organisation);
  const page = await openStaffApp();
  await openTab(page, 'Visitors');
  await captureWhenShown(page, 'Agreement accepted', 'today', ALL_SIZES);
  await pressButton(page, 'Check out Grace Lin');
  await captureWhenShown(page, 'Confirm checkout', 'checkout');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Visitor log');
  await pressButton(page, /Ivan Petrov.*Checked out/);
  await captureState(page, 'desk/log', ALL_SIZES);
  await chooseOption(page, 'Dates');
  await pressButton(page, 'Export');
  await captureWhenShown(page, 'Export visitor log', 'log-export');
  await pressButton(page, 'Close');
  await page.getByLabel('Search name, company or host').fill('zebra');
  await captureWhenShown(page, 'No visitors found', 'log-no-match');
});

// A detail is a screen on a phone and a pane on a tablet, so each size is reached separately.
for (const size of ['phone', 'tablet'] as const) {
  test(`details on a ${size}`, async ({ organisation, openStaffApp }) => {
    await seedDesk(organisation);
    const page = await openStaffApp({ size });
    const captureDetail = (text: string, name: string) =>
      captureWhenShown(page, text, `${name}-${size}`, [size]);
    async function openOtherEntry(name: RegExp) {
      if (size === 'phone') {
        await pressButton(page, 'Back');
      }
      await page.getByRole('button', { name }).first().click();
    }

    await openTab(page, 'Visitors');
    await pressButton(page, /Eileen Collins/);
    await pressButton(page, 'Verify');
    await captureDetail('Choose the type of ID', 'verify-errors');
    await enterPassport(page);
    await captureDetail('never stored', 'verify');
    await pressButton(page, 'Enlarge photo');
    await captureDetail('Eileen Collins', 'photo');
    await pressButton(page, 'Close');
    await pressButton(page, 'Reject');
    await captureDetail('Reject visitor', 'reject');
    await pressButton(page, 'Close');

    const params = { siteId: organisation.site.id, search: 'Eileen' };
    const [visit] = (await organisation.api.get('/visits', { params })).data.items;
    await organisation.api.post(`/visits/${visit.id}/reject`, { reason: 'Host is away' });
    await captureDetail('has already rejected', 'conflict');

    await openOtherEntry(/Maximiliana/);
    await captureDetail('Passport ending', 'on-site');
    await openOtherEntry(/Ivan Petrov/);
    await pressButton(page, 'Erase personal data');
    await captureDetail('Also erase', 'erase');
    await pressButton(page, 'Erase for good');
    await captureDetail('as recorded in the audit log', 'erased');

    await openOtherEntry(/Nia Mensah/);
    await captureDetail('Invitation code', 'invitation');
    await pressButton(page, 'Cancel invitation');
    await captureDetail('Keep invitation', 'invitation-cancel');
  });
}

test('erasure of someone who never came', async ({ organisation, openStaffApp }) => {
  const lobby = await createLobby(organisation);
  await lobby.checkInVisitor({ name: 'Kofi Mensah' });
  const { id } = await lobby.inviteVisitor('Nia Mensah', { scheduledAt: getInstant(DAY_MINUTES) });
  await organisation.api.post(`/invitations/${id}/cancel`);
  const page = await openStaffApp({ size: 'tablet' });
  await openTab(page, 'Visitors');
  await pressButton(page, 'Visitor log');
  await page.getByLabel('Search name, company or host').fill('mensah');
  await pressButton(page, /Nia Mensah/);
  await captureWhenShown(page, 'This code no longer works', 'log-invitation');
  await pressButton(page, 'Erase personal data');
  await captureWhenShown(page, 'Erase for good', 'invitation-erase', ['tablet']);
  await pressButton(page, 'Erase for good');
  await captureWhenShown(page, 'Choose a visit', 'invitation-erased', ['tablet']);
});

test('invitation form', async ({ organisation, openStaffApp }) => {
  await createLobby(organisation);
  await organisation.createEmployee({ name: LONG_NAME, department: 'Finance' });
  const page = await openStaffApp();
  await openTab(page, 'Visitors');
  await pressButton(page, 'Invite');
  await captureWhenShown(page, 'Send invitation', 'invite');
  await chooseOption(page, 'Other');
  await pressButton(page, 'Send invitation');
  await captureWhenShown(page, 'Choose a host', 'invite-errors');
  await pressButton(page, 'Host');
  await captureWhenShown(page, 'Finance', 'invite-host');
});
