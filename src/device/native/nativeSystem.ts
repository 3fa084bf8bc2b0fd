import NetInfo from '@react-native-community/netinfo';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { NativeModules, StatusBar } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getLocales, getTimeZone } from 'react-native-localize';

import type { Connectivity, Display, Locale, SystemClock } from '../Device';
import NativeLintelSystem from './specs/NativeLintelSystem';

const DEVELOPMENT_SERVER_PORT = 8000;

/** A debug build expects the server on the machine that serves its bundle. */
export function getDevelopmentServerUrl(): string | null {
  if (!__DEV__) {
    return null;
  }
  const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
  const metroHost = /^https?:\/\/([^/:]+)/.exec(bundleUrl)?.[1] ?? 'localhost';
  return `http://${metroHost}:${DEVELOPMENT_SERVER_PORT}`;
}

export function createNativeConnectivity(): Connectivity {
  // By default, NetInfo polls a Google address. Only the Lintel server's reachability matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown, which must not hold back a request.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

export const nativeClock: SystemClock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => NativeLintelSystem.getElapsedRealtimeMs(),
};

export const nativeDisplay: Display = {
  setKioskMode(isEnabled) {
    StatusBar.setHidden(isEnabled);
    NativeLintelSystem.setKioskMode(isEnabled);
    if (isEnabled) {
      activateKeepAwake();
    } else {
      deactivateKeepAwake();
    }
  },
  hideSplash: () => BootSplash.hide({ fade: true }),
};

export const nativeLocale: Locale = {
  getTimeZone,
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
};
