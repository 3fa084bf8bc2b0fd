import { useTranslation } from 'react-i18next';

import { isCalendarMonth } from '../../services/attendance/periods';
import type { EmployeeReference, ListedPunch } from '../../services/attendance/shifts';
import { countDays, type DateRange } from '../../services/time/dateRanges';
import { getSiteDate } from '../../services/time/formatTime';
import { useCurrentSite } from '../useSession';
import { type TimeFormat, useTimeFormat } from '../useTimeFormat';

export const NO_VALUE = '—';

export type NamedEmployee = Pick<
  EmployeeReference,
  'employeeId' | 'employeeName' | 'isEmployeeRemoved'
>;

interface AttendanceText extends TimeFormat {
  getEmployeeName: (employee: NamedEmployee) => string;
  /** Marks a time on the day after `workDate`, and gives a skewed time its whole date. */
  formatPunchTime: (punch: Pick<ListedPunch, 'at' | 'flag'>, workDate: string) => string;
  formatTotal: (minutes: number) => string;
  formatRange: (range: DateRange) => string;
}

function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

export function useAttendanceText(): AttendanceText {
  const { t } = useTranslation('attendance');
  const { timeZone } = useCurrentSite();
  const timeFormat = useTimeFormat(timeZone);
  const { formatDate, formatDateTime, formatDuration, formatTime } = timeFormat;

  return {
    ...timeFormat,
    getEmployeeName: employee =>
      employee.isEmployeeRemoved ? t('removedEmployee') : employee.employeeName,
    formatTotal: minutes => (minutes > 0 ? formatDuration(minutes) : NO_VALUE),
    formatPunchTime({ at, flag }, workDate) {
      if (flag === 'clockSkew') {
        return formatDateTime(at, 'dayMonthYear');
      }
      const time = formatTime(at);
      return getSiteDate(at, timeZone) > workDate ? t('day.nextDayTime', { time }) : time;
    },
    formatRange(range) {
      if (isCalendarMonth(range)) {
        return formatDate(range.startDate, 'shortMonthYear');
      }
      const endStyle = countDays(range) > 7 ? 'dayMonthYear' : 'dayMonth';
      return t('period.range', {
        start: preventLineBreaks(formatDate(range.startDate, 'dayMonth')),
        end: preventLineBreaks(formatDate(range.endDate, endStyle)),
      });
    },
  };
}
