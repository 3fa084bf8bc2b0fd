/** One family per weight: the names equal both the file names and the PostScript names. */
export const FONTS = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
};

export const BENGALI_FONTS: typeof FONTS = {
  regular: 'NotoSansBengali-Regular',
  medium: 'NotoSansBengali-Medium',
  bold: 'NotoSansBengali-Bold',
};

/** Line heights leave room for Devanagari and Bengali vowel signs. */
export const TYPOGRAPHY = {
  badge: { weight: 'bold', fontSize: 12, lineHeight: 18 },
  caption: { weight: 'regular', fontSize: 13, lineHeight: 19 },
  label: { weight: 'medium', fontSize: 14, lineHeight: 20 },
  body: { weight: 'regular', fontSize: 16, lineHeight: 23 },
  bodyStrong: { weight: 'medium', fontSize: 16, lineHeight: 23 },
  lead: { weight: 'regular', fontSize: 20, lineHeight: 28 },
  heading: { weight: 'bold', fontSize: 20, lineHeight: 28 },
  title: { weight: 'bold', fontSize: 28, lineHeight: 38 },
  display: { weight: 'bold', fontSize: 40, lineHeight: 54 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 1.3;

export const RADII = { badge: 8, input: 10, card: 14, sheet: 24, kioskAction: 28, full: 999 };

export const TOUCH_TARGET = { staff: 44, kiosk: 60 };

export const MAX_WIDTHS = { form: 560, column: 820, wide: 1280 };

/** Bottom padding of scrolling content. It clears the raised circle of the tab bar. */
export const CONTENT_BOTTOM_PADDING = 40;
