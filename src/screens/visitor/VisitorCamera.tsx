import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { CameraNotice } from '../../components/camera/CameraNotice';
import { FaceCamera } from '../../components/camera/FaceCamera';
import { ScrollColumn } from '../../components/layout/ScrollColumn';
import type { FaceSessionBinding } from '../../hooks/face/useFaceSession';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { useDevice } from '../../hooks/useServices';
import type { PhotoState } from '../../services/face/photoSession';
import type { FaceCheckoutState } from '../../services/visit/faceCheckoutSession';
import { TOUCH_TARGET } from '../../themes/tokens';

interface VisitorCameraProps {
  session: FaceSessionBinding<PhotoState | FaceCheckoutState>;
  /** Shown when the camera is denied or broken. */
  unavailableMessage: string;
  /** The action that continues without the camera. */
  fallback: { label: string; onPress: () => void };
  /** Applies only while the camera works. */
  isFallbackHidden?: boolean;
}

const COMPLETED_GUIDANCE = { hint: 'holdStill', progress: 1 } as const;

export function VisitorCamera({
  session,
  unavailableMessage,
  fallback,
  isFallbackHidden = false,
}: VisitorCameraProps): ReactElement | null {
  const { camera } = useDevice();
  const access = useCameraAccess();
  const { state, cameraProps, restartSession } = session;
  const status = state.phase === 'error' ? 'broken' : access.status;
  const { hint, progress } = state.phase === 'capturing' ? state : COMPLETED_GUIDANCE;

  function retryCapture(): void {
    access.retryCamera();
    restartSession();
  }

  if (status === 'pending') {
    return null;
  }
  if (status !== 'ready') {
    return (
      <ScrollColumn>
        <CameraNotice isKiosk status={status} message={unavailableMessage} onRetry={retryCapture}>
          <Button {...fallback} size="kiosk" />
        </CameraNotice>
      </ScrollColumn>
    );
  }
  return (
    <ScrollColumn isCentered contentStyle={styles.content}>
      <FaceCamera
        CameraView={camera.View}
        cameraProps={cameraProps}
        onError={access.reportError}
        hint={hint}
        progress={progress}
      />
      <View style={styles.fallback}>
        {!isFallbackHidden && <Button {...fallback} size="kiosk" variant="outline" />}
      </View>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingBottom: 24 },
  // The space is reserved, so that the oval keeps its size when the button appears.
  fallback: { alignItems: 'center', minHeight: TOUCH_TARGET.kiosk },
});
