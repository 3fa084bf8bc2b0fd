/** Mocks react-native-mmkv. The library's own mock has no key, no file and no failures. */
import type { Configuration } from 'react-native-mmkv';

import { disk } from './fileSystemMock';

const contentsByPath = new Map<
  string,
  { key: string; values: Map<string, string | ArrayBuffer> }
>();

export function createMMKV({ id, path, encryptionKey = '', encryptionType }: Configuration) {
  if (Buffer.byteLength(encryptionKey) > (encryptionType === 'AES-256' ? 32 : 16)) {
    throw new Error('Failed to create MMKV instance! `encryptionKey` is too long');
  }
  const filePath = `${path}/${id}`;
  const stored = disk.files.has(filePath) ? contentsByPath.get(filePath) : undefined;
  // A wrong key raises no error: the store opens empty and its content is lost.
  const values = stored?.key === encryptionKey ? stored.values : new Map();
  contentsByPath.set(filePath, { key: encryptionKey, values });
  disk.files.set(filePath, Buffer.alloc(0)).set(`${filePath}.crc`, Buffer.alloc(0));

  return {
    getString: (key: string) => values.get(key),
    getBuffer: (key: string) => values.get(key),
    getAllKeys: () => [...values.keys()],
    contains: (key: string) => values.has(key),
    set(key: string, value: string | ArrayBuffer) {
      if (disk.isFull || key === '') {
        throw new Error(`Failed to set value for key "${key}"!`);
      }
      values.set(key, value.slice(0));
    },
    remove: (key: string) => !disk.isFull && values.delete(key),
    clearAll: () => values.clear(),
  };
}
