import { useEffect } from 'react';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 240;

interface EntranceProps extends ViewProps {
  initialOffsetY?: number;
  initialScale?: number;
}

/** Moves its content into place on mount. Reanimated skips this under reduced motion. */
export function Entrance({
  initialOffsetY = 0,
  initialScale = 1,
  style,
  ...viewProps
}: EntranceProps): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: interpolate(progress.get(), [0, 1], [initialOffsetY, 0]) },
      { scale: interpolate(progress.get(), [0, 1], [initialScale, 1]) },
    ],
  }));

  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
