import { DARK_AVATAR_COLORS, DARK_COLORS, LIGHT_AVATAR_COLORS, LIGHT_COLORS } from './colors';
import type { AvatarColors, ColorName, Colors } from './colors';

export type ThemeName = 'dark' | 'light';

export interface Theme {
  name: ThemeName;
  colors: Colors;
  avatarColors: AvatarColors[];
}

export const THEMES: Record<ThemeName, Theme> = {
  dark: { name: 'dark', colors: DARK_COLORS, avatarColors: DARK_AVATAR_COLORS },
  light: { name: 'light', colors: LIGHT_COLORS, avatarColors: LIGHT_AVATAR_COLORS },
};

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const TONES: Record<Tone, { text: ColorName; tint: ColorName }> = {
  neutral: { text: 'textMuted', tint: 'neutralTint' },
  success: { text: 'primaryText', tint: 'primaryTint' },
  warning: { text: 'warning', tint: 'warningTint' },
  danger: { text: 'danger', tint: 'dangerTint' },
};
