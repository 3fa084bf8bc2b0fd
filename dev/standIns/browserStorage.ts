import { fromByteArray, toByteArray } from 'base64-js';

import type { KeyValueStore, Storage } from '../../src/device/storage';

function openBrowserStore(storeId: string, isFull: () => boolean): KeyValueStore {
  const prefix = `lintel/${storeId}/`;
  const getString = (key: string): string | undefined =>
    localStorage.getItem(prefix + key) ?? undefined;
  const removeValue = (key: string): void => localStorage.removeItem(prefix + key);
  const getAllKeys = (): string[] =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));

  return {
    getString,
    getAllKeys,
    getBuffer(key) {
      const base64 = getString(key);
      return base64 === undefined ? undefined : new Uint8Array(toByteArray(base64)).buffer;
    },
    set(key, value) {
      if (isFull()) {
        throw new Error(`Storage is full: cannot write key "${key}" of store "${storeId}"`);
      }
      const text = typeof value === 'string' ? value : fromByteArray(new Uint8Array(value));
      localStorage.setItem(prefix + key, text);
    },
    remove: removeValue,
    clearAll: () => getAllKeys().forEach(removeValue),
  };
}

/** Unencrypted, and survives a page reload, which is the preview's app restart. */
export function createBrowserStorage(isFull: () => boolean): Storage {
  return { openStore: storeId => openBrowserStore(storeId, isFull) };
}
