import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore, Storage } from '../../storage';
import NativeLintelSystem from '../specs/NativeLintelSystem';

/**
 * MMKV appends to a memory map and leaves write-back to the kernel, so a power cut could lose the
 * last 30 seconds. The returned function schedules one fsync for all writes of the current task.
 */
function createFlushScheduler(storePath: string): () => void {
  let isScheduled = false;

  async function flushStore(): Promise<void> {
    isScheduled = false;
    await NativeLintelSystem.syncFile(storePath);
    await NativeLintelSystem.syncFile(`${storePath}.crc`);
  }

  return () => {
    if (!isScheduled) {
      isScheduled = true;
      Promise.resolve().then(flushStore).catch(console.error);
    }
  };
}

function openMmkvStore(directory: string, storeId: string, encryptionKey: string): KeyValueStore {
  const mmkv = createMMKV({
    id: storeId,
    path: directory,
    encryptionKey,
    encryptionType: 'AES-256',
    // By default, one checksum error discards the whole file.
    recoveryStrategy: 'recover-on-error',
  });
  const scheduleFlush = createFlushScheduler(`${directory}/${storeId}`);

  return {
    getString: key => mmkv.getString(key),
    getBuffer: key => mmkv.getBuffer(key),
    getAllKeys: () => mmkv.getAllKeys(),
    set(key, value) {
      mmkv.set(key, value);
      scheduleFlush();
    },
    remove(key) {
      // A removal appends a record. When that fails, MMKV returns false, as for an absent key.
      if (!mmkv.remove(key) && mmkv.contains(key)) {
        throw new Error(`Cannot remove key=${key} from storeId=${storeId}`);
      }
      scheduleFlush();
    },
    clearAll() {
      mmkv.clearAll();
      scheduleFlush();
    },
  };
}

export function createMmkvStorage(directory: string, encryptionKey: string): Storage {
  const storesById = new Map<string, KeyValueStore>();

  return {
    openStore(storeId) {
      const store = storesById.get(storeId) ?? openMmkvStore(directory, storeId, encryptionKey);
      storesById.set(storeId, store);
      return store;
    },
  };
}
