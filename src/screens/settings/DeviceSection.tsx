import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionRow } from '../../components/inputs/OptionRow';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { LanguageSheet } from '../../components/sheets/LanguageSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { useLanguage } from '../../i18n/useLanguage';
import {
  languageSelected,
  type ThemePreference,
  themeSelected,
} from '../../redux/slices/preferencesSlice';
import { SettingsSection } from './SettingsSection';

const THEMES = ['dark', 'light', 'system'] as const;
const THEME_ICONS = { dark: Moon, light: Sun, system: SunMoon };

export function DeviceSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const currentTheme = useAppSelector(state => state.preferences.theme);
  const language = useLanguage();
  const [openSheet, setOpenSheet] = useState<'theme' | 'language'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  function selectTheme(theme: ThemePreference): void {
    dispatch(themeSelected(theme));
    closeSheet();
  }

  return (
    <>
      <SettingsSection title={t('sections.device')}>
        <ListRow
          hasChevron
          icon={THEME_ICONS[currentTheme]}
          title={t('theme.title')}
          value={t(`theme.${currentTheme}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <ListRow
          hasChevron
          icon={Languages}
          title={t('common:language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
      </SettingsSection>
      {openSheet === 'theme' && (
        <Sheet title={t('theme.title')} onClose={closeSheet}>
          <RowGroup>
            {THEMES.map(theme => (
              <OptionRow
                key={theme}
                icon={THEME_ICONS[theme]}
                label={t(`theme.${theme}`)}
                isSelected={theme === currentTheme}
                onPress={() => selectTheme(theme)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
      {openSheet === 'language' && (
        <LanguageSheet onSelect={value => dispatch(languageSelected(value))} onClose={closeSheet} />
      )}
    </>
  );
}
