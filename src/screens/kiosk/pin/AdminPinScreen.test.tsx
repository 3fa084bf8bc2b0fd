import { screen } from '@testing-library/react-native';

import { FAKE_ADMIN_PIN } from '../../../../dev/fakeApi/kioskRoutes';
import { pressButton } from '../../../../test/app/interactions';
import { advanceTime, openAdminPrompt, pressDigits } from '../../../../test/app/kioskActions';
import { renderKiosk } from '../../../../test/app/renderKiosk';

beforeEach(() => {
  jest.useFakeTimers();
});

async function lockAdminPrompt() {
  openAdminPrompt();
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    pressDigits('000000');
    await screen.findByLabelText('0 digits entered');
  }
}

test('a short press on the corner opens nothing', async () => {
  await renderKiosk();

  await pressButton('Admin access');

  expect(screen.queryByText('Enter the admin PIN')).toBeNull();
});

test('the admin PIN opens the terminal menu', async () => {
  await renderKiosk();

  openAdminPrompt();
  pressDigits(FAKE_ADMIN_PIN);

  expect(await screen.findByRole('button', { name: 'Sync now' })).toBeOnTheScreen();
});

test('five wrong attempts lock the prompt, also after a restart', async () => {
  const { restartApp } = await renderKiosk();
  await lockAdminPrompt();

  await restartApp();
  openAdminPrompt();

  expect(screen.getByRole('alert')).toHaveTextContent(/Try again in 5 minutes/);
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

test('the open prompt unlocks after five minutes', async () => {
  await renderKiosk();
  await lockAdminPrompt();
  await advanceTime(290_000);
  openAdminPrompt();
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();

  await advanceTime(11_000);

  expect(screen.getByRole('button', { name: '1' })).toBeEnabled();
});
