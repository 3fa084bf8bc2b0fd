import type { Rectangle } from '../../device/camera';
import { checkFraming, type FaceHint, type Guidance, type PoseCheck } from './captureQuality';
import { measureMovement, measureYaw } from './faceGeometry';
import type { FaceSample, FaceSource } from './faceSource';
import type { Observation } from './faceTracker';

const STEADY_DURATION_MS = 1000;
const NO_FACE_TIMEOUT_MS = 10_000;
/** In face widths from where the steady second began. */
const MAX_STEADY_MOVEMENT = 0.15;

interface SteadyCaptureOptions<Result> {
  /** The samples are spread evenly over the steady second, with the last one at its end. */
  sampleCount: number;
  checkPose: PoseCheck;
  /** Runs as each sample is taken, so that only the last one delays the result. */
  analyzeSample(sample: FaceSample): Promise<Result>;
  onGuidance(guidance: Guidance): void;
}

interface SteadyCapture<Result> {
  results: Result[];
  lastSample: FaceSample;
  trackId: number;
}

interface SteadyPeriod<Result> {
  startMs: number;
  startBox: Rectangle;
  trackId: number;
  results: Result[];
}

async function findProblem(
  source: FaceSource,
  { face, detection, noFaceDurationMs }: Observation,
  checkPose: PoseCheck,
): Promise<FaceHint | null> {
  if (noFaceDurationMs >= NO_FACE_TIMEOUT_MS) {
    return 'noFaceTimeout';
  }
  if (await source.checkDarkness()) {
    return 'tooDark';
  }
  if (!face) {
    return 'noFace';
  }
  return checkFraming(face, detection) ?? checkPose(measureYaw(face.landmarks));
}

/** Guides the person until one well-placed face has been steady for a second. */
export async function captureSteadyFace<Result>(
  source: FaceSource,
  { sampleCount, checkPose, analyzeSample, onGuidance }: SteadyCaptureOptions<Result>,
): Promise<SteadyCapture<Result>> {
  let period: SteadyPeriod<Result> | null = null;
  while (true) {
    const observation = await source.waitForObservation();
    const { face, trackId, timeMs } = observation;
    const problem = await findProblem(source, observation, checkPose);
    if (problem || !face) {
      period = null;
      onGuidance({ hint: problem ?? 'noFace', progress: 0 });
      continue;
    }
    if (
      !period ||
      period.trackId !== trackId ||
      measureMovement(period.startBox, face.box) > MAX_STEADY_MOVEMENT
    ) {
      period = { startMs: timeMs, startBox: face.box, trackId, results: [] };
    }

    const progress = Math.min((timeMs - period.startMs) / STEADY_DURATION_MS, 1);
    onGuidance({ hint: 'holdStill', progress });
    const isSampleDue = progress >= (period.results.length + 1) / sampleCount;
    const sample = isSampleDue ? await source.captureSample(face) : null;
    if (sample && !checkPose(measureYaw(sample.face.landmarks))) {
      period.results.push(await analyzeSample(sample));
      if (period.results.length === sampleCount) {
        return { results: period.results, lastSample: sample, trackId };
      }
    }
  }
}
