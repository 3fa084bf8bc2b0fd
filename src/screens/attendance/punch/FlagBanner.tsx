import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/feedback/Banner';
import { useAttendanceText } from '../../../hooks/attendance/useAttendanceText';
import type { FlaggedPunch } from '../../../services/attendance/shifts';

interface FlagBannerProps {
  punch: FlaggedPunch;
  date: string;
  onFix?: (punch: FlaggedPunch) => void;
}

export function FlagBanner({ punch, date, onFix }: FlagBannerProps): ReactElement {
  const { t } = useTranslation('attendance');
  const time = useAttendanceText().formatPunchTime(punch, date);
  return (
    <Banner
      tone="warning"
      message={t(`flags.${punch.flag}.message`, { time })}
      detail={t(`flags.${punch.flag}.detail`)}
      action={onFix && { label: t(`flags.${punch.flag}.action`), onPress: () => onFix(punch) }}
    />
  );
}
