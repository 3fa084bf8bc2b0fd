import type { DetectedFace, FaceDetection } from '../../device/camera';
import { findLargestFace, measureMovement } from './faceGeometry';

/** A detector misses a few frames of a moving face. */
const MAX_MISSING_FACE_MS = 300;
/** A longer interval between two sightings means that the camera was interrupted. */
const MAX_DETECTION_INTERVAL_MS = 3000;
/** In face widths between two sightings. */
const MAX_TRACKED_MOVEMENT = 0.5;

export interface Observation {
  detection: FaceDetection;
  /** The largest face of the detection. */
  face: DetectedFace | null;
  /** Changes whenever the face may have been replaced by another one. */
  trackId: number;
  /** Monotonic. */
  timeMs: number;
  noFaceDurationMs: number;
}

interface FaceTracker {
  trackDetection(detection: FaceDetection, timeMs: number): Observation;
}

export function isSameTrack(previous: DetectedFace, current: DetectedFace): boolean {
  return measureMovement(previous.box, current.box) <= MAX_TRACKED_MOVEMENT;
}

export function createFaceTracker(): FaceTracker {
  let trackId = 0;
  let lastFace: DetectedFace | null = null;
  let lastDetectionMs: number | null = null;

  return {
    trackDetection(detection, timeMs) {
      const face = findLargestFace(detection.faces);
      lastDetectionMs ??= timeMs;
      const maxIntervalMs = face ? MAX_DETECTION_INTERVAL_MS : MAX_MISSING_FACE_MS;
      if (
        timeMs - lastDetectionMs > maxIntervalMs ||
        (face && lastFace && !isSameTrack(lastFace, face))
      ) {
        trackId += 1;
      }
      if (face) {
        lastFace = face;
        lastDetectionMs = timeMs;
      }
      return { detection, face, trackId, timeMs, noFaceDurationMs: timeMs - lastDetectionMs };
    },
  };
}
