import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../themes/ThemeProvider';
import { useLayoutSize } from '../themes/useLayoutSize';

const NOTCH_HALF_WIDTH = 60;
/** Relative curves from the notch's left edge to its right edge, around the raised circle. */
const NOTCH_CURVES = 'c 28 0 20 39 60 39 s 32 -39 60 -39';

interface TabBarBackgroundProps {
  height: number;
  hasNotch: boolean;
}

export function TabBarBackground({ height, hasNotch }: TabBarBackgroundProps): ReactElement {
  const { colors } = useTheme();
  const { width } = useLayoutSize();
  const notch = hasNotch ? `H ${width / 2 - NOTCH_HALF_WIDTH} ${NOTCH_CURVES}` : '';
  // The side and bottom edges lie outside the canvas, so only the top edge shows a stroke.
  const outline = `M -1 0.5 ${notch} H ${width + 1} V ${height + 1} H -1 Z`;
  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={colors.background} />
      <Path d={outline} fill={colors.tabBar} stroke={colors.border} />
    </Svg>
  );
}
