import type { FileStore, KeyValueStore, Storage } from '../../src/device/storage';

function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string | ArrayBuffer>();
  return {
    getString(key) {
      const value = values.get(key);
      return typeof value === 'string' ? value : undefined;
    },
    getBuffer(key) {
      const value = values.get(key);
      return typeof value === 'string' ? undefined : value?.slice(0);
    },
    set: (key, value) => void values.set(key, value.slice(0)),
    remove: key => void values.delete(key),
    // MMKV does not keep insertion order, so the stand-in must not let callers rely on it.
    getAllKeys: () => [...values.keys()].reverse(),
    clearAll: () => values.clear(),
  };
}

export function createMemoryStorage(): Storage {
  const stores: Record<string, KeyValueStore> = {};
  return { openStore: storeId => (stores[storeId] ??= createMemoryStore()) };
}

/** Keeps each file as one value of `store`. */
export function createFileStore(store: KeyValueStore = createMemoryStore()): FileStore {
  return {
    writeFile: async (fileName, content) => store.set(fileName, new Uint8Array(content).buffer),
    deleteFile: async fileName => store.remove(fileName),
    listFileNames: async () => store.getAllKeys(),
    async getFormFile(fileName, mimeType) {
      const content = store.getBuffer(fileName);
      return content ? new File([content], fileName, { type: mimeType }) : null;
    },
  };
}
