import type { DetectedFace, PixelImage, Point, Rectangle } from '../../../src/device/camera';
import {
  computeCentroid,
  computeDistance,
  getBoxCenter,
} from '../../../src/services/face/faceGeometry';
import { sampleImage, type SamplingGrid } from '../../../src/services/face/imageSampling';
import { compileModel, type LiteRtModel, type ModelFileReader } from './liteRtModel';

const DETECTION_INPUT_SIZE = 128;
const DETECTION_VALUE_COUNT = 16;
const MESH_INPUT_SIZE = 192;
const MESH_BOX_SCALE = 1.5;
/** Where the landmark model lies in the asset archive of the pinned @mediapipe/face_mesh. */
const MESH_MODEL_BYTE_RANGE = [2_495_952, 3_737_848];

export interface MeshFace extends DetectedFace {
  /** The mesh model's own estimate of the head turn, which the evaluation uses as a label. */
  yawDegrees: number;
}

/** Stands in for ML Kit, with MediaPipe's BlazeFace and Face Mesh models. */
export interface FaceDetector {
  detectFaces(image: PixelImage): Promise<MeshFace[]>;
}

interface FaceRegion {
  box: Rectangle;
  rollRadians: number;
}

interface Candidate extends FaceRegion {
  logit: number;
}

function listAnchors(stride: number, anchorsPerCell: number): Point[] {
  const columnCount = DETECTION_INPUT_SIZE / stride;
  return Array.from({ length: columnCount ** 2 * anchorsPerCell }, (_, index) => {
    const cellIndex = Math.floor(index / anchorsPerCell);
    return {
      x: ((cellIndex % columnCount) + 0.5) * stride,
      y: (Math.floor(cellIndex / columnCount) + 0.5) * stride,
    };
  });
}

const ANCHORS = [...listAnchors(8, 2), ...listAnchors(16, 6)];

/** A grid of `size` x `size` samples over a square of `side` pixels around `centre`. */
export function createSquareGrid(
  center: Point,
  side: number,
  size: number,
  rollRadians = 0,
): SamplingGrid {
  const stepX = (Math.cos(rollRadians) * side) / size;
  const stepY = (Math.sin(rollRadians) * side) / size;
  return {
    size,
    origin: {
      x: center.x - ((stepX - stepY) * size) / 2,
      y: center.y - ((stepX + stepY) * size) / 2,
    },
    columnStep: { x: stepX, y: stepY },
    rowStep: { x: -stepY, y: stepX },
  };
}

function toImagePoint(grid: SamplingGrid, column: number, row: number): Point {
  return {
    x: grid.origin.x + column * grid.columnStep.x + row * grid.rowStep.x,
    y: grid.origin.y + column * grid.columnStep.y + row * grid.rowStep.y,
  };
}

/** Scales the levels to the range from `minValue` to 1. */
function sampleInput(image: PixelImage, grid: SamplingGrid, minValue: number): Float32Array {
  const input = sampleImage(image, grid);
  for (let index = 0; index < input.length; index++) {
    input[index] = minValue + (input[index] / 255) * (1 - minValue);
  }
  return input;
}

function computeBoundingSquare(points: Point[]): Rectangle {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const side = Math.max(right - left, bottom - top);
  return { x: (left + right - side) / 2, y: (top + bottom - side) / 2, width: side, height: side };
}

/** Neighbouring anchors report the same face. Keeps the most confident report of each. */
function suppressOverlaps(candidates: Candidate[]): Candidate[] {
  const kept: Candidate[] = [];
  for (const candidate of candidates.toSorted((first, second) => second.logit - first.logit)) {
    const center = getBoxCenter(candidate.box);
    if (kept.every(({ box }) => computeDistance(getBoxCenter(box), center) > box.width / 2)) {
      kept.push(candidate);
    }
  }
  return kept;
}

async function findCandidates(runDetection: LiteRtModel, image: PixelImage): Promise<Candidate[]> {
  const center = { x: image.width / 2, y: image.height / 2 };
  const grid = createSquareGrid(center, Math.max(image.width, image.height), DETECTION_INPUT_SIZE);
  const [regressors, logits] = await runDetection(sampleInput(image, grid, -1));
  const candidates = ANCHORS.flatMap((anchor, index) => {
    if (logits[index] < 0) {
      return [];
    }
    const [offsetX, offsetY, side, , leftEyeX, leftEyeY, rightEyeX, rightEyeY] =
      regressors.subarray(index * DETECTION_VALUE_COUNT);
    const corner = toImagePoint(grid, anchor.x + offsetX - side / 2, anchor.y + offsetY - side / 2);
    const width = side * grid.columnStep.x;
    return {
      box: { ...corner, width, height: width },
      rollRadians: Math.atan2(rightEyeY - leftEyeY, rightEyeX - leftEyeX),
      logit: logits[index],
    };
  });
  return suppressOverlaps(candidates);
}

async function fitMesh(
  runMesh: LiteRtModel,
  image: PixelImage,
  { box, rollRadians }: FaceRegion,
): Promise<(MeshFace & FaceRegion) | null> {
  const side = box.width * MESH_BOX_SCALE;
  const grid = createSquareGrid(getBoxCenter(box), side, MESH_INPUT_SIZE, rollRadians);
  const [mesh, [faceLogit]] = await runMesh(sampleInput(image, grid, 0));
  if (faceLogit < 0) {
    return null;
  }
  const vertices = Array.from({ length: mesh.length / 3 }, (_, index) =>
    toImagePoint(grid, mesh[index * 3], mesh[index * 3 + 1]),
  );
  const [left, right] = [33, 263];
  const [axisX, axisY, axisZ] = [0, 1, 2].map(
    axis => mesh[right * 3 + axis] - mesh[left * 3 + axis],
  );
  return {
    box: computeBoundingSquare(vertices),
    rollRadians: rollRadians + Math.atan2(axisY, axisX),
    yawDegrees: (Math.atan2(axisZ, axisX) * 180) / Math.PI,
    landmarks: {
      leftEye: computeCentroid([vertices[left], vertices[133]]),
      rightEye: computeCentroid([vertices[362], vertices[right]]),
      nose: vertices[2],
      leftMouthCorner: vertices[61],
      rightMouthCorner: vertices[291],
    },
  };
}

export function createFaceDetector(readModelFile: ModelFileReader): FaceDetector {
  let models: Promise<LiteRtModel[]> | undefined;

  async function loadModels(): Promise<LiteRtModel[]> {
    const meshArchive = await readModelFile('faceMeshArchive');
    return [
      await compileModel(await readModelFile('faceDetection')),
      await compileModel(meshArchive.subarray(...MESH_MODEL_BYTE_RANGE)),
    ];
  }

  return {
    async detectFaces(image) {
      const [runDetection, runMesh] = await (models ??= loadModels());
      const faces: MeshFace[] = [];
      for (const candidate of await findCandidates(runDetection, image)) {
        // The second pass starts from the first mesh, as MediaPipe's video tracking does.
        const coarseFace = await fitMesh(runMesh, image, candidate);
        const face = coarseFace && (await fitMesh(runMesh, image, coarseFace));
        if (face) {
          faces.push(face);
        }
      }
      return faces;
    },
  };
}
