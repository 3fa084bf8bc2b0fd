import { useRef, useState, useSyncExternalStore } from 'react';

import type { CameraHandle, CameraViewProps, CapturedFrame } from '../../device/camera';
import type {
  FaceSession,
  FaceSessionOptions,
  SessionFailure,
} from '../../services/face/faceSession';
import { useServices } from '../useServices';

export interface FaceSessionBinding<State> {
  state: State | SessionFailure;
  /** Spread these on the camera view. */
  cameraProps: Required<Pick<CameraViewProps, 'ref' | 'onFaceDetection'>>;
  restartSession(): void;
}

/** Connects a face session to the camera view. `createSession` runs on mount and on restart. */
export function useFaceSession<State>(
  createSession: (options: FaceSessionOptions) => FaceSession<State>,
): FaceSessionBinding<State> {
  const { device, faceEngine } = useServices();
  const cameraRef = useRef<CameraHandle>(null);

  async function captureFrame(): Promise<CapturedFrame> {
    if (!cameraRef.current) {
      throw new Error('captureFrame was called while the camera view is not mounted');
    }
    return cameraRef.current.captureFrame();
  }

  function startSession(): FaceSession<State> {
    return createSession({ engine: faceEngine, clock: device.clock, captureFrame });
  }

  const [session, setSession] = useState(startSession);
  return {
    state: useSyncExternalStore(session.subscribe, session.getState),
    cameraProps: { ref: cameraRef, onFaceDetection: session.handleDetection },
    restartSession: () => setSession(startSession()),
  };
}
