import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { ColorName } from '../../themes/colors';
import { createThemedStyles } from '../../themes/createThemedStyles';
import { useTheme } from '../../themes/ThemeProvider';
import { RADII } from '../../themes/tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
  /** The time that the bar takes to reach `progress`. */
  durationMs?: number;
}

export function ProgressBar({
  label,
  progress,
  color = 'primary',
  durationMs = 200,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const fraction = useSharedValue(0);

  useEffect(() => {
    fraction.set(withTiming(progress, { duration: durationMs, easing: Easing.linear }));
  }, [durationMs, fraction, progress]);

  const fillStyle = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: RADII.full,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: 6, borderRadius: RADII.full },
}));
