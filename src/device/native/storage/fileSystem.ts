import { exists, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';

export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Deletes a file or a directory tree. Does nothing when `path` does not exist. */
export async function deletePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    // Android reports a missing file without an error code.
    if (await exists(path)) {
      throw error;
    }
  }
}

/** Leaves no truncated file behind when the storage is full. */
export async function writeBytes(path: string, content: Uint8Array): Promise<void> {
  try {
    await writeFile(path, fromByteArray(content), 'base64');
  } catch (error) {
    await deletePath(path);
    throw error;
  }
}
