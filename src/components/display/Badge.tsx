import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES } from '../../themes/theme';
import type { Tone } from '../../themes/theme';
import { useTheme } from '../../themes/ThemeProvider';
import { RADII } from '../../themes/tokens';
import { Text } from '../text/Text';
import { Icon } from './Icon';
import type { IconSource } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { text, tint } = TONES[tone];
  return (
    // The outer row keeps the badge at its own width inside a column.
    <View style={styles.row}>
      <View style={[styles.row, styles.badge, { backgroundColor: colors[tint] }]}>
        {icon && <Icon icon={icon} size={14} color={text} />}
        <Text variant="badge" color={text} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  badge: { gap: 4, paddingHorizontal: 8, paddingVertical: 4, borderRadius: RADII.badge },
});
