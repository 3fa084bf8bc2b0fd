import { useTranslation } from 'react-i18next';

import type { EmployeeDay } from '../../redux/api/generatedApi';
import { listPunches, listTimedShifts } from '../../services/attendance/shifts';
import { NO_VALUE, useAttendanceText } from './useAttendanceText';

type DayFigures = Record<'clockIn' | 'clockOut' | 'total', { label: string; value: string }>;

/** The arrival, the departure and the total of one employee's day. */
export function useDayFigures(day: EmployeeDay, date: string): DayFigures {
  const { t } = useTranslation('attendance');
  const { formatPunchTime, formatTotal } = useAttendanceText();
  const punches = listPunches(listTimedShifts(day.shifts));
  const firstPunch = punches.at(0);
  const lastPunch = punches.at(-1);
  return {
    clockIn: {
      label: t('columns.in'),
      value: firstPunch?.kind === 'in' ? formatPunchTime(firstPunch, date) : NO_VALUE,
    },
    clockOut: {
      label: t('columns.out'),
      value: lastPunch?.kind === 'out' ? formatPunchTime(lastPunch, date) : NO_VALUE,
    },
    total: { label: t('columns.total'), value: formatTotal(day.workedMinutes) },
  };
}
