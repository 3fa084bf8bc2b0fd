import type { DetectedFace } from '../../device/camera';
import type { Guidance } from './captureQuality';
import { measureYaw } from './faceGeometry';
import type { FaceSample, FaceSource } from './faceSource';

/** The change of yaw that counts as a head turn. */
const CHALLENGE_YAW = 0.12;
/** The head is frontal again below this fraction of a turn. */
const MAX_RETURNED_TURN = 0.5;
const STEP_TIMEOUT_MS = 6000;

export interface ChallengeOptions {
  startFace: DetectedFace;
  trackId: number;
  onGuidance(guidance: Guidance): void;
}

export interface ChallengeSamples {
  turnedSample: FaceSample;
  returnedSample: FaceSample;
}

interface ChallengeStep {
  isComplete(turn: number): boolean;
  getGuidance(turn: number): Guidance;
}

const TURN_STEP: ChallengeStep = {
  isComplete: turn => turn >= 1,
  getGuidance: turn => ({ hint: 'turnToSide', progress: Math.min(turn, 1) / 2 }),
};

const RETURN_STEP: ChallengeStep = {
  isComplete: turn => turn <= MAX_RETURNED_TURN,
  getGuidance: turn => ({ hint: 'turnBack', progress: 1 - Math.min(turn, 1) / 2 }),
};

/** How far the head has turned to either side. The challenge requires 1. */
export function measureTurn(startFace: DetectedFace, face: DetectedFace): number {
  return Math.abs(measureYaw(face.landmarks) - measureYaw(startFace.landmarks)) / CHALLENGE_YAW;
}

/** The pose must hold in a detection and in the next captured frame, which rejects one outlier. */
async function runStep(
  source: FaceSource,
  { startFace, trackId, onGuidance }: ChallengeOptions,
  step: ChallengeStep,
): Promise<FaceSample | null> {
  let observation = await source.waitForObservation();
  const deadlineMs = observation.timeMs + STEP_TIMEOUT_MS;
  while (observation.trackId === trackId && observation.timeMs < deadlineMs) {
    if (observation.face) {
      const turn = measureTurn(startFace, observation.face);
      onGuidance(step.getGuidance(turn));
      const sample = step.isComplete(turn) ? await source.captureSample(observation.face) : null;
      if (sample && step.isComplete(measureTurn(startFace, sample.face))) {
        return sample;
      }
    }
    observation = await source.waitForObservation();
  }
  return null;
}

/** Asks for a turn and a return. Resolves with null on a timeout or when the track is lost. */
export async function runHeadTurnChallenge(
  source: FaceSource,
  options: ChallengeOptions,
): Promise<ChallengeSamples | null> {
  const turnedSample = await runStep(source, options, TURN_STEP);
  if (!turnedSample) {
    return null;
  }
  const returnedSample = await runStep(source, options, RETURN_STEP);
  return returnedSample && { turnedSample, returnedSample };
}
