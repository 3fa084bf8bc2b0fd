import type { PreviewCameraControls } from '../standIns/camera/previewCamera';

/** Drives the stand-ins from the control panel and from the end-to-end tests. */
export interface PreviewControls {
  camera: PreviewCameraControls;
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
  /** Shifts the device's wall clock, but not its monotonic clock. */
  setClockOffset(offsetMs: number): void;
  setStorageFull(isFull: boolean): void;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}
