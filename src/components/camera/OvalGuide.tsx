import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '../../themes/colors';
import { useTheme } from '../../themes/ThemeProvider';
import { useLayoutSize } from '../../themes/useLayoutSize';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const VIEW_WIDTH = 400;
const VIEW_HEIGHT = 500;
const ASPECT_RATIO = VIEW_WIDTH / VIEW_HEIGHT;
const MIN_HEIGHT = 220;
const MAX_HEIGHTS = { phone: 440, tablet: 700 };
const RING_WIDTH = 8;
/** The perimeter of `RING_PATH`, an ellipse with the semi-axes 195 and 245. */
const RING_LENGTH = 1387;

/** Starts at the top and runs clockwise, which is how the progress ring fills. */
function createOvalPath(inset: number): string {
  const arc = `A ${VIEW_WIDTH / 2 - inset} ${VIEW_HEIGHT / 2 - inset} 0 0 1 ${VIEW_WIDTH / 2}`;
  return `M ${VIEW_WIDTH / 2} ${inset} ${arc} ${VIEW_HEIGHT - inset} ${arc} ${inset}`;
}

const RING_PATH = createOvalPath(5);
// A native camera surface cannot be clipped to a path, so its corners are painted over.
const MASK_PATH = `M 0 0 H ${VIEW_WIDTH} V ${VIEW_HEIGHT} H 0 Z ${createOvalPath(20)}`;

export interface OvalGuideProps {
  /** From 0 to 1. */
  progress: number;
  ringColor?: ColorName;
  overlay?: ReactNode;
  /** The camera preview or a photo, filling its parent. */
  children: ReactNode;
}

/** The largest oval that fits the free space of its parent. */
export function OvalGuide({
  progress,
  ringColor = 'primary',
  overlay,
  children,
}: OvalGuideProps): ReactElement {
  const { colors } = useTheme();
  const maxHeight = useLayoutSize().isTablet ? MAX_HEIGHTS.tablet : MAX_HEIGHTS.phone;
  const [height, setHeight] = useState(MIN_HEIGHT);
  const fraction = useSharedValue(0);

  useEffect(() => {
    fraction.set(withTiming(progress, { duration: 160, easing: Easing.linear }));
  }, [fraction, progress]);

  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - fraction.get()),
    // A round cap would leave a dot at zero progress.
    strokeOpacity: fraction.get() > 0 ? 1 : 0,
  }));

  function fitOval({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setHeight(Math.min(layout.height, layout.width / ASPECT_RATIO));
  }

  return (
    <View style={[styles.bounds, { maxHeight }]} onLayout={fitOval}>
      <View style={[styles.oval, { height, width: height * ASPECT_RATIO }]}>
        <View style={styles.preview}>{children}</View>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
            <Path d={MASK_PATH} fillRule="evenodd" fill={colors.background} />
            <Path d={RING_PATH} fill="none" stroke={colors.border} strokeWidth={RING_WIDTH} />
            <AnimatedPath
              d={RING_PATH}
              fill="none"
              stroke={colors[ringColor]}
              strokeWidth={RING_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[RING_LENGTH, RING_LENGTH]}
              animatedProps={ringProps}
            />
          </Svg>
        </View>
        {overlay}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_HEIGHT,
  },
  oval: { position: 'absolute' },
  preview: { position: 'absolute', inset: 6, overflow: 'hidden' },
});
