import '../../../test/native/mockNativeLibraries';

import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import {
  createNativeConnectivity,
  getDevelopmentServerUrl,
  nativeClock,
  nativeDisplay,
} from './nativeSystem';
import NativeLintelSystem from './specs/NativeLintelSystem';

test('a debug build defaults to a server on the Metro host', () => {
  expect(getDevelopmentServerUrl()).toBe('http://10.0.2.2:8000');
});

test('a release build has no default server', () => {
  const development = jest.replaceProperty(globalThis, '__DEV__', false);

  const serverUrl = getDevelopmentServerUrl();

  development.restore();
  expect(serverUrl).toBeNull();
});

test('NetInfo probes no third-party address', () => {
  createNativeConnectivity();

  const [[configuration]] = jest.mocked(NetInfo.configure).mock.calls;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected=%s without internet access is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNativeConnectivity().subscribe(listener);
  const [[reportState]] = jest.mocked(NetInfo.addEventListener).mock.calls;

  reportState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('the monotonic clock is the one that includes time asleep', () => {
  jest.mocked(NativeLintelSystem.getElapsedRealtimeMs).mockReturnValueOnce(86_400_000);

  expect(nativeClock.getMonotonicMs()).toBe(86_400_000);
});

test.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('setKioskMode(%s) sets the system bars and the display timeout', (isEnabled, expectedCall) => {
  nativeDisplay.setKioskMode(isEnabled);

  expect(NativeLintelSystem.setKioskMode).toHaveBeenCalledWith(isEnabled);
  expect(expectedCall).toHaveBeenCalled();
});
