import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../../themes/createThemedStyles';
import { RADII } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../display/Icon';
import type { IconSource } from '../display/Icon';
import { ControlLabel } from './ControlLabel';
import type { ControlLabelProps } from './ControlLabel';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends ControlLabelProps {
  icon?: IconSource;
  value: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** A row for a `RowGroup`. The whole row is the touch target. */
export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {icon && <Icon icon={icon} color="textMuted" />}
      <ControlLabel label={label} description={description} />
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  track: { width: 52, padding: 4, borderRadius: RADII.full, backgroundColor: colors.switchTrack },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: RADII.full, backgroundColor: colors.switchThumb },
}));
