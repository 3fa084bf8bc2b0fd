import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useEffectEvent } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { FaceCamera } from '../../../components/camera/FaceCamera';
import type { FaceCameraProps } from '../../../components/camera/FaceCamera';
import { KioskMessage } from '../../../components/feedback/KioskMessage';
import { ScrollColumn } from '../../../components/layout/ScrollColumn';
import { useFaceSession } from '../../../hooks/face/useFaceSession';
import { useRecordPunch } from '../../../hooks/kiosk/useRecordPunch';
import { useReturnHome } from '../../../hooks/kiosk/useReturnHome';
import { useKioskSite } from '../../../hooks/terminal/useTerminalState';
import { useServices } from '../../../hooks/useServices';
import {
  createRecognitionSession,
  MAX_ATTEMPT_COUNT,
} from '../../../services/face/recognitionSession';
import type { PinClockParams } from '../pin/PinClockScreen';

interface FaceRecognitionProps {
  onPhaseChange: () => void;
  onError: () => void;
  onUsePin: (params: PinClockParams) => void;
}

export function FaceRecognition({
  onPhaseChange,
  onError,
  onUsePin,
}: FaceRecognitionProps): ReactElement {
  const { t } = useTranslation(['kiosk', 'common']);
  const { device, terminal } = useServices();
  const { pinFallback, livenessEnabled } = useKioskSite();
  const recordPunch = useRecordPunch();
  const returnHome = useReturnHome();
  const { state, cameraProps, restartSession } = useFaceSession(options =>
    createRecognitionSession({
      ...options,
      storage: device.storage,
      isLivenessEnabled: livenessEnabled,
      matchEmployee: terminal.matchEmployee,
    }),
  );

  const handlePhaseChange = useEffectEvent(() => {
    onPhaseChange();
    if (state.phase === 'recognized') {
      const { employeeId, score, snapshot } = state;
      recordPunch({ employeeId, method: 'face', score, snapshot });
    } else if (state.phase === 'error') {
      onError();
    }
  });
  useEffect(() => handlePhaseChange(), [state.phase]);

  function getGuideProps(): Pick<
    FaceCameraProps,
    'hint' | 'instruction' | 'progress' | 'ringColor'
  > {
    switch (state.phase) {
      case 'capturing':
      case 'challenge':
        return { hint: state.hint, progress: state.progress };
      case 'attemptFailed':
        return {
          hint: 'holdStill',
          progress: 1,
          ringColor: 'warningFill',
          instruction: {
            title: t(`face.${state.reason}`),
            message: t('face.remainingAttempts', {
              count: MAX_ATTEMPT_COUNT - state.failedAttemptCount,
            }),
          },
        };
      default:
        return { hint: 'holdStill', progress: 1 };
    }
  }

  if (state.phase === 'attemptsExhausted') {
    return (
      <KioskMessage
        icon={ScanFace}
        color="warning"
        title={t('face.exhaustedTitle')}
        message={t(pinFallback ? 'face.exhaustedWithPin' : 'face.exhaustedWithoutPin')}
      >
        {pinFallback ? (
          <Button
            size="kiosk"
            icon={Grid3x3}
            label={t('face.usePin')}
            onPress={() => onUsePin({ isForPinOnlyEmployees: false })}
          />
        ) : (
          <Button size="kiosk" label={t('common:actions.done')} onPress={returnHome} />
        )}
        <Button
          size="kiosk"
          variant="outline"
          label={t('common:actions.retry')}
          onPress={restartSession}
        />
      </KioskMessage>
    );
  }

  return (
    <ScrollColumn isCentered>
      <FaceCamera
        CameraView={device.camera.View}
        cameraProps={cameraProps}
        onError={onError}
        {...getGuideProps()}
      />
      <Button
        size="kiosk"
        variant="outline"
        icon={Grid3x3}
        label={t('face.pinOnlyLink')}
        onPress={() => onUsePin({ isForPinOnlyEmployees: true })}
        style={styles.link}
      />
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center' },
});
