import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevice } from './useServices';

const STATUS_BY_PERMISSION = {
  undetermined: 'pending',
  granted: 'ready',
  denied: 'denied',
} as const;

export interface CameraAccess {
  /** `pending` lasts while the system asks for the permission. */
  status: 'pending' | 'ready' | 'denied' | 'broken';
  /** Pass this as the camera view's `onError`. */
  reportError: () => void;
  retryCamera: () => void;
}

/** Requests the camera permission, and checks it again whenever the app returns to the foreground. */
export function useCameraAccess(): CameraAccess {
  const { camera } = useDevice();
  const [permission, setPermission] = useState(() => camera.getPermission());
  const [isBroken, setIsBroken] = useState(false);

  useEffect(() => {
    if (permission === 'undetermined' && !isBroken) {
      camera.requestPermission().then(setPermission, () => setIsBroken(true));
    }
  }, [camera, isBroken, permission]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        return;
      }
      setIsBroken(false);
      // Android reports a first refusal as undetermined, which must not repeat the request.
      const currentPermission = camera.getPermission();
      if (currentPermission !== 'undetermined') {
        setPermission(currentPermission);
      }
    });
    return () => subscription.remove();
  }, [camera]);

  return {
    status: isBroken ? 'broken' : STATUS_BY_PERMISSION[permission],
    reportError: () => setIsBroken(true),
    retryCamera: () => setIsBroken(false),
  };
}
