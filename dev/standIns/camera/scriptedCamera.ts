import type { ModelLoader } from '../../../src/device/models';
import {
  createScriptedFace,
  createScriptedFrame,
  scriptedModelLoader,
  type ScriptedScene,
} from './scriptedFaces';
import {
  createStandInCamera,
  type StandInCamera,
  type StandInCameraControls,
} from './standInCamera';

const FULL_TURN_YAW = 0.2;

interface ScriptedCameraControls extends StandInCameraControls {
  showPerson(personNumber: number, options?: Omit<ScriptedScene, 'personNumber'>): void;
  showQrCode(text: string): void;
  showNobody(): void;
}

interface ScriptedCamera extends StandInCamera<ScriptedCameraControls> {
  models: ModelLoader;
}

/** A camera for screen tests, which needs no DOM and no model file. It starts with nobody. */
export function createScriptedCamera(): ScriptedCamera {
  let scene: ScriptedScene & { qrCode?: string } = { personNumber: null };
  const { camera, controls } = createStandInCamera(async headTurn => {
    const faces = [createScriptedFace({ yaw: headTurn * FULL_TURN_YAW })];
    return { ...createScriptedFrame({ faces, ...scene }), qrCode: scene.qrCode ?? null };
  });

  return {
    camera,
    models: scriptedModelLoader,
    controls: {
      ...controls,
      showPerson(personNumber, options) {
        scene = { personNumber, ...options };
      },
      showQrCode(text) {
        scene = { personNumber: null, qrCode: text };
      },
      showNobody() {
        scene = { personNumber: null };
      },
    },
  };
}
