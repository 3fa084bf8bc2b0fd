import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { pressButton } from '../../test/app/interactions';
import { advanceTime, queryKioskHome } from '../../test/app/kioskActions';
import { renderApp } from '../../test/app/renderApp';
import { renderKiosk } from '../../test/app/renderKiosk';

beforeEach(() => {
  jest.useFakeTimers();
});

describe('the tab bar', () => {
  test('gives an admin four tabs and the Kiosk button', async () => {
    await renderApp({ role: 'admin' });

    expect(screen.getAllByRole('tab')).toHaveLength(4);
    expect(screen.getByRole('button', { name: 'Kiosk' })).toBeOnTheScreen();
  });

  test('opens on Visitors for a receptionist, with no admin entries', async () => {
    await renderApp({ role: 'receptionist' });

    expect(screen.getByRole('tab', { name: 'Visitors' })).toBeSelected();
    expect(screen.getAllByRole('tab')).toHaveLength(2);
    expect(screen.queryByRole('button', { name: 'Kiosk' })).toBeNull();
  });
});

describe('the kiosk', () => {
  test('puts the display in kiosk mode', async () => {
    const { device } = await renderKiosk();

    expect(device.display.setKioskMode).toHaveBeenLastCalledWith(true);
  });

  test('consumes the back button without leaving the screen', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderKiosk();
    await pressButton('Employee clock');
    const [, newestHandler] = addEventListener.mock.lastCall!;

    const isConsumed = await act(async () => newestHandler());

    expect(isConsumed).toBe(true);
    expect(queryKioskHome()).toBeNull();
  });

  test('returns home by itself after a render error', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const { device } = await renderKiosk();
    device.camera.View = () => {
      throw new Error('The camera view failed to render');
    };
    await pressButton('Employee clock');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await advanceTime(3000);

    expect(queryKioskHome()).toBeOnTheScreen();
    expect(device.display.setKioskMode).not.toHaveBeenCalledWith(false);
    consoleError.mockRestore();
  });
});
