import { screen } from '@testing-library/react-native';

import { createFakeInvitation, FAKE_HOST } from '../../../../dev/fakeApi/deskRoutes';
import { FakeApiError } from '../../../../dev/fakeApi/fakeRouter';
import {
  chooseOption,
  fillField,
  pickDateTime,
  pressButton,
} from '../../../../test/app/interactions';
import { renderDesk } from '../../../../test/app/renderDesk';

jest.useFakeTimers();

const CREATE_ROUTE = 'POST /invitations';

async function openFilledForm() {
  const { api } = await renderDesk();
  await pressButton('Invite');
  await fillField("Visitor's name", ' Nia Mensah ');
  await fillField('E-mail', 'nia@example.com');
  await pressButton('Host');
  await pressButton(/Amara Okafor/);
  return api;
}

test('an empty form names each missing value', async () => {
  await renderDesk();
  await pressButton('Invite');
  await chooseOption('Other');

  await pressButton('Send invitation');

  expect(await screen.findByText("Enter the visitor's name.")).toBeOnTheScreen();
  expect(screen.getByText('Choose a host.')).toBeOnTheScreen();
  expect(screen.getByText('Say what the visit is for.')).toBeOnTheScreen();
});

test('the invitation is sent with its time in the site zone', async () => {
  const api = await openFilledForm();
  await pickDateTime('Date', '2026-07-01');
  await pickDateTime('Time', '14:30');

  await pressButton('Send invitation');

  expect(await screen.findByText('Invitation sent to nia@example.com')).toBeOnTheScreen();
  expect(api.listRequests(CREATE_ROUTE)[0].body).toMatchObject({
    visitorName: 'Nia Mensah',
    hostEmployeeId: FAKE_HOST.id,
    purpose: 'Meeting',
    scheduledAt: '2026-07-01T14:30:00+01:00',
  });
});

test('a time that daylight saving skips is refused', async () => {
  await openFilledForm();
  await pickDateTime('Date', '2026-03-29');
  await pickDateTime('Time', '01:30');

  await pressButton('Send invitation');

  expect(await screen.findByText(/that time doesn't exist/)).toBeOnTheScreen();
});

test('a retry repeats the same request', async () => {
  const api = await openFilledForm();
  api.failRoute(CREATE_ROUTE, new FakeApiError(503, 'serviceUnavailable'));
  await pressButton('Send invitation');
  await screen.findByText(/The server is busy/);
  api.setRoute(CREATE_ROUTE, () => createFakeInvitation('Nia Mensah'));

  await pressButton('Send invitation');

  await screen.findByText(/Invitation sent/);
  const [first, second] = api.listRequests(CREATE_ROUTE);
  expect(second.body).toEqual(first.body);
});

test('a host who was removed meanwhile is reported', async () => {
  const api = await openFilledForm();
  api.failRoute(CREATE_ROUTE, new FakeApiError(409, 'hostRemoved', 'hostEmployeeId'));

  await pressButton('Send invitation');

  expect(await screen.findByText(/Choose another host/)).toBeOnTheScreen();
});

test('a server without e-mail gives the code instead', async () => {
  const api = await openFilledForm();
  api.setRoute(CREATE_ROUTE, () => createFakeInvitation('Nia Mensah', { emailedAt: null }));

  await pressButton('Send invitation');

  expect(await screen.findByText(/Give the visitor the code K7QM-2XRD/)).toBeOnTheScreen();
});

test('leaving a filled form asks first', async () => {
  await openFilledForm();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
