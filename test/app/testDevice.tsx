import { TextInput } from 'react-native';

import { createScriptedCamera } from '../../dev/standIns/camera/scriptedCamera';
import { createSwitchableConnectivity } from '../../dev/standIns/connectivity';
import { createFileStore, createMemoryStorage } from '../../dev/standIns/memoryStorage';
import type { DateTimeDialogProps, PickedDocument } from '../../src/device/Device';

export const TEST_SERVER_URL = 'https://lintel.test';

/** Changing the text of "System picker" confirms that value. */
function TestDateTimeDialog({ value, onConfirm }: DateTimeDialogProps) {
  return <TextInput aria-label="System picker" value={value} onChangeText={onConfirm} />;
}

/** The clock runs from `now`, with real timers and with Jest's. */
export function createTestDevice({ now }: { now?: string } = {}) {
  const { camera, models, controls } = createScriptedCamera();
  const clockOffsetMs = now ? Date.parse(now) - Date.now() : 0;
  return {
    appVersion: '1.0.0',
    developmentServerUrl: TEST_SERVER_URL as string | null,
    camera,
    cameraControls: controls,
    models,
    storage: createMemoryStorage(),
    files: createFileStore(),
    connectivity: createSwitchableConnectivity(),
    clock: { getEpochMs: () => Date.now() + clockOffsetMs, getMonotonicMs: () => Date.now() },
    documents: {
      pickSpreadsheet: jest.fn(async (): Promise<PickedDocument | null> => null),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    display: { setKioskMode: jest.fn(), hideSplash: jest.fn().mockResolvedValue(undefined) },
    locale: { getTimeZone: () => 'Europe/London', getLanguageCodes: () => ['en'] },
    DateTimeDialog: TestDateTimeDialog,
  };
}

export type TestDevice = ReturnType<typeof createTestDevice>;
