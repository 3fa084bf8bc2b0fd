import { useTranslation } from 'react-i18next';

import { resolveLanguage } from './languages';
import type { Language } from './languages';

/** The language on screen. On the kiosk it can differ from the stored preference. */
export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.languages);
}
