import { exists, readdir } from '@dr.pogodin/react-native-fs';

import type { FileStore } from '../../storage';
import NativeLintelSystem from '../specs/NativeLintelSystem';
import { deletePath, toFileUri, writeBytes } from './fileSystem';

export function createNativeFileStore(directory: string): FileStore {
  return {
    async writeFile(fileName, content) {
      const path = `${directory}/${fileName}`;
      await writeBytes(path, content);
      await NativeLintelSystem.syncFile(path);
    },
    deleteFile: fileName => deletePath(`${directory}/${fileName}`),
    listFileNames: () => readdir(directory),
    async getFormFile(fileName, mimeType) {
      const path = `${directory}/${fileName}`;
      return (await exists(path)) ? { uri: toFileUri(path), name: fileName, type: mimeType } : null;
    },
  };
}
