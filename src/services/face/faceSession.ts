import type { FaceDetection } from '../../device/camera';
import type { Guidance } from './captureQuality';
import type { FaceEngine } from './faceEngine';
import { createFaceSource, type FaceSource, type FaceSourceOptions } from './faceSource';

export const INITIAL_GUIDANCE: Guidance = { hint: 'noFace', progress: 0 };

export interface FaceSessionOptions extends FaceSourceOptions {
  engine: FaceEngine;
}

/** The camera delivers no frames, or a model does not run. */
export interface SessionFailure {
  phase: 'error';
  error: unknown;
}

/** A session advances only on detections. It has no timer, so it needs no disposal. */
export interface FaceSession<State> {
  getState(): State | SessionFailure;
  /** Returns the unsubscriber. */
  subscribe(listener: () => void): () => void;
  handleDetection(detection: FaceDetection): void;
}

function isSameState(current: object, next: object): boolean {
  return Object.entries(next).every(([key, value]) => Reflect.get(current, key) === value);
}

/** `runSession` reports intermediate states through `setState` and resolves with the final one. */
export function createFaceSession<State extends object>(
  options: FaceSourceOptions,
  initialState: State,
  runSession: (source: FaceSource, setState: (state: State) => void) => Promise<State>,
): FaceSession<State> {
  const source = createFaceSource(options);
  const listeners = new Set<() => void>();
  let state: State | SessionFailure = initialState;

  function setState(nextState: State | SessionFailure): void {
    if (!isSameState(state, nextState)) {
      state = nextState;
      listeners.forEach(listener => listener());
    }
  }

  runSession(source, setState).then(setState, error => setState({ phase: 'error', error }));

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    handleDetection: source.handleDetection,
  };
}
