import { act, screen } from '@testing-library/react-native';

import { chooseOption, pressButton } from '../../../../test/app/interactions';
import { advanceTime } from '../../../../test/app/kioskActions';
import { renderKiosk } from '../../../../test/app/renderKiosk';
import { createI18n } from '../../../i18n/createI18n';

const ENGLISH_DATE = 'Tuesday 12 January';

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-12T08:57:00Z') });
});

async function selectSpanish() {
  await pressButton('Change language');
  await chooseOption('Español');
  await screen.findByText(/12 de enero/);
}

test('the clock shows the time in the site zone', async () => {
  await renderKiosk({ site: { timeZone: 'Asia/Kolkata' } });

  expect(screen.getByText('14:27')).toBeOnTheScreen();
});

test('markup in the site name stays text', async () => {
  await renderKiosk({ site: { name: 'R&D <b>North</b>' } });

  expect(screen.getByText('Welcome to R&D <b>North</b>')).toBeOnTheScreen();
});

test('a banner appears when the connection is lost', async () => {
  const { setOnline } = await renderKiosk();

  act(() => setOnline(false));

  expect(await screen.findByText('Offline – punches saved on this tablet')).toBeOnTheScreen();
});

test('a chosen language ends when that person returns to the home screen', async () => {
  const { t } = createI18n('es');
  await renderKiosk();
  await selectSpanish();

  await pressButton(t('kiosk:home.employeeTitle'));
  await pressButton(t('actions.back'));

  expect(await screen.findByText(ENGLISH_DATE)).toBeOnTheScreen();
});

test('a chosen language ends when that person walks away', async () => {
  await renderKiosk();
  await selectSpanish();

  await advanceTime(31_000);

  expect(screen.getByText(ENGLISH_DATE)).toBeOnTheScreen();
});
