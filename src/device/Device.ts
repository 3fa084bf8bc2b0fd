import type { ComponentType } from 'react';

import type { Camera } from './camera';
import type { ModelLoader } from './models';
import type { FileStore, FormFile, Storage } from './storage';

export interface Connectivity {
  /** Reports whether a network interface is up, at once and on change. Returns the unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface SystemClock {
  /** The wall clock, which the user or a power cut can change. */
  getEpochMs(): number;
  /** Never decreases. Its origin is unspecified and changes when the app restarts. */
  getMonotonicMs(): number;
}

/** Values are wall-clock text, YYYY-MM-DD or HH:mm, so the device's time zone has no effect. */
export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface PickedDocument {
  fileName: string;
  byteCount: number | null;
  formFile: FormFile;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: Uint8Array;
}

export interface Documents {
  /** Offers CSV and XLSX files. Resolves with null when the user cancels. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
  /** Opens the share sheet. Also resolves when the user dismisses it. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface Display {
  /** Kiosk mode hides the system bars and keeps the display awake. */
  setKioskMode(isEnabled: boolean): void;
  hideSplash(): Promise<void>;
}

export interface Locale {
  getTimeZone(): string;
  /** ISO 639-1 codes, most preferred first. */
  getLanguageCodes(): string[];
}

/** Every capability that needs native code. The entry point provides the implementation. */
export interface Device {
  appVersion: string;
  /** The server address of a debug build. Null in a release build, which accepts HTTPS only. */
  developmentServerUrl: string | null;
  camera: Camera;
  models: ModelLoader;
  storage: Storage;
  files: FileStore;
  connectivity: Connectivity;
  clock: SystemClock;
  documents: Documents;
  display: Display;
  locale: Locale;
  /** The platform's date or time picker. It is open while mounted. */
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
}
