import type { FaceLandmarks, PixelImage, Point, Rectangle } from '../../device/camera';
import { computeCentroid, getBoxCenter, subtractPoints } from './faceGeometry';
import { createBoxGrid, sampleImage, type SamplingGrid } from './imageSampling';

export const EMBEDDING_CROP_SIZE = 112;
export const LIVENESS_CROP_SIZE = 128;
const LIVENESS_BOX_SCALE = 2.7;

/** Where the embedding model expects each landmark in its input. */
export const ALIGNED_LANDMARKS: FaceLandmarks = {
  leftEye: { x: 38.29, y: 51.7 },
  rightEye: { x: 73.53, y: 51.5 },
  nose: { x: 56.03, y: 71.74 },
  leftMouthCorner: { x: 41.55, y: 92.37 },
  rightMouthCorner: { x: 70.73, y: 92.2 },
};

function listPoints(landmarks: FaceLandmarks): Point[] {
  const { leftEye, rightEye, nose, leftMouthCorner, rightMouthCorner } = landmarks;
  return [leftEye, rightEye, nose, leftMouthCorner, rightMouthCorner];
}

/** The least-squares similarity transform from `landmarks` to `ALIGNED_LANDMARKS`, inverted. */
export function createAlignmentGrid(landmarks: FaceLandmarks): SamplingGrid {
  const sourcePoints = listPoints(landmarks);
  const targetPoints = listPoints(ALIGNED_LANDMARKS);
  const sourceCenter = computeCentroid(sourcePoints);
  const targetCenter = computeCentroid(targetPoints);
  let dotSum = 0;
  let crossSum = 0;
  let sourceVariance = 0;
  sourcePoints.forEach((point, index) => {
    const source = subtractPoints(point, sourceCenter);
    const target = subtractPoints(targetPoints[index], targetCenter);
    dotSum += target.x * source.x + target.y * source.y;
    crossSum += target.x * source.y - target.y * source.x;
    sourceVariance += source.x ** 2 + source.y ** 2;
  });
  const scale = sourceVariance / (dotSum ** 2 + crossSum ** 2);
  const columnStep = { x: dotSum * scale, y: crossSum * scale };
  const rowStep = { x: -columnStep.y, y: columnStep.x };
  const origin = {
    x: sourceCenter.x - targetCenter.x * columnStep.x - targetCenter.y * rowStep.x,
    y: sourceCenter.y - targetCenter.x * columnStep.y - targetCenter.y * rowStep.y,
  };
  return { size: EMBEDDING_CROP_SIZE, origin, columnStep, rowStep };
}

export function cropAlignedFace(image: PixelImage, landmarks: FaceLandmarks): Float32Array {
  return sampleImage(image, createAlignmentGrid(landmarks));
}

export function mirrorAlignedFace(crop: Float32Array): Float32Array {
  const rowLength = EMBEDDING_CROP_SIZE * 3;
  const mirrored = new Float32Array(crop.length);
  for (let rowStart = 0; rowStart < crop.length; rowStart += rowLength) {
    for (let offset = 0; offset < rowLength; offset += 3) {
      const source = rowStart + offset;
      const target = rowStart + rowLength - 3 - offset;
      mirrored[target] = crop[source];
      mirrored[target + 1] = crop[source + 1];
      mirrored[target + 2] = crop[source + 2];
    }
  }
  return mirrored;
}

/** The face with its surroundings, where a print shows its edges. The crop stays in the frame. */
export function cropFaceSurroundings(image: PixelImage, box: Rectangle): Float32Array {
  const maxX = image.width - 1;
  const maxY = image.height - 1;
  const side = Math.min(box.height * LIVENESS_BOX_SCALE, maxX, maxY);
  const center = getBoxCenter(box);
  const x = Math.min(Math.max(center.x - side / 2, 0), maxX - side);
  const y = Math.min(Math.max(center.y - side / 2, 0), maxY - side);
  return sampleImage(image, createBoxGrid({ x, y, width: side, height: side }, LIVENESS_CROP_SIZE));
}
