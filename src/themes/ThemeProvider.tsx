import { createContext, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';

import type { Language } from '../i18n/languages';
import { useLanguage } from '../i18n/useLanguage';
import { THEMES } from './theme';
import type { Theme, ThemeName } from './theme';
import { BENGALI_FONTS, FONTS } from './tokens';

const ThemeContext = createContext(THEMES.dark);
const FontsContext = createContext(FONTS);

interface FontsProviderProps {
  language: Language;
  children: ReactNode;
}

/** Selects the fonts that cover the script of `language`. */
export function FontsProvider({ language, children }: FontsProviderProps): ReactElement {
  return <FontsContext value={language === 'bn' ? BENGALI_FONTS : FONTS}>{children}</FontsContext>;
}

interface ThemeProviderProps {
  themeName: ThemeName;
  children: ReactNode;
}

/** Requires an `I18nextProvider` ancestor, because the language selects the fonts. */
export function ThemeProvider({ themeName, children }: ThemeProviderProps): ReactElement {
  return (
    <ThemeContext value={THEMES[themeName]}>
      <FontsProvider language={useLanguage()}>{children}</FontsProvider>
    </ThemeContext>
  );
}

export function useFonts(): typeof FONTS {
  return useContext(FontsContext);
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
