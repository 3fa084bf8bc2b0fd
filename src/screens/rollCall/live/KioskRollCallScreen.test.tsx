import { screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../../dev/fakeApi/createFakeApi';
import { FAKE_ADMIN_PIN } from '../../../../dev/fakeApi/kioskRoutes';
import { addRollCallRoutes, createFakePerson } from '../../../../dev/fakeApi/rollCallRoutes';
import { pressButton } from '../../../../test/app/interactions';
import {
  advanceTime,
  openAdminPrompt,
  pressDigits,
  queryKioskHome,
} from '../../../../test/app/kioskActions';
import { renderKiosk } from '../../../../test/app/renderKiosk';

beforeEach(async () => {
  // bcryptjs yields through setImmediate.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const api = createFakeApi();
  const visitor = createFakePerson('Lena Fischer', { kind: 'visitor', phone: '07700 900123' });
  addRollCallRoutes(api, { people: [visitor] });
  await renderKiosk({ api });
  openAdminPrompt();
  pressDigits(FAKE_ADMIN_PIN);
  await pressButton(/Emergency roll call/);
  await screen.findByText('Lena Fischer');
});

afterEach(() => jest.useRealTimers());

test('an idle list closes after a minute', async () => {
  await advanceTime(61_000);

  expect(queryKioskHome()).toBeOnTheScreen();
});

test('a roll call stays open while it runs, and closes a minute after its end', async () => {
  await pressButton('Start roll call');
  await advanceTime(120_000);
  expect(screen.getByText('1 missing')).toBeOnTheScreen();

  await pressButton('End roll call');
  await pressButton('End and keep report');
  await advanceTime(61_000);

  expect(queryKioskHome()).toBeOnTheScreen();
});

test("a visitor's number is shown without a way into the dialler", () => {
  expect(screen.getByText('07700 900123')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Call Lena Fischer' })).toBeNull();
});
