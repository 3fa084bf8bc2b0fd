import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** All coordinates are pixels of the upright frame, with the origin at its top left. */
export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

/** "Left" is the point with the smaller x, whether or not the frame is mirrored. */
export interface FaceLandmarks {
  leftEye: Point;
  rightEye: Point;
  nose: Point;
  leftMouthCorner: Point;
  rightMouthCorner: Point;
}

export interface DetectedFace {
  box: Rectangle;
  landmarks: FaceLandmarks;
}

export interface FaceDetection {
  frameWidth: number;
  frameHeight: number;
  faces: DetectedFace[];
}

/** Channel order in memory. An unused fourth channel is written as A. */
export type PixelFormat = 'RGBA' | 'BGRA' | 'ARGB' | 'ABGR' | 'RGB' | 'BGR';

/** One byte per channel, with no row padding. */
export interface PixelImage {
  width: number;
  height: number;
  pixelFormat: PixelFormat;
  pixels: Uint8Array;
}

/** The pixels, faces and JPEG all come from one frame. */
export interface CapturedFrame {
  image: PixelImage;
  faces: DetectedFace[];
  jpeg: Uint8Array;
}

export interface CameraHandle {
  /** Resolves with the next frame. Rejects when the camera delivers none. */
  captureFrame(): Promise<CapturedFrame>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  style?: StyleProp<ViewStyle>;
  /** Called for every analysed frame, also when it has no face. */
  onFaceDetection?: (detection: FaceDetection) => void;
  /** QR scanning runs only when this is set. Called repeatedly while a code is visible. */
  onQrCode?: (text: string) => void;
  onError: (error: Error) => void;
}

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface Camera {
  /** The mirrored front camera preview, scaled to cover. It runs while mounted in the foreground. */
  View: ComponentType<CameraViewProps>;
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
}
