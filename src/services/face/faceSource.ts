import type { CapturedFrame, DetectedFace, FaceDetection } from '../../device/camera';
import type { SystemClock } from '../../device/Device';
import { isTooDark } from './captureQuality';
import type { FaceImage } from './faceEngine';
import { findLargestFace } from './faceGeometry';
import { createFaceTracker, isSameTrack, type Observation } from './faceTracker';

const BRIGHTNESS_INTERVAL_MS = 1500;
/** A single capture fails when the camera is interrupted, which is not a fault. */
const MAX_CAPTURE_FAILURE_COUNT = 3;

export interface FaceSample extends FaceImage {
  jpeg: Uint8Array;
}

export interface FaceSourceOptions {
  clock: SystemClock;
  captureFrame(): Promise<CapturedFrame>;
}

/** Turns the camera's callbacks into values that a session can await. */
export interface FaceSource {
  handleDetection(detection: FaceDetection): void;
  /** Resolves at the next detection. Detections that nobody awaits are still tracked. */
  waitForObservation(): Promise<Observation>;
  /** Resolves with null when the next frame is too dark or no longer shows `expectedFace`. */
  captureSample(expectedFace: DetectedFace): Promise<FaceSample | null>;
  /** Captures a frame only when the last measurement is out of date. */
  checkDarkness(): Promise<boolean>;
}

export function createFaceSource({ clock, captureFrame }: FaceSourceOptions): FaceSource {
  const tracker = createFaceTracker();
  let resolveObservation: ((observation: Observation) => void) | null = null;
  let failureCount = 0;
  let lastCaptureMs = -Infinity;
  let isDark = false;

  async function tryCaptureFrame(): Promise<CapturedFrame | null> {
    try {
      const frame = await captureFrame();
      failureCount = 0;
      return frame;
    } catch (error) {
      failureCount += 1;
      if (failureCount >= MAX_CAPTURE_FAILURE_COUNT) {
        throw error;
      }
      return null;
    }
  }

  async function captureLargestFace(): Promise<FaceSample | null> {
    const frame = await tryCaptureFrame();
    if (!frame) {
      return null;
    }
    const face = findLargestFace(frame.faces);
    isDark = isTooDark(frame.image, face?.box);
    lastCaptureMs = clock.getMonotonicMs();
    return face && { image: frame.image, jpeg: frame.jpeg, face };
  }

  return {
    handleDetection(detection) {
      const observation = tracker.trackDetection(detection, clock.getMonotonicMs());
      resolveObservation?.(observation);
      resolveObservation = null;
    },
    waitForObservation() {
      return new Promise(resolve => {
        resolveObservation = resolve;
      });
    },
    async captureSample(expectedFace) {
      const sample = await captureLargestFace();
      return sample && !isDark && isSameTrack(expectedFace, sample.face) ? sample : null;
    },
    async checkDarkness() {
      if (clock.getMonotonicMs() - lastCaptureMs >= BRIGHTNESS_INTERVAL_MS) {
        await captureLargestFace();
      }
      return isDark;
    },
  };
}
