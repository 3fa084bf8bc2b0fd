import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateFormat } from '../i18n/useDateFormat';
import type { DateStyle } from '../i18n/useDateFormat';
import { formatSiteTime, getSiteDate } from '../services/time/formatTime';
import type { Instant } from '../services/time/formatTime';

export interface TimeFormat {
  formatTime: (instant: Instant) => string;
  /** `date` is YYYY-MM-DD. */
  formatDate: (date: string, style?: DateStyle) => string;
  formatInstantDate: (instant: Instant, style?: DateStyle) => string;
  formatDateTime: (instant: Instant, style?: DateStyle) => string;
  formatDuration: (totalMinutes: number) => string;
}

/** Formats in `timeZone` and the current language. */
export function useTimeFormat(timeZone: string): TimeFormat {
  const { t } = useTranslation();
  const formatDate = useDateFormat();

  return useMemo(() => {
    function formatTime(instant: Instant): string {
      return formatSiteTime(instant, timeZone);
    }

    function formatInstantDate(instant: Instant, style?: DateStyle): string {
      return formatDate(getSiteDate(instant, timeZone), style);
    }

    function formatDateTime(instant: Instant, style?: DateStyle): string {
      const separator = style === 'weekday' ? ' ' : ', ';
      return formatInstantDate(instant, style) + separator + formatTime(instant);
    }

    function formatDuration(totalMinutes: number): string {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = String(Math.floor(totalMinutes % 60));
      return hours === 0
        ? t('duration.minutes', { minutes })
        : t('duration.hoursAndMinutes', { hours, minutes: minutes.padStart(2, '0') });
    }

    return { formatTime, formatDate, formatInstantDate, formatDateTime, formatDuration };
  }, [formatDate, t, timeZone]);
}
