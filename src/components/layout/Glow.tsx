import { useId } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { ColorName } from '../../themes/colors';
import { useTheme } from '../../themes/ThemeProvider';
import { useLayoutSize } from '../../themes/useLayoutSize';

export interface GlowProps {
  /** The centre, as fractions of the screen's width and height. */
  x: number;
  y: number;
  color?: ColorName;
}

export function Glow({ x, y, color = 'glow' }: GlowProps): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useLayoutSize();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={x * width}
            cy={y * height}
            r={Math.max(width, height) * 0.55}
          >
            <Stop offset={0} stopColor={colors[color]} />
            <Stop offset={1} stopColor={colors.background} />
          </RadialGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
