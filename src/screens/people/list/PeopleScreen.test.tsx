import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeEmployee } from '../../../../dev/fakeApi/peopleRoutes';
import { chooseOption } from '../../../../test/app/interactions';
import { renderPeople } from '../../../../test/app/peopleScreens';

const COUNTS = { all: 2, clockedIn: 0, noFace: 0, inactive: 0 };

test('a site without employees shows the empty state', async () => {
  await renderPeople();

  expect(await screen.findByText('No employees yet – add the first.')).toBeOnTheScreen();
});

test.each([
  ['In', { isClockedIn: true }],
  ['Out', {}],
  ['PIN only', { modelId: null }],
  ['Not enrolled', { modelId: null, consentAt: null }],
  ['Needs re-enrolment', { modelId: 'earlier-model' }],
  ['Inactive', { active: false, modelId: null }],
])('a row shows the badge %s', async (badge, fields) => {
  await renderPeople([createFakeEmployee(fields)]);

  expect(await screen.findByText(badge)).toBeOnTheScreen();
});

test('a tablet row shows both enrolment and presence', async () => {
  await renderPeople([createFakeEmployee({ modelId: null, isClockedIn: true })], {
    size: 'tablet',
  });

  expect(await screen.findByRole('button', { name: /Amara/ })).toHaveTextContent(/PIN only.*In/);
});

test('the search and the filter are sent to the server', async () => {
  const { api } = await renderPeople([createFakeEmployee()]);

  await chooseOption(/In now/);
  fireEvent.changeText(screen.getByLabelText('Search name or number'), ' jose ');

  await waitFor(() =>
    expect(api.listRequests('GET /employees').pop()?.query).toMatchObject({
      search: 'jose',
      filter: 'clockedIn',
    }),
  );
});

test('a search without a match keeps the search field', async () => {
  const employees = [createFakeEmployee()];
  await renderPeople(employees);
  await screen.findByText('Amara Okafor');
  employees.pop();

  fireEvent.changeText(screen.getByLabelText('Search name or number'), 'zz');

  await screen.findByText('Nobody matches “zz”');
  expect(screen.getByDisplayValue('zz')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  const { api } = await renderPeople();
  const secondPage = {
    items: [createFakeEmployee({ number: '2', name: 'Zoe Li' })],
    nextCursor: null,
  };
  const firstPage = { items: [createFakeEmployee()], nextCursor: 'second' };
  api.setRoute('GET /employees', ({ query }) => ({
    ...(query.cursor ? secondPage : firstPage),
    counts: COUNTS,
  }));
  act(() => api.emitEvent('employee:updated'));

  fireEvent(await screen.findByText('Amara Okafor'), 'endReached');

  expect(await screen.findByText('Zoe Li')).toBeOnTheScreen();
});

test('a failed refresh keeps the rows under a banner', async () => {
  const { api } = await renderPeople([createFakeEmployee()]);
  await screen.findByText('Amara Okafor');

  api.setReachable(false);
  act(() => api.emitEvent('employee:updated'));

  await screen.findByText('Showing what was last loaded.');
  expect(screen.getByText('Amara Okafor')).toBeOnTheScreen();
});
