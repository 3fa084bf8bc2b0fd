import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../themes/createThemedStyles';
import { useTheme } from '../../themes/ThemeProvider';
import { RADII } from '../../themes/tokens';
import { Icon } from './Icon';
import type { IconSource } from './Icon';

const CIRCLE_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  text: { fill: 'text', content: 'background' },
  warning: { fill: 'warningFill', content: 'onPrimary' },
  danger: { fill: 'danger', content: 'background' },
} as const;

interface RingedCircleProps {
  icon: IconSource;
  size: number;
  /** `primary` means in or done; `text` means out. */
  color?: keyof typeof CIRCLE_COLORS;
}

export function RingedCircle({ icon, size, color = 'primary' }: RingedCircleProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, content } = CIRCLE_COLORS[color];
  return (
    <View style={[styles.ring, { width: size, height: size, padding: Math.round(size * 0.045) }]}>
      <View style={[styles.circle, { backgroundColor: colors[fill] }]}>
        <Icon icon={icon} size={Math.round(size * 0.44)} color={content} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    borderWidth: 2,
    borderRadius: RADII.full,
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
}));
