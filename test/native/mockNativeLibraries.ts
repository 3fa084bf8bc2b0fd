/** Import this before any module of src/device/native. It resets every mock before each test. */
import { AppState, Image, NativeModules, Platform, type AppStateStatus } from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import { resetDisk } from './fileSystemMock';
import { resetKeychain } from './keychainMock';
import { IOS_BUNDLE_URL, resetTflite } from './tfliteMock';
import { resetCamera } from './visionCameraMock';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./fileSystemMock'));
jest.mock('react-native-keychain', () => jest.requireActual('./keychainMock'));
jest.mock('react-native-mmkv', () => jest.requireActual('./mmkvMock'));
jest.mock('react-native-fast-tflite', () => jest.requireActual('./tfliteMock'));
jest.mock('../../assets/models/face_embedding.tflite', () => 'face_embedding');
jest.mock('../../assets/models/face_liveness.tflite', () => 'face_liveness');

for (const suffix of ['', '-barcode-scanner', '-face-detector', '-worklets']) {
  jest.doMock(`react-native-vision-camera${suffix}`, () =>
    jest.requireActual('./visionCameraMock'),
  );
}
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  ...jest.requireActual('./workletRuntimeMock'),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(listener => {
    listener({ isConnected: true });
    return jest.fn();
  }),
}));
jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual('../../node_modules/@react-native-documents/picker/src/errors'),
  ...jest.requireActual('../../node_modules/@react-native-documents/picker/src/fileTypes'),
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));
jest.mock('react-native-localize', () => ({
  getTimeZone: () => 'Europe/London',
  getLocales: () => [{ languageCode: 'en' }],
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('../../src/device/native/specs/NativeLintelSystem', () => ({
  getAppVersion: () => '1.0.0',
  getElapsedRealtimeMs: jest.fn(() => performance.now()),
  setKioskMode: jest.fn(),
  syncFile: jest.fn(async () => {}),
}));

export const PLATFORMS = ['android', 'ios'] as const;

/** Also resolves assets as a release build of that platform does. */
export function setPlatform(platform: (typeof PLATFORMS)[number]) {
  Platform.OS = platform;
  Image.resolveAssetSource = name => ({
    uri:
      platform === 'android'
        ? `assets_models_${name}`
        : `${IOS_BUNDLE_URL}/assets/assets/models/${name}.tflite`,
    width: 0,
    height: 0,
    scale: 1,
  });
}

const appStateListeners = new Set<(state: AppStateStatus) => void>();

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  appStateListeners.forEach(listener => listener(state));
}

AppState.addEventListener = (_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => void appStateListeners.delete(listener) };
};
NativeModules.SourceCode.getConstants = () => ({ scriptURL: 'http://10.0.2.2:8081/index.bundle' });
Object.assign(globalThis, { FormData: NativeFormData });

beforeEach(() => {
  jest.clearAllMocks();
  resetDisk();
  resetKeychain();
  resetTflite();
  resetCamera();
  setPlatform('ios');
  setAppState('active');
});
