import { useTranslation } from 'react-i18next';

import type { PinRejection } from '../../../services/pin/pinChecks';

export function usePinRejectionText(
  prompt: 'pin' | 'admin',
  rejection: PinRejection | null,
): string | undefined {
  const { t } = useTranslation('kiosk');
  if (rejection === null) {
    return undefined;
  }
  return rejection.status === 'locked'
    ? t('pin.locked', { count: Math.ceil(rejection.remainingMs / 60_000) })
    : t(`${prompt}.wrongPin`, { count: rejection.remainingTryCount });
}
