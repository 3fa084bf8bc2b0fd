import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/display/Badge';
import type { IconSource } from '../../components/display/Icon';
import type { DayStatus } from '../../services/attendance/shifts';
import type { Tone } from '../../themes/theme';

type Status = DayStatus | 'voided';

const TONES_BY_STATUS: Record<Status, Tone> = {
  missingClockOut: 'warning',
  missingClockIn: 'warning',
  clockSkew: 'warning',
  inProgress: 'success',
  edited: 'neutral',
  pin: 'neutral',
  voided: 'danger',
};

interface StatusBadgeProps {
  status: Status | null;
  icon?: IconSource;
}

export function StatusBadge({ status, icon }: StatusBadgeProps): ReactElement | null {
  const { t } = useTranslation('attendance');
  return (
    status && <Badge label={t(`statuses.${status}`)} tone={TONES_BY_STATUS[status]} icon={icon} />
  );
}
