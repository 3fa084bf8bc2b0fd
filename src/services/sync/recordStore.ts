import type { KeyValueStore } from '../../device/storage';

/** JSON records with one storage key each. Reads come from memory; writes are synchronous. */
export interface RecordStore<T> {
  get(id: string): T | undefined;
  /** The array is the same until a record changes. */
  getAll(): readonly T[];
  /** Throws, and changes nothing, when the storage is full. An unchanged record is not rewritten. */
  set(id: string, record: T): void;
  remove(id: string): void;
  clear(): void;
}

export function createRecordStore<T>(store: KeyValueStore, collection: string): RecordStore<T> {
  const keyPrefix = `${collection}:`;
  const records = new Map<string, T>();
  let allRecords: T[] | null = null;
  for (const key of store.getAllKeys()) {
    const json = key.startsWith(keyPrefix) ? store.getString(key) : undefined;
    if (json !== undefined) {
      records.set(key.slice(keyPrefix.length), JSON.parse(json));
    }
  }

  function removeRecord(id: string): void {
    if (records.has(id)) {
      store.remove(keyPrefix + id);
      records.delete(id);
      allRecords = null;
    }
  }

  return {
    get: id => records.get(id),
    getAll: () => (allRecords ??= [...records.values()]),
    set(id, record) {
      const json = JSON.stringify(record);
      if (json !== JSON.stringify(records.get(id))) {
        store.set(keyPrefix + id, json);
        records.set(id, record);
        allRecords = null;
      }
    },
    remove: removeRecord,
    clear: () => [...records.keys()].forEach(removeRecord),
  };
}

/** Runs a storage write. Returns false when it throws, which means that the storage is full. */
export function tryWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch (error) {
    console.warn('Storage write failed', error);
    return false;
  }
}
