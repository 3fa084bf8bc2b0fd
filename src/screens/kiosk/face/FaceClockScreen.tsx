import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { CameraNotice } from '../../../components/camera/CameraNotice';
import { KioskScreen } from '../../../components/layout/KioskScreen';
import { ScrollColumn } from '../../../components/layout/ScrollColumn';
import { Text } from '../../../components/text/Text';
import { useIdleTimeout } from '../../../hooks/kiosk/useIdleTimeout';
import { useReturnHome } from '../../../hooks/kiosk/useReturnHome';
import { useCorrectedTime } from '../../../hooks/terminal/useCorrectedTime';
import { useKioskSite } from '../../../hooks/terminal/useTerminalState';
import { useCameraAccess } from '../../../hooks/useCameraAccess';
import { formatSiteTime } from '../../../services/time/formatTime';
import type { PinClockParams } from '../pin/PinClockScreen';
import { FaceRecognition } from './FaceRecognition';

/** Short, because an abandoned face clock would punch for the next employee who looks at it. */
const IDLE_TIMEOUT_MS = 30_000;

export function FaceClockScreen(): ReactElement {
  const { t } = useTranslation('kiosk');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const returnHome = useReturnHome();
  const { resetTimer } = useIdleTimeout(returnHome, IDLE_TIMEOUT_MS);
  const { status, reportError, retryCamera } = useCameraAccess();
  const timeText = formatSiteTime(useCorrectedTime(), useKioskSite().timeZone);

  function openPinClock(params: PinClockParams): void {
    navigation.dispatch(StackActions.replace('PinClock', params));
  }

  return (
    <KioskScreen
      title={t('home.employeeTitle')}
      trailing={
        <Text variant="lead" weight="medium">
          {timeText}
        </Text>
      }
      onBack={returnHome}
      onTouch={resetTimer}
    >
      {status === 'ready' && isFocused && (
        <FaceRecognition onPhaseChange={resetTimer} onError={reportError} onUsePin={openPinClock} />
      )}
      {(status === 'denied' || status === 'broken') && (
        <ScrollColumn>
          <CameraNotice
            isKiosk
            status={status}
            message={t('face.cameraUnavailable')}
            onRetry={retryCamera}
          >
            <Button
              size="kiosk"
              icon={Grid3x3}
              label={t('face.usePin')}
              onPress={() => openPinClock({ isForPinOnlyEmployees: false })}
            />
          </CameraNotice>
        </ScrollColumn>
      )}
    </KioskScreen>
  );
}
