import { screen } from '@testing-library/react-native';

import { createAttendanceRows, createFakePunch } from '../../../../dev/fakeApi/attendanceRoutes';
import { renderAttendance } from '../../../../test/app/attendanceScreens';
import {
  chooseOption,
  fillField,
  pickDateTime,
  pressButton,
} from '../../../../test/app/interactions';
import type { PunchDetail } from '../../../redux/api/generatedApi';

async function openClockIn(fields: Partial<PunchDetail> = {}) {
  const app = await renderAttendance(createAttendanceRows({ clockIn: createFakePunch(fields) }));
  app.api.setRoute('GET /photos/:key', () => new ArrayBuffer(3));
  await pressButton(/Amara Okafor/);
  await pressButton(/Clock in/);
  await screen.findByText('Clock in at 08:57');
  return app;
}

test('a punch shows its method, score, terminal and snapshot', async () => {
  await openClockIn({ photoKey: 'photo-1' });

  expect(await screen.findByLabelText('Photo taken with this punch')).toBeOnTheScreen();
  for (const text of ['Face', '0.91', 'Lobby tablet']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the history starts with the original values', async () => {
  await openClockIn({
    method: 'admin',
    history: [
      {
        id: 'correction-1',
        action: 'edited',
        correctedByName: 'Maya',
        correctedAt: '2026-11-02T12:00:00Z',
        note: 'Queue at the door',
        kind: 'in',
        at: '2026-11-02T08:57:00Z',
        previousKind: 'in',
        previousAt: '2026-11-02T09:20:00Z',
        previousMethod: 'pin',
      },
    ],
  });

  const [recording, correction] = screen.getAllByRole('listitem');
  expect(recording).toHaveTextContent(/Clocked by PIN.*09:20/);
  expect(correction).toHaveTextContent(/Edited by Maya.*08:57.*Queue at the door/);
});

test('an edited time appears in the open punch', async () => {
  await openClockIn();

  await pressButton('Edit');
  await pickDateTime('Time', '08:30');
  await fillField('Note', 'Queue at the door');
  await pressButton('Save');

  expect(await screen.findByText('Clock in at 08:30')).toBeOnTheScreen();
});

test('changing only the kind keeps the seconds of the time', async () => {
  const { api } = await openClockIn();

  await pressButton('Edit');
  await chooseOption('Clock out');
  await fillField('Note', 'Was leaving');
  await pressButton('Save');

  await screen.findByText('Clock out at 08:57');
  expect(api.listRequests('PATCH /punches/:id')[0].body).toEqual({
    kind: 'out',
    note: 'Was leaving',
  });
});

test('voiding requires a note', async () => {
  await openClockIn();

  await pressButton('Void');
  await pressButton('Void punch');

  expect(await screen.findByText('Add a note that says why.')).toBeOnTheScreen();
});

test('a voided punch offers no further correction', async () => {
  await openClockIn();

  await pressButton('Void');
  await fillField('Note', 'Not at work');
  await pressButton('Void punch');

  expect(await screen.findByText(/This punch was voided/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});
