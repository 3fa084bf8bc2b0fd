import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CameraViewProps } from '../../camera';
import { CameraSession } from './CameraSession';
import { createCaptureRequests } from './captureRequests';
import { getFramePipeline, type FrameResult } from './framePipeline';
import { useCameraOwnership } from './useCameraOwnership';

export function NativeCameraView({
  ref,
  style,
  onFaceDetection,
  onQrCode,
  onError,
}: CameraViewProps): ReactElement {
  const isOwner = useCameraOwnership();
  const [captureRequests] = useState(createCaptureRequests);
  const [sessionKey, setSessionKey] = useState(0);
  const canRestart = useRef(true);

  useImperativeHandle(
    ref,
    () => ({
      captureFrame() {
        getFramePipeline().requestCapture();
        return captureRequests.waitForCapture();
      },
    }),
    [captureRequests],
  );

  function handleResult({ detection, qrCodes, capture }: FrameResult): void {
    canRestart.current = true;
    if (capture) {
      captureRequests.resolveAll(capture);
    }
    onFaceDetection?.(detection);
    qrCodes.forEach(text => onQrCode?.(text));
  }

  // A new session recovers from most faults, such as a reset of the system's camera service.
  function handleError(error: Error): void {
    if (canRestart.current) {
      canRestart.current = false;
      setSessionKey(key => key + 1);
    } else {
      onError(error);
    }
  }

  return (
    <View style={style}>
      {isOwner && (
        <CameraSession
          key={sessionKey}
          shouldDetectFaces={onFaceDetection !== undefined}
          shouldScanQrCodes={onQrCode !== undefined}
          onResult={handleResult}
          onError={handleError}
        />
      )}
    </View>
  );
}
