import { fireEvent, screen } from '@testing-library/react-native';

import { addAttendanceRoutes, createAttendanceRows } from '../../../dev/fakeApi/attendanceRoutes';
import { createFakeApi } from '../../../dev/fakeApi/createFakeApi';
import { addTerminalRoutes, FAKE_TERMINAL } from '../../../dev/fakeApi/terminalRoutes';
import { fillField, pressButton } from '../../../test/app/interactions';
import { renderApp } from '../../../test/app/renderApp';
import type { TerminalResponse, TerminalUpdate, UserRole } from '../../redux/api/generatedApi';
import { comparePin } from '../../services/pin/pinHash';

const OFFLINE_TERMINAL = { ...FAKE_TERMINAL, isOnline: false, isBehind: true };

async function renderWithTerminal(terminal: TerminalResponse, role: UserRole = 'admin') {
  const api = createFakeApi();
  addAttendanceRoutes(api, createAttendanceRows());
  addTerminalRoutes(api).push({ ...terminal });
  return renderApp({ api, role });
}

async function openTerminals(terminal = OFFLINE_TERMINAL) {
  const { api } = await renderWithTerminal(terminal);
  fireEvent.press(await screen.findByText('Attendance'));
  await pressButton('Details');
  await screen.findByText(terminal.label);
  return api;
}

test('a terminal shows its last contact, counts and version', async () => {
  await openTerminals({ ...OFFLINE_TERMINAL, pendingCount: 12, failedCount: 3 });

  for (const text of ['Offline', 'Last seen Mon 2 Mar, 09:00', '12', '3', '1.0.0']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a renamed terminal is listed under its new name', async () => {
  await openTerminals();

  await pressButton('Rename');
  await fillField('Terminal name', ' Loading bay ');
  await pressButton('Save');

  expect(await screen.findByText('Loading bay')).toBeOnTheScreen();
});

test('a new admin PIN is sent as a hash', async () => {
  const api = await openTerminals();

  await pressButton('Change PIN');
  await fillField('Admin PIN', '246802');
  await fillField('Repeat the PIN', '246802');
  await pressButton('Save');
  await screen.findByText('Admin PIN changed');

  const { adminPinHash } = api.listRequests('PATCH /terminals/:id')[0].body as TerminalUpdate;
  expect(await comparePin('246802', adminPinHash!)).toBe(true);
});

test('a revoked terminal leaves the list', async () => {
  await openTerminals();

  await pressButton('Revoke');
  await pressButton('Revoke terminal');

  expect(await screen.findByText('No terminals yet')).toBeOnTheScreen();
});

test('Attendance says when a terminal is behind', async () => {
  await renderWithTerminal(OFFLINE_TERMINAL);

  fireEvent.press(await screen.findByText('Attendance'));

  expect(await screen.findByText('Main entrance: last seen Mon 2 Mar, 09:00')).toBeOnTheScreen();
});

test('the desk says when a terminal has unsent records', async () => {
  await renderWithTerminal({ ...FAKE_TERMINAL, isBehind: true }, 'receptionist');

  expect(await screen.findByText('Main entrance: has unsent punches or visits')).toBeOnTheScreen();
});
