/** Encrypted and synchronous. A write that cannot be stored throws. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  getBuffer(key: string): ArrayBuffer | undefined;
  set(key: string, value: string | ArrayBuffer): void;
  remove(key: string): void;
  /** The order of the keys is unspecified. */
  getAllKeys(): string[];
  clearAll(): void;
}

export interface Storage {
  /** Each `storeId` is a separate file. Repeated calls return the same store. */
  openStore(storeId: string): KeyValueStore;
}

/** A value for `FormData.append` that sends a file's content. */
export type FormFile = Blob | { uri: string; name: string; type: string };

/** Private files that survive a restart and are not in the cache directory. */
export interface FileStore {
  writeFile(fileName: string, content: Uint8Array): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  /** Resolves with null when the file does not exist. */
  getFormFile(fileName: string, mimeType: string): Promise<FormFile | null>;
}
