import { screen } from '@testing-library/react-native';

import { createFakeInvitation } from '../../../../dev/fakeApi/deskRoutes';
import { FakeApiError } from '../../../../dev/fakeApi/fakeRouter';
import { pressButton } from '../../../../test/app/interactions';
import { renderDesk } from '../../../../test/app/renderDesk';

async function openInvitation() {
  const invitations = [createFakeInvitation('Nia Mensah')];
  const { api } = await renderDesk({ size: 'phone', invitations });
  await pressButton(/Nia Mensah/);
  return api;
}

test('an invitation can be sent again', async () => {
  await openInvitation();

  await pressButton('Resend');

  expect(await screen.findByText('Invitation sent to guest@example.com')).toBeOnTheScreen();
});

test('a confirmed cancellation shows that the code no longer works', async () => {
  await openInvitation();

  await pressButton('Cancel invitation');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('This code no longer works.')).toBeOnTheScreen();
});

test('cancelling after the visitor has arrived says so', async () => {
  const api = await openInvitation();
  api.failRoute('POST /invitations/:id/cancel', new FakeApiError(409, 'invitationUsed'));

  await pressButton('Cancel invitation');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('This visitor has already checked in.')).toBeOnTheScreen();
});

test('a receptionist is not offered erasure', async () => {
  await openInvitation();

  await screen.findByText('Invitation code');

  expect(screen.queryByRole('button', { name: 'Erase personal data' })).toBeNull();
});
