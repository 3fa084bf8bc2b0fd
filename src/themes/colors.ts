export const DARK_COLORS = {
  background: '#000000',
  surface: '#1C1C1C',
  input: '#222222',
  inputOnSurface: '#2E2E2E',
  sheet: '#111111',
  tabBar: '#111111',
  border: '#363636',
  backdrop: '#000000B3',
  text: '#FFFFFF',
  textMuted: '#A6A6A6',
  primary: '#62C268',
  onPrimary: '#04210A',
  primaryText: '#62C268',
  warning: '#FFB547',
  warningFill: '#FFB547',
  danger: '#FF6B6B',
  neutralTint: '#303030',
  primaryTint: '#1F3321',
  warningTint: '#382C17',
  dangerTint: '#381C1C',
  glow: '#14381A',
  switchTrack: '#767676',
  switchThumb: '#FFFFFF',
  // Scanners need dark modules on a light ground in both themes.
  qrForeground: '#000000',
  qrBackground: '#FFFFFF',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

export const LIGHT_COLORS: Colors = {
  ...DARK_COLORS,
  background: '#FFFFFF',
  surface: '#F6F6F6',
  input: '#F1F1F1',
  inputOnSurface: '#FFFFFF',
  sheet: '#FFFFFF',
  tabBar: '#F5F5F5',
  border: '#E0E0E0',
  backdrop: '#00000066',
  text: '#000000',
  textMuted: '#626262',
  primaryText: '#23742B',
  warning: '#8F5400',
  warningFill: '#E08A00',
  danger: '#C62828',
  neutralTint: '#E6E6E6',
  primaryTint: '#DDF1DF',
  warningTint: '#F8E8CF',
  dangerTint: '#FBE4E4',
  glow: '#D5F0D7',
};

export interface AvatarColors {
  background: string;
  text: string;
}

export const DARK_AVATAR_COLORS: AvatarColors[] = [
  { background: '#4A2545', text: '#F2B3E8' },
  { background: '#4D2535', text: '#F5B3CA' },
  { background: '#38264F', text: '#D3B5F7' },
  { background: '#484722', text: '#EEEBA6' },
  { background: '#4D3126', text: '#F5C3AD' },
  { background: '#252C4F', text: '#B1BDF7' },
  { background: '#1E4340', text: '#A3E8E0' },
];

export const LIGHT_AVATAR_COLORS: AvatarColors[] = [
  { background: '#EAD7E8', text: '#6A1B60' },
  { background: '#F1D9E1', text: '#7A1C3D' },
  { background: '#E1D8EF', text: '#46207A' },
  { background: '#EBE5D3', text: '#654D10' },
  { background: '#F1DED4', text: '#77341A' },
  { background: '#D7DAEC', text: '#1B2670' },
  { background: '#D3E9E4', text: '#125A50' },
];
