import type { Storage } from '../../device/storage';
import { checkFrontalPose, type Guidance } from './captureQuality';
import { createChallengeMemory } from './challengeMemory';
import { isSamePerson, type FaceMatch } from './faceMatcher';
import { analyzeFrame, combineFrames, PROBE_FRAME_COUNT } from './faceProbe';
import {
  createFaceSession,
  INITIAL_GUIDANCE,
  type FaceSession,
  type FaceSessionOptions,
} from './faceSession';
import type { FaceSource } from './faceSource';
import type { FaceVector } from './faceVector';
import { runHeadTurnChallenge } from './headTurnChallenge';
import { captureSteadyFace } from './steadyCapture';

export const MAX_ATTEMPT_COUNT = 3;
/** How long a failed attempt is shown before the next one begins. */
const RETRY_DELAY_MS = 1500;

interface RecognitionOptions extends FaceSessionOptions {
  storage: Storage;
  isLivenessEnabled: boolean;
  /** Matches against the site's current templates and threshold. */
  matchEmployee(probe: FaceVector): FaceMatch | null;
}

interface Recognition {
  employeeId: string;
  score: number;
  /** A JPEG, present when the head-turn challenge was needed. */
  snapshot: Uint8Array | null;
}

type AttemptFailureReason = 'noMatch' | 'challengeFailed';
type GuidedPhase = 'capturing' | 'challenge';

type RecognitionState =
  | ({ phase: GuidedPhase; failedAttemptCount: number } & Guidance)
  | { phase: 'attemptFailed'; failedAttemptCount: number; reason: AttemptFailureReason }
  | ({ phase: 'recognized' } & Recognition)
  | { phase: 'attemptsExhausted' };

async function runAttempt(
  source: FaceSource,
  { engine, storage, clock, isLivenessEnabled, matchEmployee }: RecognitionOptions,
  onGuidance: (phase: GuidedPhase, guidance: Guidance) => void,
): Promise<Recognition | AttemptFailureReason> {
  const { results, lastSample, trackId } = await captureSteadyFace(source, {
    sampleCount: PROBE_FRAME_COUNT,
    checkPose: checkFrontalPose,
    analyzeSample: sample => analyzeFrame(engine, sample),
    onGuidance: guidance => onGuidance('capturing', guidance),
  });
  const probe = combineFrames(results);
  const match = probe && matchEmployee(probe.vector);
  if (!probe || !match) {
    return 'noMatch';
  }
  const recognition = { employeeId: match.id, score: match.score, snapshot: null };
  if (!isLivenessEnabled) {
    return recognition;
  }

  const challengeMemory = createChallengeMemory(storage, clock);
  if (!probe.isLive) {
    challengeMemory.recordPassiveFailure(match.id);
  } else if (!challengeMemory.isChallengeRequired(match.id)) {
    return recognition;
  }

  const finalSample = await runHeadTurnChallenge(source, {
    startFace: lastSample.face,
    trackId,
    // Without this check, anyone could turn their own head between two showings of a print.
    verifyTurnedFace: async sample => isSamePerson(probe.vector, await engine.embedFace(sample)),
    verifyReturnedFace: async sample =>
      matchEmployee(await engine.embedFace(sample))?.id === match.id,
    onGuidance: guidance => onGuidance('challenge', guidance),
  });
  return finalSample ? { ...recognition, snapshot: finalSample.jpeg } : 'challengeFailed';
}

async function waitForRetry(source: FaceSource, retryAtMs: number): Promise<void> {
  let observation = await source.waitForObservation();
  while (observation.timeMs < retryAtMs) {
    observation = await source.waitForObservation();
  }
}

/** Identifies a live employee in at most `MAX_ATTEMPT_COUNT` attempts. */
export function createRecognitionSession(
  options: RecognitionOptions,
): FaceSession<RecognitionState> {
  return createFaceSession<RecognitionState>(
    options,
    { phase: 'capturing', failedAttemptCount: 0, ...INITIAL_GUIDANCE },
    async (source, setState) => {
      let failedAttemptCount = 0;
      while (true) {
        const outcome = await runAttempt(source, options, (phase, guidance) =>
          setState({ phase, failedAttemptCount, ...guidance }),
        );
        if (typeof outcome !== 'string') {
          return { phase: 'recognized', ...outcome };
        }
        failedAttemptCount += 1;
        if (failedAttemptCount === MAX_ATTEMPT_COUNT) {
          return { phase: 'attemptsExhausted' };
        }
        setState({ phase: 'attemptFailed', failedAttemptCount, reason: outcome });
        await waitForRetry(source, options.clock.getMonotonicMs() + RETRY_DELAY_MS);
      }
    },
  );
}
