import { useCallback } from 'react';

import type { Language } from './languages';
import { useLanguage } from './useLanguage';

const DATE_STYLES = {
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Dates use Latin digits in every language, as times, codes and the keypad do. */
const DATE_LOCALES: Record<Language, string> = {
  en: 'en-GB',
  es: 'es',
  hi: 'hi',
  bn: 'bn-u-nu-latn',
};

// On Hermes, constructing a formatter calls into the platform, which is too slow for each list row.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getFormatter(language: Language, style: DateStyle): Intl.DateTimeFormat {
  const cacheKey = `${language}/${style}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    // Intl only ever gets UTC, because iOS rejects some IANA zones.
    new Intl.DateTimeFormat(DATE_LOCALES[language], { ...DATE_STYLES[style], timeZone: 'UTC' });
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

/** Returns a function that formats a YYYY-MM-DD `date` in the current language. */
export function useDateFormat(): (date: string, style?: DateStyle) => string {
  const language = useLanguage();
  return useCallback(
    (date, style = 'short') =>
      getFormatter(language, style).format(Date.parse(`${date}T00:00:00Z`)),
    [language],
  );
}
