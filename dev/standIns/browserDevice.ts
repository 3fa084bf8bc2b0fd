import { version } from '../../package.json';
import type { Device } from '../../src/device/Device';
import type { PreviewControls } from '../preview/previewControls';
import { BrowserDateTimeDialog } from './BrowserDateTimeDialog';
import { browserDocuments } from './browserDocuments';
import { createBrowserStorage } from './browserStorage';
import { createPreviewCamera } from './camera/previewCamera';
import { createSwitchableConnectivity } from './connectivity';
import { createFileStore } from './memoryStorage';
import { browserModelLoader } from './models/browserModels';

export function createBrowserDevice(): { device: Device; controls: PreviewControls } {
  const { camera, controls: cameraControls } = createPreviewCamera();
  // The network and clock settings are in sessionStorage, so they outlast an app restart.
  const isOnline = (): boolean => sessionStorage.getItem('isOnline') !== 'false';
  const connectivity = createSwitchableConnectivity(isOnline());
  let isStorageFull = false;
  const storage = createBrowserStorage(() => isStorageFull);

  return {
    device: {
      appVersion: version,
      developmentServerUrl: `${location.origin}/api`,
      camera,
      models: browserModelLoader,
      storage,
      files: createFileStore(storage.openStore('files')),
      connectivity,
      clock: {
        getEpochMs: () => Date.now() + Number(sessionStorage.getItem('clockOffsetMs')),
        getMonotonicMs: () => performance.now(),
      },
      documents: browserDocuments,
      // A browser page has no system bars and no splash screen.
      display: { setKioskMode: () => {}, hideSplash: async () => {} },
      locale: {
        getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
        getLanguageCodes: () => navigator.languages.map(tag => new Intl.Locale(tag).language),
      },
      DateTimeDialog: BrowserDateTimeDialog,
    },
    controls: {
      camera: cameraControls,
      isOnline,
      setOnline(value) {
        sessionStorage.setItem('isOnline', String(value));
        connectivity.setConnected(value);
      },
      setClockOffset: offsetMs => sessionStorage.setItem('clockOffsetMs', String(offsetMs)),
      setStorageFull(value) {
        isStorageFull = value;
      },
    },
  };
}
