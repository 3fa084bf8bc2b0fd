import Ban from 'lucide-react-native/icons/ban';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RingedCircle } from '../../../components/display/RingedCircle';
import { ListRow } from '../../../components/lists/ListRow';
import { useAttendanceText } from '../../../hooks/attendance/useAttendanceText';
import type { ListedPunch } from '../../../services/attendance/shifts';
import { StatusBadge } from '../StatusBadge';

const STATUSES_BY_METHOD = { face: null, pin: 'pin', admin: 'edited' } as const;
const MARKERS = {
  in: { icon: LogIn, color: 'primary' },
  out: { icon: LogOut, color: 'text' },
  voided: { icon: Ban, color: 'danger' },
} as const;

interface PunchRowProps {
  punch: ListedPunch & { isVoided?: boolean };
  date: string;
  onOpen: (punchId: string) => void;
}

export function PunchRow({ punch, date, onOpen }: PunchRowProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatPunchTime } = useAttendanceText();
  const { id, kind, method, flag, isVoided } = punch;
  return (
    <ListRow
      hasChevron
      title={formatPunchTime(punch, date)}
      subtitle={t(`kinds.${kind}`)}
      leading={<RingedCircle size={40} {...MARKERS[isVoided ? 'voided' : kind]} />}
      trailing={<StatusBadge status={isVoided ? 'voided' : (flag ?? STATUSES_BY_METHOD[method])} />}
      onPress={() => onOpen(id)}
    />
  );
}
