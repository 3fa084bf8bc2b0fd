import { act, screen } from '@testing-library/react-native';

import { FakeApiError } from '../../../../dev/fakeApi/fakeRouter';
import { FAKE_KIOSK_EMPLOYEE } from '../../../../dev/fakeApi/kioskRoutes';
import { fillField, pressButton } from '../../../../test/app/interactions';
import { advanceTime } from '../../../../test/app/kioskActions';
import {
  acceptAndSubmit,
  CAPTURE_MS,
  renderVisitorMenu,
  submitCheckIn,
} from '../../../../test/app/visitorScreens';
import type { KioskInvitation } from '../../../redux/api/generatedApi';

const INVITATION: KioskInvitation = {
  id: 'invitation-1',
  code: 'K7QM2XRD',
  status: 'expected',
  date: '2027-01-12',
  scheduledAt: '2027-01-12T12:00:00Z',
  visitorName: 'Nia Mensah',
  company: 'Kestrel Labs',
  hostEmployeeId: FAKE_KIOSK_EMPLOYEE.id,
  purpose: 'Interview',
};
const GREETING = "Welcome, Nia Mensah. You're visiting Amara Okafor.";

async function renderInvitationEntry(fields: Partial<KioskInvitation> = {}) {
  const app = await renderVisitorMenu({ invitations: [{ ...INVITATION, ...fields }] });
  await pressButton('I have an invitation');
  return app;
}

async function submitCode(code = 'k7qm2xrd') {
  await fillField('Invitation code', code);
  await pressButton('Continue');
  await advanceTime(100);
}

async function completeCheckIn() {
  await advanceTime(CAPTURE_MS);
  await pressButton('Continue');
  await acceptAndSubmit();
}

test('a typed code leaves only the photo and the agreement', async () => {
  const { kiosk } = await renderInvitationEntry();

  await submitCode();
  await completeCheckIn();

  expect(kiosk.visits).toMatchObject([
    {
      invitationId: INVITATION.id,
      hostEmployeeId: FAKE_KIOSK_EMPLOYEE.id,
      purpose: 'Interview',
      visitor: { name: 'Nia Mensah', company: 'Kestrel Labs' },
    },
  ]);
});

test("a scanned code of today's invitation works offline", async () => {
  const { camera, setOnline } = await renderInvitationEntry();
  await act(async () => setOnline(false));

  camera.showQrCode('K7QM-2XRD');
  await advanceTime(500);

  expect(screen.getByText(GREETING)).toBeOnTheScreen();
});

test('the filled steps can be corrected after Back', async () => {
  await renderInvitationEntry();
  await submitCode();

  await pressButton('Back');
  await pressButton('Back');

  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Kestrel Labs');
});

test.each<[Partial<KioskInvitation>, string | RegExp]>([
  [{ status: 'used' }, 'This invitation has already been used'],
  [{ status: 'cancelled' }, 'This invitation was cancelled'],
  [{ date: '2027-01-14' }, /This invitation is for Thursday,? 14 January/],
])(
  'an invitation with %j is explained, and an empty check-in is offered',
  async (fields, title) => {
    await renderInvitationEntry(fields);

    await submitCode();
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    await pressButton('Check in without a code');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('');
  },
);

test.each([
  [true, /We couldn't find that invitation/],
  [false, /This tablet is offline and doesn't have that invitation/],
])('an unknown code with isOnline=%s is explained', async (isOnline, expectedText) => {
  const { setOnline } = await renderInvitationEntry();
  await act(async () => setOnline(isOnline));

  await submitCode('22222222');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test('an unrelated QR code is not sent to the server', async () => {
  const { api, camera } = await renderInvitationEntry();

  camera.showQrCode('WIFI:S:Home;P:secret;;');
  await advanceTime(500);

  expect(screen.getByRole('alert')).toHaveTextContent(/has 8 letters and digits/);
  expect(api.listRequests('POST /invitations/lookup')).toEqual([]);
});

test('an invitation whose host was removed asks for another host', async () => {
  await renderInvitationEntry({ hostEmployeeId: 'removed-employee' });

  await submitCode();

  expect(screen.getByRole('alert')).toHaveTextContent(/Your host is no longer listed/);
  expect(screen.getByText('Who are you visiting?')).toBeOnTheScreen();
});

test('an invitation cancelled during the check-in is omitted from the retry', async () => {
  const { api } = await renderInvitationEntry();
  api.failRoute('POST /visits', new FakeApiError(409, 'invitationCancelled'));
  await submitCode();
  await completeCheckIn();
  expect(screen.getByRole('alert')).toHaveTextContent(/has just been cancelled/);

  await submitCheckIn();

  expect(api.listRequests('POST /visits')).toMatchObject([
    { body: { invitationId: INVITATION.id } },
    { body: { invitationId: null } },
  ]);
});

test('a lookup that completes after Back opens nothing', async () => {
  const { api } = await renderInvitationEntry({ code: '33333333' });
  api.setRoute<KioskInvitation>(
    'POST /invitations/lookup',
    () => new Promise(resolve => setTimeout(() => resolve(INVITATION), 2000)),
  );
  await submitCode();

  await pressButton('Back');
  await advanceTime(3000);

  expect(screen.getByText('How can we help?')).toBeOnTheScreen();
});
