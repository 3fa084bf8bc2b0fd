import type { ColorName } from './colors';
import { THEMES, TONES } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_COLORS: ColorName[] = ['text', 'textMuted', 'primaryText', 'warning', 'danger'];
const BACKGROUND_COLORS: ColorName[] = [
  'background',
  'surface',
  'input',
  'inputOnSurface',
  'sheet',
  'tabBar',
  'primaryTint',
  'glow',
];
const COLOR_PAIRS: ColorName[][] = [
  ...TEXT_COLORS.flatMap(text => BACKGROUND_COLORS.map(background => [text, background])),
  ...Object.values(TONES).map(({ text, tint }) => [text, tint]),
  ['onPrimary', 'primary'],
];

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(level => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(firstColor: string, secondColor: string) {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio) < MIN_TEXT_CONTRAST;
}

describe.each(Object.values(THEMES))('the $name theme', ({ colors, avatarColors }) => {
  test('no text has low contrast with its background', () => {
    const failingPairs = COLOR_PAIRS.filter(([text, background]) =>
      hasLowContrast(colors[text], colors[background]),
    );

    expect(failingPairs).toEqual([]);
  });

  test('no avatar has initials of low contrast', () => {
    expect(avatarColors.filter(({ text, background }) => hasLowContrast(text, background))).toEqual(
      [],
    );
  });
});
