import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeVisit } from '../../../../dev/fakeApi/deskRoutes';
import { FakeApiError } from '../../../../dev/fakeApi/fakeRouter';
import { chooseOption, fillField, pressButton } from '../../../../test/app/interactions';
import { renderDesk } from '../../../../test/app/renderDesk';

const VERIFY_ROUTE = 'POST /visits/:id/verify';
const REJECT_ROUTE = 'POST /visits/:id/reject';

async function verifyWithPassport() {
  fireEvent.press(await screen.findByRole('combobox', { name: 'ID type' }));
  fireEvent(screen.getByTestId('ID type picker'), 'valueChange', 'passport');
  await fillField('Last 4 characters of the ID', '7k2q');
  await pressButton('Verify');
}

test('verification needs an ID type and four characters', async () => {
  const { api } = await renderDesk({ visits: [createFakeVisit('Lena Fischer')] });

  await fillField('Last 4 characters of the ID', '7K');
  await pressButton('Verify');

  expect(await screen.findByText('Choose the type of ID.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the last 4 letters or digits.')).toBeOnTheScreen();
  expect(api.listRequests(VERIFY_ROUTE)).toEqual([]);
});

test('verification on a phone sends the ID and returns to the desk', async () => {
  const { api } = await renderDesk({ size: 'phone', visits: [createFakeVisit('Lena Fischer')] });
  await pressButton(/Lena Fischer/);

  await verifyWithPassport();

  expect(await screen.findByRole('heading', { name: /On site now\s+1/ })).toBeOnTheScreen();
  expect(api.listRequests(VERIFY_ROUTE)[0].body).toEqual({ idType: 'passport', idLast4: '7K2Q' });
});

test('after a verification the next visitor opens with an empty form', async () => {
  await renderDesk({ visits: [createFakeVisit('Omar Haddad'), createFakeVisit('Lena Fischer')] });

  await verifyWithPassport();

  await waitFor(() => expect(screen.getByTestId('visitor-detail')).toHaveTextContent(/Omar/));
  expect(screen.getByLabelText('Last 4 characters of the ID')).toHaveDisplayValue('');
});

test('a failed verification keeps what was typed', async () => {
  const { api } = await renderDesk({ visits: [createFakeVisit('Lena Fischer')] });
  api.failRoute(VERIFY_ROUTE, new FakeApiError(503, 'serviceUnavailable'));

  await verifyWithPassport();

  expect(await screen.findByText(/The server is busy/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Last 4 characters of the ID')).toHaveDisplayValue(/7k2q/i);
});

test('the loser of a race is told who won', async () => {
  const visit = createFakeVisit('Lena Fischer');
  const { api } = await renderDesk({ visits: [visit] });
  api.setRoute(VERIFY_ROUTE, () => {
    Object.assign(visit, { status: 'rejected', rejectedByName: 'Rosa Diaz' });
    throw new FakeApiError(409, 'visitAlreadyRejected');
  });

  await verifyWithPassport();

  expect(await screen.findByText('Rosa Diaz has already rejected this visitor.')).toBeOnTheScreen();
  expect(screen.getAllByRole('alert')).toHaveLength(1);
});

test('a verification by a colleague replaces the open form with a notice', async () => {
  const visit = createFakeVisit('Lena Fischer');
  const { api } = await renderDesk({ visits: [visit] });
  await screen.findByRole('button', { name: 'Verify' });

  Object.assign(visit, { status: 'onSite', verifiedByName: 'Rosa Diaz' });
  act(() => api.emitEvent('visit:updated'));

  expect(await screen.findByText('Rosa Diaz has already verified this visitor.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Verify' })).toBeNull();
});

test('a rejection needs a reason', async () => {
  const { api } = await renderDesk({ visits: [createFakeVisit('Lena Fischer')] });

  await pressButton('Reject');
  await fillField('Reason', '  ');
  await pressButton('Reject visitor');

  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
  expect(api.listRequests(REJECT_ROUTE)).toEqual([]);
});

test('a common reason rejects without typing', async () => {
  const { api } = await renderDesk({ visits: [createFakeVisit('Lena Fischer')] });

  await pressButton('Reject');
  await chooseOption('No ID');
  await pressButton('Reject visitor');

  expect(await screen.findByText('Lena Fischer was rejected')).toBeOnTheScreen();
  expect(api.listRequests(REJECT_ROUTE)[0].body).toEqual({ reason: 'No ID' });
});

test('markup in a name stays text', async () => {
  await renderDesk({ visits: [createFakeVisit('<b>王 & Co</b>')] });

  await pressButton('Reject');

  expect(await screen.findByText('Reject <b>王 & Co</b>?')).toBeOnTheScreen();
});
