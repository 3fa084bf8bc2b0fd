import { useTranslation } from 'react-i18next';

import type { Locked } from '../../services/pin/lockouts';
import { MINUTE_MS } from '../../services/time/durations';

export function useLockText(): (lock: Locked) => string {
  const { t } = useTranslation('kiosk');
  return lock => t('pin.locked', { count: Math.ceil(lock.remainingMs / MINUTE_MS) });
}
