import type { DetectedFace, FaceDetection, PixelImage, Rectangle } from '../../device/camera';
import { getBoxCenter } from './faceGeometry';
import { createBoxGrid, sampleImage } from './imageSampling';

/** Face widths as fractions of the frame's shorter side. */
const MIN_FACE_WIDTH = 0.18;
const MAX_FACE_WIDTH = 0.85;
const MAX_CENTER_OFFSET = 0.25;
/** A second face of a smaller relative width is in the background and is ignored. */
const MIN_SECOND_FACE_RATIO = 0.6;
const MAX_FRONTAL_YAW = 0.15;
const BRIGHTNESS_GRID_SIZE = 12;
const MIN_HIGHLIGHT_LEVEL = 45;

/** What the person in front of the camera must do next. */
export type FaceHint =
  | 'noFace'
  | 'noFaceTimeout'
  | 'tooDark'
  | 'multipleFaces'
  | 'tooFar'
  | 'tooClose'
  | 'offCenter'
  | 'turnedAway'
  | 'holdStill'
  | 'turnToSide'
  | 'turnToOtherSide'
  | 'turnedTooFar'
  | 'turnBack';

export interface Guidance {
  hint: FaceHint;
  /** From 0 to 1, for the ring around the oval. */
  progress: number;
}

/** Returns the hint that corrects `yaw`, or null when the pose is acceptable. */
export type PoseCheck = (yaw: number) => FaceHint | null;

export function checkFrontalPose(yaw: number): FaceHint | null {
  return Math.abs(yaw) <= MAX_FRONTAL_YAW ? null : 'turnedAway';
}

/** Returns the hint that corrects the position of `face`, or null when it is acceptable. */
export function checkFraming(face: DetectedFace, detection: FaceDetection): FaceHint | null {
  const { frameWidth, frameHeight, faces } = detection;
  const shorterSide = Math.min(frameWidth, frameHeight);
  const { width } = face.box;
  if (width < shorterSide * MIN_FACE_WIDTH) {
    return 'tooFar';
  }
  if (faces.some(other => other !== face && other.box.width >= width * MIN_SECOND_FACE_RATIO)) {
    return 'multipleFaces';
  }
  if (width > shorterSide * MAX_FACE_WIDTH) {
    return 'tooClose';
  }
  // The oval is upright, so it hides the sides of a landscape frame.
  const center = getBoxCenter(face.box);
  const isCentered =
    Math.abs(center.x - frameWidth / 2) <= shorterSide * MAX_CENTER_OFFSET &&
    Math.abs(center.y - frameHeight / 2) <= frameHeight * MAX_CENTER_OFFSET;
  return isCentered ? null : 'offCenter';
}

/** Uses the 90th percentile of `region`, which depends less on skin tone than the mean does. */
export function isTooDark(
  image: PixelImage,
  region: Rectangle = { x: 0, y: 0, width: image.width, height: image.height },
): boolean {
  const levels = sampleImage(image, createBoxGrid(region, BRIGHTNESS_GRID_SIZE));
  const highlightCount = levels.filter(level => level >= MIN_HIGHLIGHT_LEVEL).length;
  return highlightCount < levels.length / 10;
}
