import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../../i18n/languages';
import type { ThemeName } from '../../themes/theme';

export type ThemePreference = ThemeName | 'system';

export interface PreferencesState {
  theme: ThemePreference;
  /** Null follows the device's language. */
  language: Language | null;
}

const initialState: PreferencesState = { theme: 'dark', language: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeSelected(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
    languageSelected(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
  },
});

export const { themeSelected, languageSelected } = preferencesSlice.actions;
