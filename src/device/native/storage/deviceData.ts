import { DocumentDirectoryPath, mkdir, readdir } from '@dr.pogodin/react-native-fs';

import type { Device } from '../../Device';
import { createEncryptionKey, readEncryptionKey } from './encryptionKey';
import { deletePath } from './fileSystem';
import { createMmkvStorage } from './mmkvStorage';
import { createNativeFileStore } from './nativeFileStore';

const DATA_DIRECTORY = `${DocumentDirectoryPath}/data`;
const STORE_DIRECTORY = `${DATA_DIRECTORY}/stores`;
const FILE_DIRECTORY = `${DATA_DIRECTORY}/files`;

/** Rejects with an EncryptionKeyError, and changes nothing, when the stores cannot be decrypted. */
export async function openDeviceData(): Promise<Pick<Device, 'storage' | 'files'>> {
  await mkdir(DATA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  await Promise.all([mkdir(STORE_DIRECTORY), mkdir(FILE_DIRECTORY)]);

  // With a wrong key, MMKV opens a store as empty and overwrites it, unsent punches included.
  const hasStores = (await readdir(STORE_DIRECTORY)).length > 0;
  const encryptionKey = hasStores ? await readEncryptionKey() : await createEncryptionKey();

  return {
    storage: createMmkvStorage(STORE_DIRECTORY, encryptionKey),
    files: createNativeFileStore(FILE_DIRECTORY),
  };
}

/** The recovery from a permanently lost key. No store may be open. */
export function eraseDeviceData(): Promise<void> {
  return deletePath(DATA_DIRECTORY);
}
