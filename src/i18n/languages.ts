export const LANGUAGES = ['en', 'es', 'hi', 'bn'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Endonyms, so that a reader finds their language whichever one is active. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  hi: 'हिन्दी',
  bn: 'বাংলা',
};

function isLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some(language => language === languageCode);
}

/** Returns the first supported entry of `languageCodes`, or the default language. */
export function resolveLanguage(languageCodes: readonly string[]): Language {
  return languageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}
