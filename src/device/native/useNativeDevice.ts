import { useCallback, useEffect, useState } from 'react';

import type { Device } from '../Device';
import { createNativeDevice } from './createNativeDevice';
import { eraseDeviceData } from './storage/deviceData';
import { EncryptionKeyError } from './storage/encryptionKey';

/** A kiosk that restarts unattended has nobody to press the retry button. */
export const STARTUP_RETRY_INTERVAL_MS = 15_000;

type StartupState =
  | { phase: 'loading' }
  | { phase: 'ready'; device: Device }
  | { phase: 'failed' | 'retrying'; isKeyUnavailable: boolean };

interface NativeDeviceStartup {
  state: StartupState;
  openDevice(options?: { shouldEraseData: boolean }): Promise<void>;
}

export function useNativeDevice(): NativeDeviceStartup {
  const [state, setState] = useState<StartupState>({ phase: 'loading' });

  const openDevice = useCallback<NativeDeviceStartup['openDevice']>(async options => {
    setState(current => (current.phase === 'failed' ? { ...current, phase: 'retrying' } : current));
    try {
      if (options?.shouldEraseData) {
        await eraseDeviceData();
      }
      setState({ phase: 'ready', device: await createNativeDevice() });
    } catch (error) {
      console.error(error);
      setState({ phase: 'failed', isKeyUnavailable: error instanceof EncryptionKeyError });
    }
  }, []);

  useEffect(() => {
    void openDevice();
  }, [openDevice]);

  useEffect(() => {
    if (state.phase !== 'failed') {
      return undefined;
    }
    const timer = setTimeout(() => openDevice(), STARTUP_RETRY_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [state, openDevice]);

  return { state, openDevice };
}
