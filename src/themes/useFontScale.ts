import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './tokens';

/** The factor by which text is enlarged. Multiply a fixed width that holds text by it. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}
