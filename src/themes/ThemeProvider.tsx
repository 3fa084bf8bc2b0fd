import { createContext, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';

import { useLanguage } from '../i18n/useLanguage';
import { THEMES } from './theme';
import type { Theme, ThemeName } from './theme';
import { BENGALI_FONTS, FONTS } from './tokens';

const ThemeContext = createContext(THEMES.dark);
const FontsContext = createContext(FONTS);

interface ThemeProviderProps {
  themeName: ThemeName;
  children: ReactNode;
}

/** Requires an `I18nextProvider` ancestor, because the language selects the fonts. */
export function ThemeProvider({ themeName, children }: ThemeProviderProps): ReactElement {
  const fonts = useLanguage() === 'bn' ? BENGALI_FONTS : FONTS;
  return (
    <ThemeContext value={THEMES[themeName]}>
      <FontsContext value={fonts}>{children}</FontsContext>
    </ThemeContext>
  );
}

export function useFonts(): typeof FONTS {
  return useContext(FontsContext);
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
