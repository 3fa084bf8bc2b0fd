import type { DetectedFace, FaceLandmarks, Point, Rectangle } from '../../device/camera';

export function subtractPoints(first: Point, second: Point): Point {
  return { x: first.x - second.x, y: first.y - second.y };
}

export function computeCentroid(points: Point[]): Point {
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

export function computeDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function computeCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

export function getBoxCenter(box: Rectangle): Point {
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** The change of position or size, whichever is larger, in widths of `previous`. */
export function measureMovement(previous: Rectangle, current: Rectangle): number {
  const distance = computeDistance(getBoxCenter(previous), getBoxCenter(current));
  return Math.max(distance, Math.abs(current.width - previous.width)) / previous.width;
}

/** The largest face belongs to the person nearest to the camera. */
export function findLargestFace(faces: DetectedFace[]): DetectedFace | null {
  return faces.reduce<DetectedFace | null>(
    (largest, face) => (largest && largest.box.width >= face.box.width ? largest : face),
    null,
  );
}

function getFaceAxes(landmarks: FaceLandmarks): { eyeAxis: Point; verticalAxis: Point } {
  const { leftEye, rightEye, leftMouthCorner, rightMouthCorner } = landmarks;
  return {
    eyeAxis: subtractPoints(rightEye, leftEye),
    verticalAxis: subtractPoints(
      computeCentroid([leftMouthCorner, rightMouthCorner]),
      computeCentroid([leftEye, rightEye]),
    ),
  };
}

/** The cosine of the angle between the face's axes, and the logarithm of their length ratio. */
export function measureShape(landmarks: FaceLandmarks): { shear: number; logAspect: number } {
  const { eyeAxis, verticalAxis } = getFaceAxes(landmarks);
  const width = Math.hypot(eyeAxis.x, eyeAxis.y);
  const height = Math.hypot(verticalAxis.x, verticalAxis.y);
  return {
    shear: (eyeAxis.x * verticalAxis.x + eyeAxis.y * verticalAxis.y) / (width * height),
    logAspect: Math.log(width / height),
  };
}

/**
 * The sideways offset of the nose in eye distances: 0 for a frontal face, positive towards larger x.
 *
 * The origin is the intersection of the eye-to-mouth diagonals, and the axes are the face's own.
 * Both follow any tilt or rotation of a flat picture, so only a nose that stands out of the plane
 * of the eyes and mouth changes the result.
 */
export function measureYaw(landmarks: FaceLandmarks): number {
  const { leftEye, rightEye, nose, leftMouthCorner, rightMouthCorner } = landmarks;
  const { eyeAxis, verticalAxis } = getFaceAxes(landmarks);
  const leftDiagonal = subtractPoints(rightMouthCorner, leftEye);
  const rightDiagonal = subtractPoints(leftMouthCorner, rightEye);
  const fraction =
    computeCrossProduct(eyeAxis, rightDiagonal) / computeCrossProduct(leftDiagonal, rightDiagonal);
  const origin = {
    x: leftEye.x + fraction * leftDiagonal.x,
    y: leftEye.y + fraction * leftDiagonal.y,
  };
  return (
    computeCrossProduct(subtractPoints(nose, origin), verticalAxis) /
    computeCrossProduct(eyeAxis, verticalAxis)
  );
}
