import { CachesDirectoryPath, mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import Share from 'react-native-share';

import type { Documents, PickedDocument, SharedFile } from '../Device';
import { deletePath, toFileUri, writeBytes } from './storage/fileSystem';

const IMPORT_PATH = `${CachesDirectoryPath}/import`;
/** Android's share provider exposes only the cache directory. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/export`;

/** Mail and cloud apps often label a CSV file as plain text or as an Excel file. */
const SPREADSHEET_TYPES = [types.csv, types.xlsx, types.xls, types.plainText].flat();

/**
 * An import uploads the file twice, for the preview and to save. iOS deletes the picker's copy
 * in between, and Android sends a wrong Content-Length for a streamed `content://` URI.
 */
async function copyPickedFile(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy uri=${uri}: ${copy.copyError}`);
  }

  // The copy is in a new random directory, which nothing would find to delete later.
  const copyPath = decodeURIComponent(copy.localUri);
  await deletePath(IMPORT_PATH);
  await moveFile(copyPath, IMPORT_PATH);
  await deletePath(copyPath.slice(0, copyPath.lastIndexOf('/')));
  return toFileUri(IMPORT_PATH);
}

async function pickSpreadsheet(): Promise<PickedDocument | null> {
  try {
    const [pickedFile] = await pick({ type: SPREADSHEET_TYPES });
    const fileName = pickedFile.name ?? 'import';
    // keepLocalCopy refuses an empty file on Android; the server explains that case to the user.
    const uri = pickedFile.size === 0 ? pickedFile.uri : await copyPickedFile(pickedFile.uri);
    return {
      fileName,
      byteCount: pickedFile.size,
      // Android refuses a multipart file that has no type.
      formFile: { uri, name: fileName, type: pickedFile.type ?? 'application/octet-stream' },
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so it stays until the next export.
  await deletePath(EXPORT_DIRECTORY);
  await mkdir(EXPORT_DIRECTORY);
  const path = `${EXPORT_DIRECTORY}/${fileName.replace(/[\\/:*?"<>|]/g, '-')}`;
  await writeBytes(path, content);
  await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false });
}

/** Deletes the last imported and the last exported file. */
export async function deleteTemporaryDocuments(): Promise<void> {
  await Promise.all([deletePath(IMPORT_PATH), deletePath(EXPORT_DIRECTORY)]);
}

export const nativeDocuments: Documents = { pickSpreadsheet, shareFile };
