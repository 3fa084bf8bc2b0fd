import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import type { Language } from '../../i18n/languages';
import { useLanguage } from '../../i18n/useLanguage';
import { FontsProvider } from '../../themes/ThemeProvider';
import { OptionRow } from '../inputs/OptionRow';
import { RowGroup } from '../lists/RowGroup';
import { Sheet } from './Sheet';
import type { SheetProps } from './Sheet';

interface LanguageSheetProps extends Pick<SheetProps, 'onClose' | 'size'> {
  onSelect: (language: Language) => void;
}

export function LanguageSheet({ onSelect, onClose, size }: LanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();

  function selectLanguage(language: Language): void {
    onSelect(language);
    onClose();
  }

  return (
    <Sheet title={t('language')} size={size} onClose={onClose}>
      <RowGroup>
        {LANGUAGES.map(language => (
          <FontsProvider key={language} language={language}>
            <OptionRow
              label={LANGUAGE_NAMES[language]}
              isSelected={language === currentLanguage}
              onPress={() => selectLanguage(language)}
            />
          </FontsProvider>
        ))}
      </RowGroup>
    </Sheet>
  );
}
