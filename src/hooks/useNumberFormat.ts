import { useMemo } from 'react';

import type { Language } from '../i18n/languages';
import { useLanguage } from '../i18n/useLanguage';

/** `en-IN` groups by lakh and crore, and keeps Latin digits. */
const NUMBER_LOCALES: Record<Language, string> = { en: 'en', es: 'es', hi: 'en-IN', bn: 'en-IN' };

/** Returns a function that groups a number's digits for the current language. */
export function useNumberFormat(): (value: number) => string {
  const language = useLanguage();
  return useMemo(() => {
    const numberFormat = new Intl.NumberFormat(NUMBER_LOCALES[language]);
    return value => numberFormat.format(value);
  }, [language]);
}
