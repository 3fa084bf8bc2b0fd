import { useTranslation } from 'react-i18next';

import { useLockText } from '../../../hooks/kiosk/useLockText';
import type { PinRejection } from '../../../services/pin/pinChecks';

export function usePinRejectionText(
  prompt: 'pin' | 'admin',
  rejection: PinRejection | null,
): string | undefined {
  const { t } = useTranslation('kiosk');
  const getLockText = useLockText();
  if (rejection === null) {
    return undefined;
  }
  return rejection.status === 'locked'
    ? getLockText(rejection)
    : t(`${prompt}.wrongPin`, { count: rejection.remainingAttemptCount });
}
