import { checkFrontalPose, type Guidance } from './captureQuality';
import { createFaceSession, INITIAL_GUIDANCE, type FaceSession } from './faceSession';
import type { FaceSample, FaceSourceOptions } from './faceSource';
import { captureSteadyFace } from './steadyCapture';

export type PhotoState =
  ({ phase: 'capturing' } & Guidance) | { phase: 'captured'; sample: FaceSample };

/** Takes one steady, frontal photo. It computes no face vector, because that needs consent. */
export function createPhotoSession(options: FaceSourceOptions): FaceSession<PhotoState> {
  return createFaceSession<PhotoState>(
    options,
    { phase: 'capturing', ...INITIAL_GUIDANCE },
    async (source, setState) => {
      const { lastSample } = await captureSteadyFace(source, {
        sampleCount: 1,
        checkPose: checkFrontalPose,
        analyzeSample: async sample => sample,
        onGuidance: guidance => setState({ phase: 'capturing', ...guidance }),
      });
      return { phase: 'captured', sample: lastSample };
    },
  );
}
