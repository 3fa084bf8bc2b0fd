import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../themes/colors';
import { TYPOGRAPHY } from '../../themes/tokens';
import type { TextVariant } from '../../themes/tokens';
import { Text } from '../text/Text';
import { Icon } from './Icon';
import type { IconSource } from './Icon';

interface IconTextProps {
  icon: IconSource;
  text: string;
  variant?: TextVariant;
  color?: ColorName;
}

export function IconText({
  icon,
  text,
  variant = 'body',
  color = 'textMuted',
}: IconTextProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon icon={icon} size={TYPOGRAPHY[variant].fontSize + 3} color={color} />
      <Text variant={variant} color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
