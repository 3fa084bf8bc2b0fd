import type { Storage } from '../../device/storage';
import { checkFrontalPose, type Guidance } from './captureQuality';
import { createChallengeMemory } from './challengeMemory';
import { isSamePerson, type FaceMatch } from './faceMatcher';
import { analyseFrame, combineFrames, PROBE_FRAME_COUNT } from './faceProbe';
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

export const MAX_TRY_COUNT = 3;
/** How long a failed try is shown before the next one begins. */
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

type TryFailureReason = 'noMatch' | 'challengeFailed';
type GuidedPhase = 'capturing' | 'challenge';

type RecognitionState =
  | ({ phase: GuidedPhase; failedTryCount: number } & Guidance)
  | { phase: 'tryFailed'; failedTryCount: number; reason: TryFailureReason }
  | ({ phase: 'recognised' } & Recognition)
  | { phase: 'triesExhausted' };

async function runTry(
  source: FaceSource,
  { engine, storage, clock, isLivenessEnabled, matchEmployee }: RecognitionOptions,
  onGuidance: (phase: GuidedPhase, guidance: Guidance) => void,
): Promise<Recognition | TryFailureReason> {
  const { results, lastSample, trackId } = await captureSteadyFace(source, {
    sampleCount: PROBE_FRAME_COUNT,
    checkPose: checkFrontalPose,
    analyseSample: sample => analyseFrame(engine, sample),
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

/** Identifies a live employee in at most `MAX_TRY_COUNT` tries. */
export function createRecognitionSession(
  options: RecognitionOptions,
): FaceSession<RecognitionState> {
  return createFaceSession<RecognitionState>(
    options,
    { phase: 'capturing', failedTryCount: 0, ...INITIAL_GUIDANCE },
    async (source, setState) => {
      let failedTryCount = 0;
      while (true) {
        const outcome = await runTry(source, options, (phase, guidance) =>
          setState({ phase, failedTryCount, ...guidance }),
        );
        if (typeof outcome !== 'string') {
          return { phase: 'recognised', ...outcome };
        }
        failedTryCount += 1;
        if (failedTryCount === MAX_TRY_COUNT) {
          return { phase: 'triesExhausted' };
        }
        setState({ phase: 'tryFailed', failedTryCount, reason: outcome });
        await waitForRetry(source, options.clock.getMonotonicMs() + RETRY_DELAY_MS);
      }
    },
  );
}
