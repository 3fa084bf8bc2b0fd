import { fromByteArray } from 'base64-js';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

/** Installed by react-native-get-random-values, which has no type declarations. */
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

const KEYCHAIN_SERVICE = 'app.lintel.storage';
/** MMKV takes its key as text of at most 32 bytes, which is 24 bytes in base64. */
const KEY_BYTE_COUNT = 24;

/** Stores exist, but the key that decrypts them is missing or cannot be read at present. */
export class EncryptionKeyError extends Error {}

export async function readEncryptionKey(): Promise<string> {
  const entry = await getGenericPassword({ service: KEYCHAIN_SERVICE }).catch((error: Error) => {
    throw new EncryptionKeyError(`Cannot read service=${KEYCHAIN_SERVICE}: ${error.message}`);
  });
  if (!entry) {
    throw new EncryptionKeyError(`The Keychain has no entry for service=${KEYCHAIN_SERVICE}`);
  }
  return entry.password;
}

/** Replaces any earlier key, such as one that iOS kept from a previous installation. */
export async function createEncryptionKey(): Promise<string> {
  const key = fromByteArray(crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT)));
  await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  await setGenericPassword('mmkv', key, {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  // Nothing may be encrypted with a key that the next start cannot read.
  return readEncryptionKey();
}
