import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '../../../components/display/IconText';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import type { RollCallState } from '../../../services/rollCall/rollCallState';
import { joinDetails } from '../../../services/text/joinDetails';
import { MINUTE_MS } from '../../../services/time/durations';

const MAX_RELATIVE_MINUTES = 24 * 60;

interface ListAgeProps {
  state: RollCallState;
  timeZone: string;
}

export function ListAge({ state, timeZone }: ListAgeProps): ReactElement {
  const { t } = useTranslation('rollCall');
  const { formatDateTime, formatDuration } = useTimeFormat(timeZone);
  const { syncedAt, nowMs, syncError, hasUnsentChanges } = state;

  function getText(): string {
    if (hasUnsentChanges && !syncError) {
      return t('sync.sending');
    }
    if (syncedAt === null) {
      return t('sync.neverUpdated');
    }
    const ageMinutes = Math.trunc((nowMs - Date.parse(syncedAt)) / MINUTE_MS);
    // A negative age means that the device's clock was reset.
    if (ageMinutes < 0 || ageMinutes > MAX_RELATIVE_MINUTES) {
      return t('sync.updatedAt', { time: formatDateTime(syncedAt) });
    }
    return ageMinutes === 0
      ? t('sync.updatedNow')
      : t('sync.updatedAgo', { duration: formatDuration(ageMinutes) });
  }

  return (
    <IconText
      variant="caption"
      icon={syncError ? CloudOff : RefreshCw}
      color={syncError ? 'warning' : 'textMuted'}
      text={joinDetails(syncError && t('sync.offline'), getText())}
    />
  );
}
