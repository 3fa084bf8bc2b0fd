import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { KioskMessage } from '../../components/feedback/KioskMessage';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { useTimeout } from '../../hooks/useTimeout';

const KIOSK_RESTART_DELAY_MS = 3000;

interface RecoveryScreenProps {
  isKiosk: boolean;
  onRestart: () => void;
}

/** Replaces the navigator after a render error. An unattended kiosk restarts by itself. */
export function RecoveryScreen({ isKiosk, onRestart }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  useTimeout(onRestart, isKiosk ? KIOSK_RESTART_DELAY_MS : null);
  return (
    <ScreenFrame width="form">
      <KioskMessage
        icon={RotateCw}
        color="warning"
        title={t('recovery.title')}
        message={t(isKiosk ? 'recovery.kioskMessage' : 'recovery.staffMessage')}
      >
        <Button size="kiosk" label={t('recovery.restart')} onPress={onRestart} />
      </KioskMessage>
    </ScreenFrame>
  );
}
