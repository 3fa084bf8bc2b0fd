import { type Language, resolveLanguage } from '../i18n/languages';
import { useDevice } from './useServices';
import { useAppSelector } from './useStore';

/** The language chosen in Settings, or else the device's. */
export function usePreferredLanguage(): Language {
  const { locale } = useDevice();
  const language = useAppSelector(state => state.preferences.language);
  return language ?? resolveLanguage(locale.getLanguageCodes());
}
