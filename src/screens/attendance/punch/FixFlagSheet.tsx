import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type NamedEmployee, useAttendanceText } from '../../../hooks/attendance/useAttendanceText';
import { createBlankPunchValues } from '../../../services/attendance/punchSchemas';
import type { FlaggedPunch } from '../../../services/attendance/shifts';
import { PunchFormSheet } from './PunchFormSheet';

interface FixFlagSheetProps {
  employee: NamedEmployee;
  date: string;
  punch: FlaggedPunch;
  onClose: () => void;
}

/** Adds the missing half of a shift, or sets a skewed time. The time is never prefilled. */
export function FixFlagSheet({ date, punch, ...sheetProps }: FixFlagSheetProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatDateTime, formatPunchTime } = useAttendanceText();
  const title = t(`flags.${punch.flag}.action`);
  return punch.flag === 'clockSkew' ? (
    <PunchFormSheet
      {...sheetProps}
      title={title}
      notice={t('flags.clockSkew.message', { time: formatPunchTime(punch, date) })}
      editedPunchId={punch.id}
      initialValues={createBlankPunchValues(punch.kind, date)}
    />
  ) : (
    <PunchFormSheet
      {...sheetProps}
      title={title}
      notice={t(`form.counterpart.${punch.kind}`, { time: formatDateTime(punch.at) })}
      counterpart={punch}
      initialValues={createBlankPunchValues(punch.kind === 'in' ? 'out' : 'in', date)}
    />
  );
}
