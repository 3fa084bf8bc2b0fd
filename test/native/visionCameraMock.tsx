/** Mocks react-native-vision-camera and its worklets, face detector and barcode scanner packages. */
import { memo, useEffect } from 'react';
import { View } from 'react-native';
import type { CameraOrientation, FrameOutputOptions } from 'react-native-vision-camera';

import type { CapturedFrame, DetectedFace } from '../../src/device/camera';
import { copyToWorkletRuntime } from './workletRuntimeMock';

/** `image` is RGBA, and the faces are in its coordinates. */
export interface CameraScene extends CapturedFrame {
  qrCode?: string;
  orientation?: CameraOrientation;
  isMirrored?: boolean;
  /** The channel order of the converted image, with X for a padding byte. */
  channelOrder?: string;
  failingStep?: 'detect' | 'landmarks' | 'scan' | 'convert' | 'pixels' | 'encode';
}

function createCameraState() {
  return {
    permissionStatus: 'authorized',
    statusAfterRequest: 'authorized',
    sessionStartCount: 0,
    renderCount: 0,
    undisposedObjects: new Set<object>(),
  };
}

export const cameraState = createCameraState();
let onFrame: ((frame: Frame) => void) | undefined;

export function resetCamera() {
  Object.assign(cameraState, createCameraState());
}

class HybridObject {
  constructor(readonly scene: CameraScene) {
    cameraState.undisposedObjects.add(this);
  }
  dispose() {
    cameraState.undisposedObjects.delete(this);
  }
  runStep(step: CameraScene['failingStep']) {
    if (this.scene.failingStep === step || !cameraState.undisposedObjects.has(this)) {
      throw new Error(`${step} failed`);
    }
  }
}

class Frame extends HybridObject {
  width = this.scene.image.width;
  height = this.scene.image.height;
  orientation = this.scene.orientation;
  isMirrored = this.scene.isMirrored ?? false;
}

class Face extends HybridObject {
  constructor(
    scene: CameraScene,
    private face: DetectedFace,
  ) {
    super(scene);
  }
  get bounds() {
    return this.face.box;
  }
  /** Named from the subject's point of view, so the left eye has the larger x. */
  get landmarks() {
    this.runStep('landmarks');
    const { leftEye, rightEye, nose, leftMouthCorner, rightMouthCorner } = this.face.landmarks;
    return {
      LEFT_EYE: rightEye,
      RIGHT_EYE: leftEye,
      NOSE_BASE: nose,
      MOUTH_LEFT: rightMouthCorner,
      MOUTH_RIGHT: leftMouthCorner,
    };
  }
}

class Barcode extends HybridObject {
  rawValue = this.scene.qrCode;
}

class Image extends HybridObject {
  toRawPixelData() {
    this.runStep('pixels');
    const { image, channelOrder = 'RGBA' } = this.scene;
    const offsets = [...channelOrder.replace('X', 'A')].map(channel => 'RGBA'.indexOf(channel));
    const pixels = new Uint8Array(image.width * image.height * offsets.length);
    for (let source = 0, target = 0; target < pixels.length; source += 4) {
      for (let channel = 0; channel < offsets.length; channel += 1) {
        pixels[target++] = image.pixels[source + offsets[channel]];
      }
    }
    const { width, height } = image;
    return { width, height, pixelFormat: channelOrder, buffer: pixels.buffer };
  }
  toEncodedImageData() {
    this.runStep('encode');
    return { buffer: Uint8Array.from(this.scene.jpeg).buffer };
  }
}

class FrameProcessor {
  convertFrameToImage(frame: Frame) {
    frame.runStep('convert');
    return new Image(frame.scene);
  }
  detectFaces(frame: Frame) {
    frame.runStep('detect');
    return frame.scene.faces.map(face => new Face(frame.scene, face));
  }
  scanCodes(frame: Frame) {
    frame.runStep('scan');
    return frame.scene.qrCode ? [new Barcode(frame.scene)] : [];
  }
}

export const HybridFrameConverter = new FrameProcessor();
export const createFaceDetector = jest.fn(() => new FrameProcessor());
export const createBarcodeScanner = () => new FrameProcessor();
export const CommonResolutions = { HD_4_3: { width: 768, height: 1024 } };

let frameOutputOptions: FrameOutputOptions | undefined;

export const VisionCamera = {
  createFrameOutput: jest.fn((options: FrameOutputOptions) => {
    frameOutputOptions = options;
    return { thread: {} };
  }),
  get cameraPermissionStatus() {
    return cameraState.permissionStatus;
  },
  async requestCameraPermission() {
    cameraState.permissionStatus = cameraState.statusAfterRequest;
    return cameraState.permissionStatus === 'authorized';
  },
};

export const provider = {
  createRuntimeForThread: () => ({
    setOnFrameCallback(_output: object, worklet: unknown) {
      onFrame = copyToWorkletRuntime(worklet) as typeof onFrame;
    },
  }),
};

export const Camera = memo(function Camera(props: object) {
  cameraState.renderCount += 1;
  useEffect(() => void (cameraState.sessionStartCount += 1), []);
  return <View testID="visionCamera" {...props} />;
});

/** Passes one frame to the worklet. Without physical rotation, it has the sensor's orientation. */
export function deliverFrame(scene: CameraScene) {
  const orientation = frameOutputOptions?.enablePhysicalBufferRotation ? 'up' : 'left';
  onFrame?.(new Frame({ orientation, ...scene }));
}
