import { createFileStore } from '../../dev/standIns/memoryStorage';
import type { KeyValueStore } from '../../src/device/storage';
import type { Transport } from '../../src/services/api/transport';
import { createTerminalService } from '../../src/services/terminal/terminalService';
import type { PairedDevice } from './pairedDevice';

/**
 * One run of the app, which crashes after `writeLimit` storage writes. The crash can fall between
 * any two writes, and nothing that the run does afterwards reaches the device.
 */
export function startCrashingApp(device: PairedDevice, transport: Transport, writeLimit: number) {
  let writeCount = 0;
  const hasCrashed = () => writeCount > writeLimit;

  function admitWrite() {
    writeCount += 1;
    if (hasCrashed()) {
      service.stop();
    }
    return !hasCrashed();
  }

  function openStore(storeId: string): KeyValueStore {
    const store = device.storage.openStore(storeId);
    return {
      ...store,
      set: (key, value) => admitWrite() && store.set(key, value),
      remove: key => admitWrite() && store.remove(key),
    };
  }

  const files = createFileStore(openStore('files'));
  const service = createTerminalService({
    device: { ...device, storage: { openStore }, files },
    transport,
  });
  service.start();
  return { service, hasCrashed };
}
