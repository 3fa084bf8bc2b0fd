export const SCREEN_SIZES = {
  phone: { width: 390, height: 844 },
  tabletPortrait: { width: 820, height: 1180 },
  tablet: { width: 1180, height: 820 },
};

export type ScreenSize = keyof typeof SCREEN_SIZES;
