import { VisionCamera } from 'react-native-vision-camera';

import type { Camera, CameraPermission } from '../../camera';
import { NativeCameraView } from './NativeCameraView';

export function createNativeCamera(): Camera {
  let wasRequestRefused = false;

  function getPermission(): CameraPermission {
    const status = VisionCamera.cameraPermissionStatus;
    if (status === 'authorized') {
      return 'granted';
    }
    // Android still reports "not-determined" after a first refusal, which would prompt again.
    return status === 'not-determined' && !wasRequestRefused ? 'undetermined' : 'denied';
  }

  return {
    View: NativeCameraView,
    getPermission,
    async requestPermission() {
      wasRequestRefused = !(await VisionCamera.requestCameraPermission());
      return getPermission();
    },
  };
}
