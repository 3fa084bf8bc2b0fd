import { act, screen, waitFor } from '@testing-library/react-native';

import { createAttendanceRows, createFakePunch } from '../../../../dev/fakeApi/attendanceRoutes';
import { getLastQuery, renderAttendance } from '../../../../test/app/attendanceScreens';
import {
  chooseOption,
  fillField,
  pickDateTime,
  pressButton,
} from '../../../../test/app/interactions';

function findEmployeeRow() {
  return screen.findByRole('button', { name: /Amara Okafor/ });
}

test.each(['phone', 'tablet'] as const)('a %s row shows the times and the total', async size => {
  await renderAttendance(createAttendanceRows(), { size });

  expect(await findEmployeeRow()).toHaveTextContent(/08:57.*17:32.*8h 35m/);
});

test('the summary shows presence and the share of face punches', async () => {
  await renderAttendance();

  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
  expect(screen.getByText('50%')).toBeOnTheScreen();
});

test('a clock-out on the next day is marked', async () => {
  const clockOut = createFakePunch({ kind: 'out', at: '2026-11-03T00:30:00Z' });
  await renderAttendance(createAttendanceRows({ clockOut }));

  expect(await screen.findByText('00:30 +1')).toBeOnTheScreen();
});

test('a deleted employee is shown as removed, with their number', async () => {
  const rows = createAttendanceRows();
  rows.days[0].isEmployeeRemoved = true;
  await renderAttendance(rows);

  expect(await screen.findByRole('button', { name: /Removed employee/ })).toHaveTextContent(/0042/);
});

test('a day without punches shows the empty state', async () => {
  await renderAttendance({ ...createAttendanceRows(), days: [] });

  expect(await screen.findByText('No punches on this day')).toBeOnTheScreen();
});

test('the day, the filter and the search are sent to the server', async () => {
  const { api } = await renderAttendance();

  await pickDateTime('Choose a day', '2026-10-20');
  await pressButton('Previous day');
  await chooseOption(/Needs review/);
  await fillField('Search name or number', ' amara ');

  await waitFor(() =>
    expect(getLastQuery(api, 'GET /attendance')).toMatchObject({
      date: '2026-10-19',
      status: 'needsReview',
      search: 'amara',
    }),
  );
});

test('there is no day after today', async () => {
  await renderAttendance();
  await findEmployeeRow();

  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

test('a punch event refreshes the day', async () => {
  const { api, rows } = await renderAttendance(createAttendanceRows({ clockOut: null }));
  await screen.findByText('In now');

  rows.days = createAttendanceRows().days;
  act(() => api.emitEvent('punch:created'));

  expect(await screen.findByText('17:32')).toBeOnTheScreen();
});

test('a failed refresh keeps the rows under a banner', async () => {
  const { api } = await renderAttendance();
  await findEmployeeRow();

  api.setReachable(false);
  act(() => api.emitEvent('punch:created'));

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  expect(screen.getByText('Amara Okafor')).toBeOnTheScreen();
});

test('a day that fails to load does not show the rows of another day', async () => {
  const { api } = await renderAttendance();
  await findEmployeeRow();

  api.setReachable(false);
  await pressButton('Previous day');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('Amara Okafor')).toBeNull();
});
