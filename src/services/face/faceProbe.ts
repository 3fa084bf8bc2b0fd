import type { FaceEngine, FaceImage } from './faceEngine';
import { isOnePerson } from './faceMatcher';
import { averageVectors, type FaceVector } from './faceVector';

/** The number of frames of the steady second that make one probe or one template. */
export const PROBE_FRAME_COUNT = 3;
const MIN_LIVENESS_SCORE = 0.5;

export interface FrameAnalysis {
  vector: FaceVector;
  livenessScore: number;
}

/** What one try knows about the face in front of the camera. */
export interface FaceProbe {
  vector: FaceVector;
  isLive: boolean;
}

export async function analyzeFrame(engine: FaceEngine, frame: FaceImage): Promise<FrameAnalysis> {
  const [vector, livenessScore] = await Promise.all([
    engine.embedFace(frame),
    engine.scoreLiveness(frame),
  ]);
  return { vector, livenessScore };
}

/**
 * Returns null for frames of different people. Their average resembles both, so it could match a
 * print and then accept a head turn by the person who holds it.
 */
export function combineFrames(frames: FrameAnalysis[]): FaceProbe | null {
  const vectors = frames.map(frame => frame.vector);
  if (!isOnePerson(vectors)) {
    return null;
  }
  return {
    vector: averageVectors(vectors),
    isLive: frames.every(frame => frame.livenessScore >= MIN_LIVENESS_SCORE),
  };
}
