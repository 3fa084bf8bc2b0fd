// These worklets run on the camera thread. A worklet is not hoisted: declare it before its callers.
import type { PixelFormat as NativePixelFormat } from 'react-native-nitro-image';
import { HybridFrameConverter, type Frame } from 'react-native-vision-camera';
import type { BarcodeScanner } from 'react-native-vision-camera-barcode-scanner';
import type { Face, FaceDetector } from 'react-native-vision-camera-face-detector';

import type { CapturedFrame, DetectedFace, PixelFormat, Point } from '../../camera';

const JPEG_QUALITY = 80;

const PIXEL_FORMATS: Partial<Record<NativePixelFormat, PixelFormat>> = {
  RGBA: 'RGBA',
  RGBX: 'RGBA',
  BGRA: 'BGRA',
  BGRX: 'BGRA',
  ARGB: 'ARGB',
  XRGB: 'ARGB',
  ABGR: 'ABGR',
  XBGR: 'ABGR',
  RGB: 'RGB',
  BGR: 'BGR',
};

function sortByX(first: Point, second: Point): Point[] {
  'worklet';
  return first.x <= second.x ? [first, second] : [second, first];
}

/** Returns null when a landmark is hidden, as in a profile. */
function toDetectedFace(face: Face): DetectedFace | null {
  'worklet';
  const { LEFT_EYE, RIGHT_EYE, NOSE_BASE, MOUTH_LEFT, MOUTH_RIGHT } = face.landmarks ?? {};
  if (!LEFT_EYE || !RIGHT_EYE || !NOSE_BASE || !MOUTH_LEFT || !MOUTH_RIGHT) {
    return null;
  }
  const [leftEye, rightEye] = sortByX(LEFT_EYE, RIGHT_EYE);
  const [leftMouthCorner, rightMouthCorner] = sortByX(MOUTH_LEFT, MOUTH_RIGHT);
  return {
    box: face.bounds,
    landmarks: { leftEye, rightEye, nose: NOSE_BASE, leftMouthCorner, rightMouthCorner },
  };
}

export function detectFaces(frame: Frame, faceDetector: FaceDetector): DetectedFace[] {
  'worklet';
  const faces = faceDetector.detectFaces(frame);
  try {
    return faces.flatMap(face => toDetectedFace(face) ?? []);
  } finally {
    faces.forEach(face => face.dispose());
  }
}

export function scanQrCodes(frame: Frame, barcodeScanner: BarcodeScanner): string[] {
  'worklet';
  const barcodes = barcodeScanner.scanCodes(frame);
  try {
    return barcodes.flatMap(barcode => barcode.rawValue ?? []);
  } finally {
    barcodes.forEach(barcode => barcode.dispose());
  }
}

export function copyFrame(frame: Frame, faces: DetectedFace[]): CapturedFrame {
  'worklet';
  const image = HybridFrameConverter.convertFrameToImage(frame);
  try {
    const { width, height, buffer, pixelFormat: nativePixelFormat } = image.toRawPixelData();
    const pixelFormat = PIXEL_FORMATS[nativePixelFormat];
    if (!pixelFormat) {
      throw new Error(`Unsupported pixelFormat=${nativePixelFormat}`);
    }
    return {
      image: { width, height, pixelFormat, pixels: new Uint8Array(buffer) },
      faces,
      jpeg: new Uint8Array(image.toEncodedImageData('jpg', JPEG_QUALITY).buffer),
    };
  } finally {
    image.dispose();
  }
}
