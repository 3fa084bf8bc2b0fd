import { useNavigation } from '@react-navigation/native';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { KioskMessage } from '../../../components/feedback/KioskMessage';
import { useFaceSession } from '../../../hooks/face/useFaceSession';
import { useIdleTimeout } from '../../../hooks/kiosk/useIdleTimeout';
import { useReturnHome } from '../../../hooks/kiosk/useReturnHome';
import { useServices } from '../../../hooks/useServices';
import { useCheckOutVisit } from '../../../hooks/visitor/useCheckOutVisit';
import { createFaceCheckoutSession } from '../../../services/visit/faceCheckoutSession';
import { VisitorCamera } from '../VisitorCamera';
import { VisitorFrame } from '../VisitorFrame';

/** Short, because an abandoned camera would check out the next visitor who looks at it. */
const IDLE_TIMEOUT_MS = 35_000;

export function FaceCheckoutScreen(): ReactElement {
  const { t } = useTranslation(['visitor', 'common']);
  const navigation = useNavigation();
  const { terminal } = useServices();
  const idleTimeout = useIdleTimeout(useReturnHome(), IDLE_TIMEOUT_MS);
  const session = useFaceSession(options =>
    createFaceCheckoutSession({ ...options, findVisit: terminal.findVisitByFace }),
  );
  const { state } = session;
  const fallback = { label: t('checkout.useCode'), onPress: navigation.goBack };

  const checkOutVisit = useEffectEvent(useCheckOutVisit('face'));
  useEffect(() => {
    if (state.phase === 'matched') {
      checkOutVisit(state.visit);
    }
  }, [state]);

  return (
    <VisitorFrame
      idleTimeout={idleTimeout}
      title={t('checkout.screenTitle')}
      onBack={navigation.goBack}
    >
      {state.phase === 'noMatch' && (
        <KioskMessage
          icon={ScanFace}
          color="warning"
          title={t('checkout.noMatchTitle')}
          message={t('checkout.noMatchMessage')}
        >
          <Button {...fallback} size="kiosk" />
          <Button
            size="kiosk"
            variant="outline"
            label={t('common:actions.retry')}
            onPress={session.restartSession}
          />
        </KioskMessage>
      )}
      {state.phase !== 'noMatch' && idleTimeout.remainingSeconds === null && (
        <VisitorCamera
          session={session}
          unavailableMessage={t('checkout.cameraUnavailable')}
          fallback={fallback}
        />
      )}
    </VisitorFrame>
  );
}
