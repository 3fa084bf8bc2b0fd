import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '../../themes/colors';
import { useTheme } from '../../themes/ThemeProvider';
import { RADII, TOUCH_TARGET } from '../../themes/tokens';
import { Icon } from '../display/Icon';
import type { IconSource } from '../display/Icon';
import { useControlFill } from '../layout/controlFill';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  outline: 'text',
  link: 'primaryText',
} satisfies Record<string, ColorName>;

const SIZES = {
  small: { minHeight: TOUCH_TARGET.staff, paddingHorizontal: 16, fontSize: 14 },
  regular: { minHeight: 52, paddingHorizontal: 24, fontSize: 16 },
  kiosk: { minHeight: TOUCH_TARGET.kiosk, paddingHorizontal: 24, fontSize: 18 },
};

type ButtonVariant = keyof typeof LABEL_COLORS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: IconSource;
  isDestructive?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDestructive = false,
  isLoading = false,
  isDisabled = false,
  'aria-label': ariaLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const variantStyles: Record<ButtonVariant, ViewStyle> = {
    primary: { backgroundColor: isDestructive ? colors.danger : colors.primary },
    secondary: { backgroundColor: useControlFill() },
    outline: { borderWidth: 1.5, borderColor: colors.border },
    link: { paddingHorizontal: 12 },
  };
  const destructiveColor = variant === 'primary' ? 'background' : 'danger';
  const labelColor = isDestructive ? destructiveColor : LABEL_COLORS[variant];
  const { fontSize, ...sizeStyle } = SIZES[size];

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, sizeStyle, variantStyles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isLoading && icon && <Icon icon={icon} size={fontSize + 4} color={labelColor} />}
      <Text
        color={labelColor}
        weight={variant === 'primary' ? 'bold' : 'medium'}
        align="center"
        style={[styles.label, { fontSize, lineHeight: fontSize * 1.5 }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingVertical: 4,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1 },
});
