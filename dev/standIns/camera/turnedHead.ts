import type { Point } from '../../../src/device/camera';
import type { FaceImage } from '../../../src/services/face/faceEngine';
import { computeDistance } from '../../../src/services/face/faceGeometry';

/** The parallax of the head and of the nose in a full turn, as Gaussians. In eye distances. */
const RELIEF = [
  { shift: 0.2, centerY: 0, radiusX: 0.95, radiusY: 1.6 },
  { shift: 0.145, centerY: -0.1, radiusX: 0.4, radiusY: 0.3 },
];
const NOSE_SHIFT = RELIEF[0].shift + RELIEF[1].shift;
const ITERATION_COUNT = 8;

/**
 * Imitates a head turn of `turn`, from -1 to 1, by shifting nearer pixels further sideways. The
 * landmarks move with their pixels, because a detector sees through the imitation in some photos.
 */
export function turnHead({ image, face }: FaceImage, turn: number): FaceImage {
  const { leftEye, rightEye, nose, leftMouthCorner, rightMouthCorner } = face.landmarks;
  const eyeDistance = computeDistance(leftEye, rightEye);

  /** How far the pixel that ends at (column, row) has moved. */
  function computeShift(column: number, row: number): number {
    const x = (column - nose.x) / eyeDistance - turn * NOSE_SHIFT;
    const y = (row - nose.y) / eyeDistance;
    let totalShift = 0;
    for (const { shift, centerY, radiusX, radiusY } of RELIEF) {
      totalShift += shift * Math.exp(-((x / radiusX) ** 2) - ((y - centerY) / radiusY) ** 2);
    }
    return totalShift * turn * eyeDistance;
  }

  /** Inverts `computeShift` by fixed-point iteration. */
  function movePoint({ x, y }: Point): Point {
    let movedX = x;
    for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
      movedX = x + computeShift(movedX, y);
    }
    return { x: movedX, y };
  }

  const channelCount = image.pixelFormat.length;
  const pixels = new Uint8Array(image.pixels.length);
  for (let pixel = 0; pixel < image.width * image.height; pixel++) {
    const shift = Math.round(computeShift(pixel % image.width, Math.floor(pixel / image.width)));
    for (let offset = pixel * channelCount; offset < (pixel + 1) * channelCount; offset++) {
      pixels[offset] = image.pixels[offset - shift * channelCount];
    }
  }
  const landmarks = {
    leftEye: movePoint(leftEye),
    rightEye: movePoint(rightEye),
    nose: movePoint(nose),
    leftMouthCorner: movePoint(leftMouthCorner),
    rightMouthCorner: movePoint(rightMouthCorner),
  };
  return { image: { ...image, pixels }, face: { box: face.box, landmarks } };
}
