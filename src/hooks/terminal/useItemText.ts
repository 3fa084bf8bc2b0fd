import { useTranslation } from 'react-i18next';

import type { QueueItem } from '../../services/sync/queueItem';
import { useTimeFormat } from '../useTimeFormat';

const EXPLAINED_FAILURE_CODES = [
  'duplicatePunch',
  'employeeDeleted',
  'employeeNotEnrolled',
  'employeeNotFound',
  'photoNotSaved',
  'visitCodeInUse',
  'visitNotFound',
] as const;

interface ItemText {
  /** What happened and when, such as "Clock in · 11 Jan 2027, 08:57". */
  description: string;
  /** Null for a pending item. */
  failureReason: string | null;
}

export function useItemText(item: QueueItem): ItemText {
  const { t } = useTranslation('terminal');
  const { formatDateTime } = useTimeFormat(item.timeZone);
  const time = formatDateTime(item.createdAt, 'dayMonthYear');
  const reason =
    EXPLAINED_FAILURE_CODES.find(code => code === item.failureCode) ??
    (item.type === 'photo' ? 'photoRefused' : 'refused');
  return {
    description: t(`items.${item.type === 'punch' ? item.punch.kind : item.type}`, { time }),
    failureReason: item.failureCode && t(`failures.${reason}`),
  };
}
