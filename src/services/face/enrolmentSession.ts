import { checkFrontalPose, type FaceHint, type Guidance } from './captureQuality';
import { measureYaw } from './faceGeometry';
import { isOnePerson } from './faceMatcher';
import { PROBE_FRAME_COUNT } from './faceProbe';
import {
  createFaceSession,
  INITIAL_GUIDANCE,
  type FaceSession,
  type FaceSessionOptions,
} from './faceSession';
import { averageVectors, type FaceVector } from './faceVector';
import { captureSteadyFace } from './steadyCapture';

/** The person chooses the first side, so the guidance holds for mirrored frames too. */
export const ENROLMENT_POSES = ['front', 'side', 'otherSide'] as const;
type EnrolmentPose = (typeof ENROLMENT_POSES)[number];

/** The range of a side pose, as a change of yaw from the frontal capture: about 7 to 35 degrees. */
const MIN_SIDE_YAW = 0.06;
const MAX_SIDE_YAW = 0.3;

export interface EnrolmentCapture {
  vector: FaceVector;
  jpeg: Uint8Array;
  yaw: number;
}

type EnrolmentState =
  | ({ phase: 'capturing'; pose: EnrolmentPose; captures: EnrolmentCapture[] } & Guidance)
  | { phase: 'completed'; captures: EnrolmentCapture[] }
  | { phase: 'differentPeople' };

function checkNextPose(yaw: number, [front, side]: EnrolmentCapture[]): FaceHint | null {
  if (!front) {
    return checkFrontalPose(yaw);
  }
  const turn = yaw - front.yaw;
  const direction = side ? -Math.sign(side.yaw - front.yaw) : Math.sign(turn);
  if (turn * direction >= MIN_SIDE_YAW) {
    return Math.abs(turn) > MAX_SIDE_YAW ? 'turnedTooFar' : null;
  }
  return side ? 'turnToOtherSide' : 'turnToSide';
}

/** Captures one template for each of `ENROLMENT_POSES`. */
export function createEnrolmentSession(options: FaceSessionOptions): FaceSession<EnrolmentState> {
  return createFaceSession<EnrolmentState>(
    options,
    { phase: 'capturing', pose: 'front', captures: [], ...INITIAL_GUIDANCE },
    async (source, setState) => {
      let captures: EnrolmentCapture[] = [];
      for (const pose of ENROLMENT_POSES) {
        const { results, lastSample } = await captureSteadyFace(source, {
          sampleCount: PROBE_FRAME_COUNT,
          checkPose: yaw => checkNextPose(yaw, captures),
          analyzeSample: options.engine.embedFace,
          onGuidance: guidance => setState({ phase: 'capturing', pose, captures, ...guidance }),
        });
        if (!isOnePerson([...captures.map(capture => capture.vector), ...results])) {
          return { phase: 'differentPeople' };
        }
        const yaw = measureYaw(lastSample.face.landmarks);
        captures = [...captures, { vector: averageVectors(results), jpeg: lastSample.jpeg, yaw }];
      }
      return { phase: 'completed', captures };
    },
  );
}
