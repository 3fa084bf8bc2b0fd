import type { DetectedFace, FaceDetection } from '../../device/camera';
import { findLargestFace, measureMovement } from './faceGeometry';

/** A detector misses single frames of a moving face. */
const MAX_MISSED_FRAME_COUNT = 2;
/** A longer interval between two sightings means that the camera was interrupted. */
const MAX_SIGHTING_INTERVAL_MS = 3000;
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

export interface FaceTracker {
  trackDetection(detection: FaceDetection, timeMs: number): Observation;
}

export function isSameTrack(previous: DetectedFace, current: DetectedFace): boolean {
  return measureMovement(previous.box, current.box) <= MAX_TRACKED_MOVEMENT;
}

export function createFaceTracker(): FaceTracker {
  let trackId = 0;
  let lastFace: DetectedFace | null = null;
  let lastSightingMs: number | null = null;
  let missedFrameCount = 0;

  return {
    trackDetection(detection, timeMs) {
      const face = findLargestFace(detection.faces);
      lastSightingMs ??= timeMs;
      missedFrameCount = face ? 0 : missedFrameCount + 1;
      if (
        missedFrameCount > MAX_MISSED_FRAME_COUNT ||
        timeMs - lastSightingMs > MAX_SIGHTING_INTERVAL_MS ||
        (face && lastFace && !isSameTrack(lastFace, face))
      ) {
        trackId += 1;
      }
      if (face) {
        lastFace = face;
        lastSightingMs = timeMs;
      }
      return { detection, face, trackId, timeMs, noFaceDurationMs: timeMs - lastSightingMs };
    },
  };
}
