import type { PixelImage } from '../../src/device/camera';
import type { FaceImage } from '../../src/services/face/faceEngine';
import { getBoxCenter } from '../../src/services/face/faceGeometry';

const FRAME_SIZE = 400;
/** The frame's side and the camera's distance, in face widths: a life-size print at 40 cm. */
const FRAME_SIDE = 2.2;
const CAMERA_DISTANCE = 2.5;

export interface Tilt {
  /** About the vertical axis. */
  yawDegrees?: number;
  /** About the horizontal axis. */
  pitchDegrees?: number;
  /** About the camera's axis. */
  rollDegrees?: number;
}

function computeCosineAndSine(degrees = 0): [number, number] {
  const radians = (degrees * Math.PI) / 180;
  return [Math.cos(radians), Math.sin(radians)];
}

/** What a pinhole camera sees of a flat RGB picture that is tilted about the face's centre. */
export function renderTiltedPicture({ image, face }: FaceImage, tilt: Tilt): PixelImage {
  const [cosYaw, sinYaw] = computeCosineAndSine(tilt.yawDegrees);
  const [cosPitch, sinPitch] = computeCosineAndSine(tilt.pitchDegrees);
  const [cosRoll, sinRoll] = computeCosineAndSine(tilt.rollDegrees);
  const center = getBoxCenter(face.box);
  const pixels = new Uint8Array(FRAME_SIZE ** 2 * 3);

  for (let index = 0; index < FRAME_SIZE ** 2; index++) {
    const frameX = ((index % FRAME_SIZE) / FRAME_SIZE - 0.5) * FRAME_SIDE;
    const frameY = (Math.floor(index / FRAME_SIZE) / FRAME_SIZE - 0.5) * FRAME_SIDE;
    const rayX = frameX * cosRoll + frameY * sinRoll;
    const rayY = frameY * cosRoll - frameX * sinRoll;

    // Intersect the ray with the picture's plane, then project onto the picture's two axes.
    const axialDistance = CAMERA_DISTANCE * cosYaw * cosPitch;
    const scale = axialDistance / (axialDistance - rayX * sinYaw * cosPitch - rayY * sinPitch);
    const [x, y, z] = [rayX * scale, rayY * scale, CAMERA_DISTANCE * (scale - 1)];
    const pictureX = x * cosYaw + z * sinYaw;
    const pictureY = y * cosPitch + (z * cosYaw - x * sinYaw) * sinPitch;

    const column = Math.round(center.x + pictureX * face.box.width);
    const row = Math.round(center.y + pictureY * face.box.width);
    if (scale > 0 && column >= 0 && row >= 0 && column < image.width && row < image.height) {
      for (let channel = 0; channel < 3; channel++) {
        pixels[index * 3 + channel] = image.pixels[(row * image.width + column) * 3 + channel];
      }
    }
  }
  return { width: FRAME_SIZE, height: FRAME_SIZE, pixelFormat: 'RGB', pixels };
}
