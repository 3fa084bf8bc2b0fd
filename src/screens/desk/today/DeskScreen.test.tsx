import { act, screen, within } from '@testing-library/react-native';

import { createFakeInvitation, createFakeVisit } from '../../../../dev/fakeApi/deskRoutes';
import { FakeApiError } from '../../../../dev/fakeApi/fakeRouter';
import { fillField, pressButton } from '../../../../test/app/interactions';
import { renderDesk } from '../../../../test/app/renderDesk';

test('a receptionist starts at the desk, which says when nobody has come', async () => {
  await renderDesk();

  expect(await screen.findByText('No visitors yet today')).toBeOnTheScreen();
});

test('visits and invitations are counted by status', async () => {
  await renderDesk({
    visits: [
      createFakeVisit('Lena Fischer'),
      createFakeVisit('Grace Lin', { status: 'onSite' }),
      createFakeVisit('Tomas Berg', { status: 'onSite' }),
      createFakeVisit('Ivan Petrov', { status: 'rejected' }),
    ],
    invitations: [
      createFakeInvitation('Nia Mensah'),
      createFakeInvitation('Sam Reid', { status: 'cancelled' }),
      createFakeInvitation('Omar Haddad', { date: '2026-03-03' }),
    ],
  });

  for (const name of [
    /Waiting\s+1/,
    /On site now\s+2/,
    /Expected today\s+1/,
    /Rejected\s+1/,
    /Coming up\s+1/,
  ]) {
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('a waiting visitor shows the waiting time and a missing photo', async () => {
  await renderDesk({ visits: [createFakeVisit('Lena Fischer')] });

  expect(await screen.findByRole('button', { name: /Lena/ })).toHaveTextContent(/4 min.*No photo/);
});

test('the visitor who has waited longest is selected', async () => {
  await renderDesk({
    visits: [createFakeVisit('Later Arrival'), createFakeVisit('First Arrival')],
  });

  expect(await screen.findByTestId('visitor-detail')).toHaveTextContent(/First Arrival/);
});

test('a live update adds a visitor without moving the selection', async () => {
  const visits = [createFakeVisit('Lena Fischer')];
  const { api } = await renderDesk({ visits });
  await screen.findByTestId('visitor-detail');

  visits.push(createFakeVisit('Omar Haddad'));
  act(() => api.emitEvent('visit:created'));

  expect(await screen.findByText('Omar Haddad')).toBeOnTheScreen();
  expect(within(screen.getByTestId('visitor-detail')).getByText('Lena Fischer')).toBeOnTheScreen();
});

test('the counts include every page', async () => {
  const { api } = await renderDesk();
  await screen.findByText('No visitors yet today');
  api.setRoute('GET /visits', ({ query: { cursor } }) => ({
    items: [createFakeVisit(cursor ?? 'first', { status: 'onSite' })],
    nextCursor: cursor ? null : 'second',
  }));

  act(() => api.emitEvent('visit:updated'));

  expect(await screen.findByRole('heading', { name: /On site now\s+2/ })).toBeOnTheScreen();
});

test('a long list can be searched', async () => {
  const visits = Array.from({ length: 15 }, (_, index) => createFakeVisit(`Visitor ${index}`));
  await renderDesk({ size: 'phone', visits: [createFakeVisit('José Ortega'), ...visits] });

  await fillField('Search name, company or host', 'jose');

  expect(screen.getByText('José Ortega')).toBeOnTheScreen();
  expect(screen.queryByText('Visitor 14')).toBeNull();
});

test('the last loaded visits stay when the connection fails', async () => {
  const { api } = await renderDesk({ size: 'phone', visits: [createFakeVisit('Lena Fischer')] });
  await screen.findByText('Lena Fischer');

  api.setReachable(false);
  act(() => api.emitEvent('visit:updated'));

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByText('Lena Fischer')).toBeOnTheScreen();
});

test('a confirmed checkout lowers the count', async () => {
  await renderDesk({ visits: [createFakeVisit('Grace Lin', { status: 'onSite' })] });

  await pressButton('Check out Grace Lin');
  await pressButton('Confirm checkout');

  expect(await screen.findByRole('heading', { name: /On site now\s+0/ })).toBeOnTheScreen();
});

test('checking out a visitor who has just left says so', async () => {
  const { api } = await renderDesk({ visits: [createFakeVisit('Grace', { status: 'onSite' })] });
  api.failRoute('POST /visits/:id/checkout', new FakeApiError(409, 'visitAlreadyCheckedOut'));

  await pressButton('Check out Grace');
  await pressButton('Confirm checkout');

  expect(await screen.findByText('This visitor has already checked out.')).toBeOnTheScreen();
});
