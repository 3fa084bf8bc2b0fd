// i18next selects plural forms with Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import type { i18n } from 'i18next';

import { DEFAULT_LANGUAGE } from './languages';
import type { Language } from './languages';
import type { ENGLISH_RESOURCES } from './locales/en/resources';
import { RESOURCES } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_RESOURCES;
  }
}

/** Returns an initialised instance for `I18nextProvider`. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With bundled resources and initAsync off, init completes before it returns.
  void instance.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    resources: RESOURCES,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
