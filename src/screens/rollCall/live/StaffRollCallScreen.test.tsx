import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import { addDeskRoutes } from '../../../../dev/fakeApi/deskRoutes';
import {
  addRollCallRoutes,
  createFakeMark,
  createFakePerson,
  createFakeRollCall,
  type RollCallRows,
} from '../../../../dev/fakeApi/rollCallRoutes';
import { chooseOption, fillField, openTab, pressButton } from '../../../../test/app/interactions';
import { renderApp } from '../../../../test/app/renderApp';
import { dumpRollCallStores } from '../../../../test/app/storedRollCall';
import { HOUR_MS, MINUTE_MS } from '../../../services/time/durations';

const PEOPLE = [
  createFakePerson('José Ruiz'),
  createFakePerson('Ben Larsen', { status: 'possiblyOnSite' }),
  createFakePerson('Lena Fischer', { kind: 'visitor', phone: '+44 (0)7700 900-123' }),
];
const RUNNING = createFakeRollCall({ people: PEOPLE });

async function openRollCall(data: Partial<RollCallRows> = {}) {
  const api = createFakeApi();
  addDeskRoutes(api, { visits: [], invitations: [] });
  const rows = addRollCallRoutes(api, { people: PEOPLE, ...data });
  const app = await renderApp({ api, role: 'receptionist' });
  await pressButton('Roll call');
  await screen.findByText('José Ruiz');
  return { ...app, rows };
}

async function pressPerson(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('checkbox', { name })));
}

test('the second tap from the desk starts a roll call of everyone', async () => {
  await openRollCall();

  await pressButton('Start roll call');

  expect(await screen.findByText('3 missing')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Possibly on site 1' })).toBeOnTheScreen();
});

test('a tap marks a person safe, and another undoes it', async () => {
  await openRollCall({ rollCall: RUNNING });

  await pressPerson('José Ruiz');
  expect(screen.getByText('2 missing')).toBeOnTheScreen();
  await pressPerson('José Ruiz');
  expect(screen.getByText('3 missing')).toBeOnTheScreen();
});

test('a marked row stays in the missing list until the filter is chosen again', async () => {
  await openRollCall({ rollCall: RUNNING });
  await chooseOption('Missing 3');

  await pressPerson('José Ruiz');
  expect(screen.getByRole('checkbox', { name: 'José Ruiz' })).toBeChecked();
  await chooseOption('Missing 2');
  expect(screen.queryByText('José Ruiz')).toBeNull();
});

test('a search narrows the rows but not the missing count', async () => {
  await openRollCall({ rollCall: RUNNING });

  await fillField('Name, department or company', 'jose');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('José Ruiz');
  expect(screen.getByText('3 missing')).toBeOnTheScreen();
});

test("a visitor's number is dialled, and shown when the device cannot call", async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No dialler'));
  await openRollCall({ rollCall: RUNNING });

  await fireEventAsync.press(screen.getByRole('button', { name: 'Call Lena Fischer' }));

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+447700900123');
  expect(await screen.findByText(/can't make calls. Dial \+44/)).toBeOnTheScreen();
});

test('ending names the missing count and needs a confirmation', async () => {
  const { rows } = await openRollCall({ rollCall: RUNNING });

  await pressButton('End roll call');
  expect(await screen.findByText(/^3 people are still missing/)).toBeOnTheScreen();
  expect(rows.rollCall?.isRunning).toBe(true);
  await pressButton('End and keep report');

  await waitFor(() => expect(rows.rollCall?.isRunning).toBe(false));
});

test('marking continues after someone else has ended the roll call', async () => {
  const { api, rows } = await openRollCall({ rollCall: RUNNING });
  rows.rollCall = { ...RUNNING, isRunning: false, endedAt: RUNNING.startedAt, endedByName: 'Rosa' };
  await act(async () => api.emitEvent('rollCall:updated'));
  await screen.findByText('This roll call has ended');

  await pressPerson('Ben Larsen');

  await waitFor(() => expect(rows.rollCall?.marks).toMatchObject([{ personId: 'Ben Larsen' }]));
});

test('starting again clears the marks of a drill that nobody ended', async () => {
  const startedAt = new Date(Date.now() - 5 * HOUR_MS).toISOString();
  await openRollCall({ rollCall: { ...RUNNING, startedAt, marks: PEOPLE.map(createFakeMark) } });

  await pressButton('Start again');
  await pressButton('Start roll call');

  expect(await screen.findByText('3 missing')).toBeOnTheScreen();
});

test("the tabs announce someone else's roll call and open it", async () => {
  const { api, rows } = await openRollCall();
  await pressButton('Back');
  rows.rollCall = RUNNING;

  await act(async () => api.emitEvent('rollCall:updated'));
  await pressButton(/Roll call in progress/);

  expect(await screen.findByText(/^Started \d\d:\d\d by Rosa Diaz$/)).toBeOnTheScreen();
});

test('a terminal that is behind is named', async () => {
  await openRollCall({ laggingTerminalLabels: ['Side door'] });

  expect(screen.getByText('Not up to date: Side door')).toBeOnTheScreen();
});

test('after an offline restart the stored list shows its age', async () => {
  const { api, device, restartApp } = await openRollCall();
  api.setReachable(false);
  device.clock.getEpochMs = () => Date.now() + 42 * MINUTE_MS;

  await restartApp();
  await pressButton('Roll call');

  expect(await screen.findByText('Working offline')).toBeOnTheScreen();
  expect(screen.getByText(/List updated 42 min ago$/)).toBeOnTheScreen();
  expect(screen.getByText('3 people to account for')).toBeOnTheScreen();
});

test('a device without a list says so instead of showing an empty building', async () => {
  const api = createFakeApi();
  api.setReachable(false);
  await renderApp({ api, role: 'receptionist' });

  await pressButton('Roll call');

  expect(await screen.findByText(/^This device has no list yet/)).toBeOnTheScreen();
});

test('signing out erases the stored list', async () => {
  const { device } = await openRollCall();
  expect(dumpRollCallStores(device.storage, 'staff')).toContain('Lena Fischer');
  await pressButton('Back');

  await openTab('Settings');
  await pressButton('Sign out');
  await screen.findByText(/roll call list on this device/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);

  await waitFor(() => expect(dumpRollCallStores(device.storage, 'staff')).toBe(''));
});

test('the report says who was accounted for, by whom and when', async () => {
  const marks = [{ ...createFakeMark(PEOPLE[0]), markedAt: '2026-07-01T09:04:00Z' }];
  await openRollCall({ rollCall: { ...RUNNING, isRunning: false, marks } });

  await pressButton('Reports');
  await pressButton(/2 missing/);

  expect(await screen.findByText('Marked safe 10:04 by Rosa Diaz')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Not accounted for 2' })).toBeOnTheScreen();
});
