import type { DetectedFace } from '../../device/camera';
import type { Guidance } from './captureQuality';
import { measureShape, measureYaw } from './faceGeometry';
import type { FaceSample, FaceSource } from './faceSource';

/** The corrected change of yaw that counts as a head turn: about 20 degrees. */
const CHALLENGE_YAW = 0.09;
/** The false yaw that a detector reports for each unit of distortion of a flat picture. */
const YAW_PER_SHEAR = 0.5;
const YAW_PER_LOG_ASPECT = 0.3;
/** A face that widens by less than this between frames shows only the detector's noise. */
const LOG_ASPECT_TOLERANCE = 0.03;
/** The head has returned when it is at most this much less frontal than at the start. */
const RETURN_YAW_TOLERANCE = 0.04;
const STEP_TIMEOUT_MS = 6000;
/** A frame of a moving head can be blurred, so one mismatch does not fail the step. */
const MAX_MISMATCH_COUNT = 3;

interface ChallengeOptions {
  startFace: DetectedFace;
  trackId: number;
  verifyTurnedFace(sample: FaceSample): Promise<boolean>;
  verifyReturnedFace(sample: FaceSample): Promise<boolean>;
  onGuidance(guidance: Guidance): void;
}

interface ChallengeStep {
  isPoseReached(face: DetectedFace, widestFace: DetectedFace): boolean;
  verifyFace(sample: FaceSample): Promise<boolean>;
  getGuidance(turn: number): Guidance;
}

/**
 * How far the head has turned to either side, from 0 to the required 1.
 *
 * A detector fits a three-dimensional face even to a tilted print, and so moves the nose a little.
 * Tilting also shears or squeezes the face, so the yaw that this distortion explains is deducted.
 * A print that swings from one side to the other ends as narrow as it began, so the squeeze is
 * measured by way of `widestFace`, the widest face between `startFace` and `face`.
 */
export function measureTurn(
  startFace: DetectedFace,
  face: DetectedFace,
  widestFace = startFace,
): number {
  const startShape = measureShape(startFace.landmarks);
  const shape = measureShape(face.landmarks);
  const maxLogAspect = Math.max(
    startShape.logAspect,
    shape.logAspect,
    measureShape(widestFace.landmarks).logAspect - LOG_ASPECT_TOLERANCE,
  );
  const correctedYaw =
    Math.abs(measureYaw(face.landmarks) - measureYaw(startFace.landmarks)) -
    Math.abs(shape.shear - startShape.shear) * YAW_PER_SHEAR -
    (2 * maxLogAspect - startShape.logAspect - shape.logAspect) * YAW_PER_LOG_ASPECT;
  return Math.min(Math.max(correctedYaw / CHALLENGE_YAW, 0), 1);
}

/** The pose must hold in a detection and in the next captured frame, which rejects one outlier. */
async function runStep(
  source: FaceSource,
  { startFace, trackId, onGuidance }: ChallengeOptions,
  { isPoseReached, verifyFace, getGuidance }: ChallengeStep,
): Promise<FaceSample | null> {
  let deadlineMs: number | undefined;
  let mismatchCount = 0;
  let widestFace = startFace;
  while (mismatchCount < MAX_MISMATCH_COUNT) {
    const { face, timeMs, trackId: currentTrackId } = await source.waitForObservation();
    deadlineMs ??= timeMs + STEP_TIMEOUT_MS;
    if (currentTrackId !== trackId || timeMs >= deadlineMs) {
      return null;
    }
    if (!face) {
      continue;
    }
    if (measureShape(face.landmarks).logAspect > measureShape(widestFace.landmarks).logAspect) {
      widestFace = face;
    }
    onGuidance(getGuidance(measureTurn(startFace, face, widestFace)));
    const sample = isPoseReached(face, widestFace) ? await source.captureSample(face) : null;
    if (sample && isPoseReached(sample.face, widestFace)) {
      if (await verifyFace(sample)) {
        return sample;
      }
      mismatchCount += 1;
    }
  }
  return null;
}

/** Asks for a turn and a return. Resolves with the final sample, or with null on failure. */
export async function runHeadTurnChallenge(
  source: FaceSource,
  options: ChallengeOptions,
): Promise<FaceSample | null> {
  const turnedSample = await runStep(source, options, {
    isPoseReached: (face, widestFace) => measureTurn(options.startFace, face, widestFace) === 1,
    verifyFace: options.verifyTurnedFace,
    getGuidance: turn => ({ hint: 'turnToSide', progress: turn / 2 }),
  });
  if (!turnedSample) {
    return null;
  }
  const maxYaw = Math.abs(measureYaw(options.startFace.landmarks)) + RETURN_YAW_TOLERANCE;
  return runStep(source, options, {
    isPoseReached: face => Math.abs(measureYaw(face.landmarks)) <= maxYaw,
    verifyFace: options.verifyReturnedFace,
    getGuidance: turn => ({ hint: 'turnBack', progress: 1 - turn / 2 }),
  });
}
