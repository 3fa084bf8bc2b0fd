import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';

import { getFramePipeline, type FrameResult } from './framePipeline';

/** An interruption raises no error, so a camera that another app holds only shows as a stall. */
export const STALL_TIMEOUT_MS = 5000;

interface CameraSessionProps {
  shouldDetectFaces: boolean;
  shouldScanQrCodes: boolean;
  onResult: (result: FrameResult) => void;
  onError: (error: Error) => void;
}

/** Runs the front camera while mounted. At most one may be mounted at a time. */
export function CameraSession({
  shouldDetectFaces,
  shouldScanQrCodes,
  onResult,
  onError,
}: CameraSessionProps): ReactElement {
  const pipeline = getFramePipeline();
  const reportResult = useEffectEvent(onResult);
  const reportError = useEffectEvent(onError);

  // The screen renders on every frame, and each render of Camera sets the orientation of its
  // native outputs again. The setter is a stable `onError`, so the memoised Camera skips them.
  const [cameraError, setCameraError] = useState<Error | null>(null);
  useEffect(() => {
    if (cameraError) {
      reportError(cameraError);
    }
  }, [cameraError]);

  useEffect(() => {
    let isStopped = false;
    let lastFailure = 'none';
    let stallTimer = setTimeout(reportStall, STALL_TIMEOUT_MS);

    function reportStall(): void {
      reportError(new Error(`No usable frame in ${STALL_TIMEOUT_MS} ms; failure: ${lastFailure}`));
    }

    pipeline.startAnalysis({
      shouldDetectFaces,
      shouldScanQrCodes,
      onResult(result) {
        // The camera thread can finish a frame after the analysis has stopped.
        if (!isStopped) {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(reportStall, STALL_TIMEOUT_MS);
          reportResult(result);
        }
      },
      onFailure(message) {
        lastFailure = message;
      },
    });

    return () => {
      isStopped = true;
      clearTimeout(stallTimer);
      pipeline.stopAnalysis();
    };
  }, [pipeline, shouldDetectFaces, shouldScanQrCodes]);

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="front"
      isActive
      outputs={pipeline.outputs}
      // "on" mirrors Android's image but not its landmarks. "auto" mirrors only the preview.
      mirrorMode="auto"
      // The default follows the accelerometer, which is wrong on a tablet that lies nearly flat.
      orientationSource="interface"
      // The default SurfaceView ignores rounded corners and fades on Android.
      implementationMode="compatible"
      resizeMode="cover"
      onError={setCameraError}
    />
  );
}
