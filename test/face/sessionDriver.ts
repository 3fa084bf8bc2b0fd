import {
  createScriptedFace,
  createScriptedFrame,
  SCRIPTED_FRAME_SIZE,
  scriptedModelLoader,
  type ScriptedScene,
} from '../../dev/standIns/camera/scriptedFaces';
import { createFaceEngine } from '../../src/services/face/faceEngine';
import type { FaceSession, FaceSessionOptions } from '../../src/services/face/faceSession';

const FRAME_INTERVAL_MS = 100;

export function turnScene(scene: ScriptedScene, yaw: number) {
  return { ...scene, faces: [createScriptedFace({ yaw })] };
}

/** Feeds scripted frames to a session on a simulated clock that starts at `startMs`. */
export function driveSession<State>(
  createSession: (options: FaceSessionOptions) => FaceSession<State>,
  startMs = 0,
) {
  let nowMs = startMs;
  let frame = createScriptedFrame({ personNumber: null });
  const captureFrame = jest.fn(async () => frame);
  const session = createSession({
    engine: createFaceEngine(scriptedModelLoader),
    clock: { getEpochMs: () => nowMs, getMonotonicMs: () => nowMs },
    captureFrame,
  });

  /** Resolves with the state after the last frame. */
  async function showScene(scene: ScriptedScene, durationMs = FRAME_INTERVAL_MS) {
    frame = createScriptedFrame(scene);
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_INTERVAL_MS) {
      session.handleDetection({
        frameWidth: SCRIPTED_FRAME_SIZE,
        frameHeight: SCRIPTED_FRAME_SIZE,
        faces: frame.faces,
      });
      await new Promise(resolve => setImmediate(resolve));
      nowMs += FRAME_INTERVAL_MS;
    }
    return session.getState();
  }

  /** The first frame starts the steady second, and the eleventh ends it. */
  function holdSteady(scene: ScriptedScene) {
    return showScene(scene, 1100);
  }

  return { session, captureFrame, showScene, holdSteady };
}
