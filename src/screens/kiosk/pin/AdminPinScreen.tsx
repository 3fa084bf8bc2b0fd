import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Keypad } from '../../../components/inputs/Keypad';
import { PinDots } from '../../../components/inputs/PinDots';
import { KioskScreen } from '../../../components/layout/KioskScreen';
import { useIdleTimeout } from '../../../hooks/kiosk/useIdleTimeout';
import { useReturnHome } from '../../../hooks/kiosk/useReturnHome';
import { useServices } from '../../../hooks/useServices';
import { ADMIN_PIN_LENGTH } from '../../../services/pin/credentialLimits';
import type { PinRejection } from '../../../services/pin/pinChecks';
import { KeypadLayout } from './KeypadLayout';
import { usePinRejectionText } from './usePinRejectionText';

const IDLE_TIMEOUT_MS = 30_000;
const LOCK_CHECK_INTERVAL_MS = 1000;

export function AdminPinScreen(): ReactElement {
  const { t } = useTranslation('kiosk');
  const navigation = useNavigation();
  const { terminal } = useServices();
  const returnHome = useReturnHome();
  const { resetTimer } = useIdleTimeout(returnHome, IDLE_TIMEOUT_MS);
  const [pin, setPin] = useState('');
  const [rejection, setRejection] = useState<PinRejection | null>(terminal.getAdminPinLock);
  const isLocked = rejection?.status === 'locked';

  useEffect(() => {
    if (!isLocked) {
      return undefined;
    }
    const timer = setInterval(
      () => setRejection(terminal.getAdminPinLock()),
      LOCK_CHECK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isLocked, terminal]);

  async function changePin(enteredPin: string): Promise<void> {
    setPin(enteredPin);
    if (enteredPin.length < ADMIN_PIN_LENGTH) {
      return;
    }
    const result = await terminal.verifyAdminPin(enteredPin);
    if (result.status !== 'accepted') {
      setPin('');
      setRejection(result);
    } else if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('TerminalMenu'));
    }
  }

  return (
    <KioskScreen onBack={returnHome} onTouch={resetTimer}>
      <KeypadLayout
        title={t('admin.title')}
        message={t('admin.message')}
        entry={<PinDots filledCount={pin.length} minLength={ADMIN_PIN_LENGTH} />}
        error={usePinRejectionText('admin', rejection)}
      >
        <Keypad
          value={pin}
          maxLength={ADMIN_PIN_LENGTH}
          isDisabled={isLocked || pin.length === ADMIN_PIN_LENGTH}
          onChange={enteredPin => void changePin(enteredPin)}
        />
      </KeypadLayout>
    </KioskScreen>
  );
}
