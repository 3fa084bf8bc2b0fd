import { screen } from '@testing-library/react-native';

import { chooseOption, pressButton } from '../../../test/app/interactions';
import { renderApp } from '../../../test/app/renderApp';
import { renderSettings } from '../../../test/app/renderSettings';
import { createTestDevice } from '../../../test/app/testDevice';

async function selectLanguage(languageName: string) {
  await pressButton(/Language/);
  await chooseOption(languageName);
}

test.each([
  ['Español', 'Este dispositivo'],
  ['हिन्दी', 'यह डिवाइस'],
  ['বাংলা', 'এই ডিভাইস'],
])('selecting %s translates the open screen', async (languageName, expectedText) => {
  await renderSettings();

  await selectLanguage(languageName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the selected language persists across a restart', async () => {
  const { restartApp } = await renderSettings();
  await selectLanguage('Español');
  await screen.findByText('Este dispositivo');

  await restartApp();

  expect(await screen.findByRole('tab', { name: 'Ajustes' })).toBeOnTheScreen();
});

test.each([
  [['fr', 'hi', 'en'], 'Lintel में आपका स्वागत है'],
  [['fr'], 'Welcome to Lintel'],
])('a fresh install with device languages %p shows %p', async (languageCodes, expectedText) => {
  const device = createTestDevice();
  device.locale.getLanguageCodes = () => languageCodes;

  await renderApp({ device });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
