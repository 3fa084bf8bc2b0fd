import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeApiError } from '../../../dev/fakeApi/fakeRouter';
import { chooseOption, fillField, openTab, pressButton } from '../../../test/app/interactions';
import { renderSettings } from '../../../test/app/renderSettings';

async function stepThreshold(buttonName: string, stepCount: number) {
  await pressButton(/^Match threshold/);
  const button = await screen.findByRole('button', { name: buttonName });
  for (let step = 0; step < stepCount; step += 1) {
    fireEvent.press(button);
  }
}

describe('match threshold', () => {
  test('0.78 is saved without a question', async () => {
    const { site } = await renderSettings();

    await stepThreshold('Lower', 2);
    await pressButton('Save');

    await screen.findByText('Match threshold set to 0.78');
    expect(site.matchThreshold).toBe(0.78);
  });

  test('0.77 is saved only after confirmation', async () => {
    const { site } = await renderSettings();
    await stepThreshold('Lower', 3);

    await pressButton('Save');
    await screen.findByText('Lower the threshold to 0.77?');
    expect(site.matchThreshold).toBe(0.8);

    await pressButton('Use 0.77');
    await screen.findByText('Match threshold set to 0.77');
    expect(site.matchThreshold).toBe(0.77);
  });

  test.each([
    ['Raise', 15, '0.95'],
    ['Lower', 20, '0.60'],
  ])('%s stops after %i steps at %s', async (buttonName, stepCount, limit) => {
    await renderSettings();

    await stepThreshold(buttonName, stepCount + 1);

    expect(screen.getByText(limit)).toBeOnTheScreen();
  });
});

describe('switches', () => {
  test('PIN fallback is saved at once', async () => {
    const { site } = await renderSettings();

    fireEvent.press(screen.getByRole('switch', { name: 'PIN fallback' }));

    await waitFor(() => expect(site.pinFallback).toBe(false));
  });

  test('a switch that was not saved returns to its stored value', async () => {
    const { api } = await renderSettings();
    api.setReachable(false);

    fireEvent.press(screen.getByRole('switch', { name: 'PIN fallback' }));

    await screen.findByText(/^The setting wasn't saved. No connection/);
    await waitFor(() => expect(screen.getByRole('switch', { name: 'PIN fallback' })).toBeChecked());
  });

  test('turning liveness off names the consequence first', async () => {
    const { site } = await renderSettings();

    fireEvent.press(screen.getByRole('switch', { name: 'Liveness check' }));

    expect(await screen.findByText(/^Anyone holding a photo/)).toBeOnTheScreen();
    expect(site.livenessEnabled).toBe(true);
  });
});

test('the agreement can be edited', async () => {
  const { site } = await renderSettings();

  await pressButton('Visitor agreement');
  await fillField('What visitors accept when they check in', 'No photos.\nWear the badge.');
  await pressButton('Save');

  await screen.findByText('Agreement saved');
  expect(site.agreementText).toBe('No photos.\nWear the badge.');
});

test('a wrong current password is shown at its field', async () => {
  const { api } = await renderSettings();
  api.failRoute(
    'POST /auth/change-password',
    new FakeApiError(422, 'wrongPassword', 'currentPassword'),
  );

  await pressButton('Change password');
  await fillField('Current password', 'mistyped');
  await fillField('New password', 'a new password');
  await pressButton('Save new password');

  expect(await screen.findByText("This isn't your current password.")).toBeOnTheScreen();
});

test('the theme survives a restart', async () => {
  const { restartApp } = await renderSettings();
  await pressButton(/^Theme/);
  await chooseOption('Light');
  await screen.findByRole('button', { name: /Light/ });

  await restartApp();
  await openTab('Settings');

  expect(await screen.findByText('Light')).toBeOnTheScreen();
});

test('signing out works offline', async () => {
  const { api } = await renderSettings();
  api.setReachable(false);

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);

  expect(await screen.findByText('Welcome to Lintel')).toBeOnTheScreen();
});

test('a receptionist has no site or organisation settings', async () => {
  await renderSettings('receptionist');

  expect(screen.queryAllByText(/Match threshold|Terminals|Audit log|agreement/)).toEqual([]);
});

test('the refusal to remove the last admin is explained', async () => {
  const { api } = await renderSettings();
  api.failRoute('DELETE /users/:id', new FakeApiError(409, 'lastAdmin'));

  await pressButton('Admins and receptionists');
  await pressButton(/Maya Lindqvist/);
  await pressButton('Remove access');
  await pressButton('Remove');

  expect(await screen.findByText(/needs at least one admin/)).toBeOnTheScreen();
});
