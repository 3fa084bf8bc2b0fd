import {
  CommonResolutions,
  VisionCamera,
  type CameraOutput,
  type Frame,
} from 'react-native-vision-camera';
import { createBarcodeScanner } from 'react-native-vision-camera-barcode-scanner';
import { createFaceDetector } from 'react-native-vision-camera-face-detector';
import { provider } from 'react-native-vision-camera-worklets';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';

import type { CapturedFrame, FaceDetection } from '../../camera';
import { copyFrame, detectFaces, scanQrCodes } from './frameAnalysis';

export interface FrameResult {
  detection: FaceDetection;
  qrCodes: string[];
  capture: CapturedFrame | null;
}

interface AnalysisOptions {
  shouldDetectFaces: boolean;
  shouldScanQrCodes: boolean;
  onResult: (result: FrameResult) => void;
  onFailure: (message: string) => void;
}

interface FramePipeline {
  outputs: CameraOutput[];
  startAnalysis(options: AnalysisOptions): void;
  stopAnalysis(): void;
  /** Adds a `capture` to the result of the next frame that is analysed without an error. */
  requestCapture(): void;
}

function createFramePipeline(): FramePipeline {
  const output = VisionCamera.createFrameOutput({
    targetResolution: CommonResolutions.HD_4_3,
    // ML Kit on Android cannot read RGB or GPU frames.
    pixelFormat: 'yuv',
    // Without it, Android reports upright coordinates and iOS reports sensor coordinates.
    enablePhysicalBufferRotation: true,
    dropFramesWhileBusy: true,
    allowDeferredStart: false,
    enableCameraMatrixDelivery: false,
    enablePreviewSizedOutputBuffers: false,
  });
  const runtime = provider.createRuntimeForThread(output.thread);
  const faceDetector = createFaceDetector({ runLandmarks: true, minFaceSize: 0.1 });
  const barcodeScanner = createBarcodeScanner({ barcodeFormats: ['qr-code'] });
  const isCaptureRequested = createSynchronizable(false);

  function startAnalysis(options: AnalysisOptions): void {
    const { shouldDetectFaces, shouldScanQrCodes, onResult, onFailure } = options;

    runtime.setOnFrameCallback(output, (frame: Frame) => {
      'worklet';
      try {
        // Frames in flight during a rotation have pixels and landmarks that do not correspond.
        if (frame.orientation !== 'up' || frame.isMirrored) {
          throw new Error(`orientation=${frame.orientation}, isMirrored=${frame.isMirrored}`);
        }
        const shouldCapture = isCaptureRequested.getBlocking();
        const faces = shouldDetectFaces || shouldCapture ? detectFaces(frame, faceDetector) : [];
        const result: FrameResult = {
          detection: { frameWidth: frame.width, frameHeight: frame.height, faces },
          qrCodes: shouldScanQrCodes ? scanQrCodes(frame, barcodeScanner) : [],
          capture: shouldCapture ? copyFrame(frame, faces) : null,
        };
        if (shouldCapture) {
          isCaptureRequested.setBlocking(false);
        }
        scheduleOnRN(onResult, result);
      } catch (error) {
        scheduleOnRN(onFailure, String(error));
      } finally {
        // The camera has only a few buffers, and stalls when they are not returned.
        frame.dispose();
      }
    });
  }

  return {
    outputs: [output],
    startAnalysis,
    stopAnalysis: () => runtime.setOnFrameCallback(output, undefined),
    requestCapture: () => isCaptureRequested.setBlocking(true),
  };
}

let sharedPipeline: FramePipeline | undefined;

/**
 * One pipeline serves every camera view. `useFrameOutput` would start a thread and a JavaScript
 * runtime on each mount and dispose neither, and a kiosk mounts the camera hundreds of times a day.
 */
export function getFramePipeline(): FramePipeline {
  sharedPipeline ??= createFramePipeline();
  return sharedPipeline;
}
