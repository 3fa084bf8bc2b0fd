import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useEffect } from 'react';
import { I18nContext } from 'react-i18next';

import type { Language } from '../../i18n/languages';
import { usePreferredLanguage } from '../usePreferredLanguage';

interface KioskLanguage {
  selectLanguage: (language: Language) => void;
  restoreLanguage: () => void;
}

/** A language for one person: the preferred one returns when the calling screen regains focus. */
export function useKioskLanguage(): KioskLanguage {
  // The object from useTranslation changes with the language, which would rerun the effects.
  const { i18n } = useContext(I18nContext);
  const preferredLanguage = usePreferredLanguage();

  const selectLanguage = useCallback(
    (language: Language) => {
      if (i18n.language !== language) {
        void i18n.changeLanguage(language);
      }
    },
    [i18n],
  );
  const restoreLanguage = useCallback(
    () => selectLanguage(preferredLanguage),
    [preferredLanguage, selectLanguage],
  );

  useFocusEffect(restoreLanguage);
  useEffect(() => restoreLanguage, [restoreLanguage]);

  return { selectLanguage, restoreLanguage };
}
