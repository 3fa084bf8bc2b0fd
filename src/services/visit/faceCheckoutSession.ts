import type { KioskVisit } from '../../redux/api/generatedApi';
import { checkFrontalPose, type Guidance } from '../face/captureQuality';
import { PROBE_FRAME_COUNT } from '../face/faceProbe';
import {
  createFaceSession,
  type FaceSession,
  type FaceSessionOptions,
  INITIAL_GUIDANCE,
} from '../face/faceSession';
import { averageVectors, type FaceVector } from '../face/faceVector';
import { captureSteadyFace } from '../face/steadyCapture';

interface FaceCheckoutOptions extends FaceSessionOptions {
  findVisit(probe: FaceVector): KioskVisit | null;
}

export type FaceCheckoutState =
  | ({ phase: 'capturing' } & Guidance)
  | { phase: 'matched'; visit: KioskVisit }
  | { phase: 'noMatch' };

/** Makes one attempt to find the open visit of the person in front of the camera. */
export function createFaceCheckoutSession(
  options: FaceCheckoutOptions,
): FaceSession<FaceCheckoutState> {
  return createFaceSession<FaceCheckoutState>(
    options,
    { phase: 'capturing', ...INITIAL_GUIDANCE },
    async (source, setState) => {
      const { results } = await captureSteadyFace(source, {
        sampleCount: PROBE_FRAME_COUNT,
        checkPose: checkFrontalPose,
        analyzeSample: options.engine.embedFace,
        onGuidance: guidance => setState({ phase: 'capturing', ...guidance }),
      });
      const visit = options.findVisit(averageVectors(results));
      return visit ? { phase: 'matched', visit } : { phase: 'noMatch' };
    },
  );
}
