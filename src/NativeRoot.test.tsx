import '../test/native/mockNativeLibraries';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import BootSplash from 'react-native-bootsplash';

import { disk } from '../test/native/fileSystemMock';
import { keychain } from '../test/native/keychainMock';
import { App } from './App';
import { openDeviceData } from './device/native/storage/deviceData';
import { STARTUP_RETRY_INTERVAL_MS } from './device/native/useNativeDevice';
import { NativeRoot } from './NativeRoot';

jest.mock('./App', () => ({ App: jest.fn(() => null) }));

function pressButton(name: string) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

function getQueuedPunch() {
  const [[{ device }]] = jest.mocked(App).mock.calls;
  return device.storage.openStore('queue').getString('punch');
}

describe('when the Keychain is unavailable at start', () => {
  beforeEach(async () => {
    jest.useFakeTimers();
    jest.spyOn(console, 'error').mockImplementation();
    (await openDeviceData()).storage.openStore('queue').set('punch', 'in');
    keychain.isAvailable = false;
    render(<NativeRoot />);
    await screen.findByText("Lintel couldn't start");
    keychain.isAvailable = true;
  });

  test('replaces the splash with an explanation', () => {
    expect(BootSplash.hide).toHaveBeenCalled();
    expect(screen.getByText(/Nothing has been erased/)).toBeOnTheScreen();
  });

  test('opens the app with its data after a retry', async () => {
    await pressButton('Try again');

    expect(getQueuedPunch()).toBe('in');
  });

  test('retries by itself', async () => {
    await act(() => jest.advanceTimersByTimeAsync(STARTUP_RETRY_INTERVAL_MS));

    expect(getQueuedPunch()).toBe('in');
  });

  test('erases nothing without a confirmation', async () => {
    await pressButton('Erase and set up again');
    await pressButton('Cancel');

    expect(disk.files.size).toBeGreaterThan(0);
  });

  test('opens the app empty after a confirmed erasure of data whose key is lost', async () => {
    keychain.entries.clear();

    await pressButton('Erase and set up again');
    await pressButton('Erase data');

    expect(getQueuedPunch()).toBeUndefined();
  });
});
