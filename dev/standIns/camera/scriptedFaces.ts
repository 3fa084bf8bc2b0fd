import type { CapturedFrame, DetectedFace, Point } from '../../../src/device/camera';
import type { ModelLoader } from '../../../src/device/models';
import {
  encodeFaceVector,
  VECTOR_LENGTH,
  type FaceVector,
} from '../../../src/services/face/faceVector';

export const SCRIPTED_FRAME_SIZE = 100;
const FRAME_CENTER = { x: 50, y: 50 };
const EMPTY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

export interface ScriptedScene {
  /** From 1 to 255, or null for nobody. */
  personNumber: number | null;
  /** False for a photograph, which fails the passive check. */
  isLive?: boolean;
  isDark?: boolean;
  /** Defaults to one frontal, centred face. */
  faces?: DetectedFace[];
}

export function createScriptedFace({
  yaw = 0,
  center = FRAME_CENTER,
  width = 40,
  horizontalScale = 1,
} = {}): DetectedFace {
  const eyeDistance = width * 0.4;

  function getPoint(offsetX: number, offsetY: number): Point {
    return {
      x: center.x + offsetX * eyeDistance * horizontalScale,
      y: center.y + offsetY * eyeDistance,
    };
  }

  return {
    box: { x: center.x - width / 2, y: center.y - width / 2, width, height: width },
    landmarks: {
      leftEye: getPoint(-0.5, -0.5),
      rightEye: getPoint(0.5, -0.5),
      nose: getPoint(yaw, 0.25),
      leftMouthCorner: getPoint(-0.4, 0.6),
      rightMouthCorner: getPoint(0.4, 0.6),
    },
  };
}

/** The frame has one colour: red is the person's number, and green is the liveness score. */
export function createScriptedFrame(scene: ScriptedScene): CapturedFrame {
  const { personNumber, isLive = true, isDark = false, faces = [createScriptedFace()] } = scene;
  const color = isDark ? [0, 0, 0, 255] : [personNumber ?? 0, isLive ? 255 : 0, 255, 255];
  const [pixel] = new Uint32Array(Uint8Array.from(color).buffer);
  const pixels = new Uint8Array(new Uint32Array(SCRIPTED_FRAME_SIZE ** 2).fill(pixel).buffer);
  return {
    image: { width: SCRIPTED_FRAME_SIZE, height: SCRIPTED_FRAME_SIZE, pixelFormat: 'RGBA', pixels },
    faces: personNumber === null ? [] : faces,
    jpeg: EMPTY_JPEG,
  };
}

/** Two different people have a similarity of 0.5, as they do with the real model. */
export function createScriptedVector(personNumber: number): FaceVector {
  const vector = new Float32Array(VECTOR_LENGTH);
  vector[personNumber] = Math.SQRT1_2;
  vector[VECTOR_LENGTH - 1] = Math.SQRT1_2;
  return vector;
}

/** The three base64 templates that match the scripted person. */
export function createScriptedTemplates(personNumber: number): string[] {
  return Array(3).fill(encodeFaceVector(createScriptedVector(personNumber)));
}

/** Decodes scripted frames. Only Jest uses it: the preview runs the real models. */
export const scriptedModelLoader: ModelLoader = {
  loadModel: async name => ({
    async run(input) {
      // A crop can have a black margin, and only the frame's own pixels have any blue.
      const blueOffset = input.findIndex((level, offset) => offset % 3 === 2 && level > 0);
      const [red, green] = input.subarray(blueOffset - 2, blueOffset);
      return name === 'faceEmbedding'
        ? createScriptedVector(Math.round(red))
        : Float32Array.of(green / 255);
    },
  }),
};
