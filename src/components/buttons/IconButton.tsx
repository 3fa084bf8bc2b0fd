import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../themes/colors';
import { RADII, TOUCH_TARGET } from '../../themes/tokens';
import { Icon } from '../display/Icon';
import type { IconSource } from '../display/Icon';
import { useControlFill } from '../layout/controlFill';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconSource;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  size?: keyof typeof TOUCH_TARGET;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  size = 'staff',
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  const backgroundColor = useControlFill();
  const diameter = TOUCH_TARGET[size];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: diameter, height: diameter },
        variant === 'filled' && { backgroundColor },
      ]}
    >
      <Icon icon={icon} color={color} size={size === 'kiosk' ? 24 : 20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
