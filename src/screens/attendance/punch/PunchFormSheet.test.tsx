import { screen } from '@testing-library/react-native';

import { createAttendanceRows, createFakePunch } from '../../../../dev/fakeApi/attendanceRoutes';
import { FakeApiError } from '../../../../dev/fakeApi/fakeRouter';
import { addPeopleRoutes, createFakeEmployee } from '../../../../dev/fakeApi/peopleRoutes';
import { renderAttendance } from '../../../../test/app/attendanceScreens';
import {
  chooseOption,
  fillField,
  pickDateTime,
  pressButton,
} from '../../../../test/app/interactions';

async function openClockOutForm(clockIn = createFakePunch()) {
  const app = await renderAttendance(
    createAttendanceRows({ clockIn, clockOut: null, flag: 'missingClockOut' }),
  );
  await pressButton('Add clock-out');
  return app;
}

async function submitTime(time: string) {
  await pickDateTime('Time', time);
  await fillField('Note', 'Confirmed by manager');
  await pressButton('Save');
}

test('a missing clock-out is added from its flag in one sheet', async () => {
  const { api } = await openClockOutForm();

  await pickDateTime('Time', '17:30');
  await chooseOption('Forgot to clock');
  await pressButton('Save');

  await screen.findByText('Punch saved');
  expect(api.listRequests('POST /punches').map(request => request.body)).toEqual([
    {
      employeeId: 'employee-0042',
      kind: 'out',
      at: '2026-11-02T17:30:00Z',
      note: 'Forgot to clock',
    },
  ]);
});

test('the time and the note are required', async () => {
  await openClockOutForm();

  await pressButton('Save');

  expect(await screen.findByText('Choose the time.')).toBeOnTheScreen();
  expect(screen.getByText('Add a note that says why.')).toBeOnTheScreen();
});

test('a refused future time is explained and the note is kept', async () => {
  const { api } = await openClockOutForm();
  api.failRoute('POST /punches', new FakeApiError(422, 'punchInFuture', 'at'));

  await submitTime('23:00');

  expect(await screen.findByText('This time is in the future.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Confirmed by manager')).toBeOnTheScreen();
});

test('a time that occurs twice is asked about', async () => {
  const { api } = await openClockOutForm(createFakePunch({ at: '2026-10-24T18:00:00Z' }));
  await pickDateTime('Date', '2026-10-25');
  await submitTime('01:30');
  await screen.findByText('Choose which one it was.');

  await chooseOption('Before the clocks changed');
  await pressButton('Save');

  await screen.findByText('Punch saved');
  expect(api.listRequests('POST /punches')[0].body).toMatchObject({
    at: '2026-10-25T01:30:00+01:00',
  });
});

test('a saved punch that completes no shift says so', async () => {
  const { api } = await openClockOutForm();
  api.setRoute('POST /punches', () => createFakePunch({ flags: ['missingClockIn'] }));

  await submitTime('17:30');

  expect(await screen.findByText(/isn't part of a complete shift/)).toBeOnTheScreen();
});

test('a skewed punch gets a time on its arrival day', async () => {
  const clockIn = createFakePunch({ at: '2000-01-01T00:03:00Z' });
  await renderAttendance(createAttendanceRows({ clockIn, clockOut: null, flag: 'clockSkew' }));

  await pressButton('Set the time');
  await submitTime('09:00');

  await screen.findByText('Punch saved');
  expect(clockIn.at).toBe('2026-11-02T09:00:00Z');
});

test('a punch can be added for someone who has none that day', async () => {
  const { api } = await renderAttendance();
  addPeopleRoutes(api, [createFakeEmployee({ number: '0107', name: 'Ben Larsen' })]);

  await pressButton('Add punch');
  await pressButton(/Ben Larsen/);
  await submitTime('09:00');

  await screen.findByText('Punch saved');
  expect(api.listRequests('POST /punches')[0].body).toMatchObject({
    employeeId: 'employee-0107',
    kind: 'in',
  });
});

test('closing a form with input asks first', async () => {
  await openClockOutForm();
  await fillField('Note', 'Confirmed by manager');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
