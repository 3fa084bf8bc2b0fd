import type { FileStore } from '../../device/storage';
import type { ItemSummary } from './queueItem';
import { tryWrite } from './recordStore';
import type { SenderContext } from './senderContext';
import type { SyncQueue } from './syncQueue';
import { assertAcknowledged, getRefusalCode } from './terminalClient';

const FILE_NAME_PREFIX = 'photo-';
/** Nothing waits for a photo, so on a slow link it may take longer than an ordinary request. */
const UPLOAD_TIMEOUT_MS = 30_000;

export interface PhotoOutbox {
  /** Returns at once and never throws: a photo must not hold back or lose its punch or visit. */
  enqueuePhoto(photoKey: string, jpeg: Uint8Array, summary: ItemSummary): void;
  sendPendingPhotos(context: SenderContext): Promise<void>;
  /** Deletes the files of photos that were sent or discarded. */
  deleteUnqueuedFiles(): Promise<void>;
}

function getFileName(photoKey: string): string {
  return `${FILE_NAME_PREFIX}${photoKey}.jpg`;
}

export function createPhotoOutbox(files: FileStore, queue: SyncQueue): PhotoOutbox {
  const fileWrites = new Map<string, Promise<void>>();
  // Uploaded photos whose item could not be removed, because the storage was full.
  const uploadedKeys = new Set<string>();

  /** Resolves with a failure code, or with null when the server has the photo. */
  async function uploadPhoto(
    { sendRequest }: SenderContext,
    photoKey: string,
  ): Promise<string | null> {
    await fileWrites.get(photoKey);
    const formFile = await files.getFormFile(getFileName(photoKey), 'image/jpeg');
    if (!formFile) {
      return 'photoNotSaved';
    }
    const form = new FormData();
    form.append('id', photoKey);
    form.append('file', formFile as Blob);
    const response = await sendRequest<{ photoKey: string }>({
      method: 'POST',
      url: '/photos',
      data: form,
      timeout: UPLOAD_TIMEOUT_MS,
    });
    assertAcknowledged(response.photoKey, photoKey);
    return null;
  }

  async function sendPhoto(context: SenderContext, photoKey: string): Promise<void> {
    const failureCode = uploadedKeys.delete(photoKey)
      ? null
      : await uploadPhoto(context, photoKey).catch(getRefusalCode);
    if (failureCode) {
      tryWrite(() => queue.setFailureCode(photoKey, failureCode));
      return;
    }
    if (!tryWrite(() => queue.removeItem(photoKey))) {
      uploadedKeys.add(photoKey);
    }
    // Deleted in either case: this frees the space that the removal needs.
    await files.deleteFile(getFileName(photoKey));
  }

  return {
    enqueuePhoto(photoKey, jpeg, summary) {
      // The item precedes the file, so that a photo that cannot be written is listed as failed.
      if (tryWrite(() => queue.enqueueItem({ ...summary, id: photoKey, type: 'photo' }))) {
        const fileWrite = files
          .writeFile(getFileName(photoKey), jpeg)
          .catch(error => console.warn(`Photo write failed: photoKey=${photoKey}`, error))
          .finally(() => fileWrites.delete(photoKey));
        fileWrites.set(photoKey, fileWrite);
      }
    },
    async sendPendingPhotos(context) {
      for (const { id } of queue.listPendingItems(context.siteId, ['photo'])) {
        await sendPhoto(context, id);
      }
    },
    async deleteUnqueuedFiles() {
      const fileNames = await files.listFileNames();
      const queuedFileNames = new Set(queue.listItems().map(item => getFileName(item.id)));
      for (const fileName of fileNames) {
        if (fileName.startsWith(FILE_NAME_PREFIX) && !queuedFileNames.has(fileName)) {
          await files.deleteFile(fileName);
        }
      }
    },
  };
}
