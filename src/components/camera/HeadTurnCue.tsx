import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '../../themes/createThemedStyles';
import { RADII } from '../../themes/tokens';
import { Icon } from '../display/Icon';

const ARROW_TRAVEL = 12;

function MovingArrow({ direction }: { direction: 'left' | 'right' }): ReactElement {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const isLeft = direction === 'left';

  useEffect(() => {
    offset.set(withRepeat(withTiming(ARROW_TRAVEL, { duration: 600 }), -1, true));
  }, [offset]);

  const movingStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: isLeft ? -offset.get() : offset.get() }],
  }));

  return (
    <Animated.View style={[styles.arrow, movingStyle]}>
      <Icon icon={isLeft ? ChevronsLeft : ChevronsRight} size={32} color="onPrimary" />
    </Animated.View>
  );
}

/** Arrows on both sides of the oval: outwards to turn the head, inwards to turn back. */
export function HeadTurnCue({ isInward }: { isInward: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.cue}>
      <MovingArrow direction={isInward ? 'right' : 'left'} />
      <MovingArrow direction={isInward ? 'left' : 'right'} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cue: {
    position: 'absolute',
    inset: ARROW_TRAVEL,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  arrow: { padding: 8, borderRadius: RADII.full, backgroundColor: colors.primary },
}));
