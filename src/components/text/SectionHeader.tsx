import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../themes/colors';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  count?: number;
  countColor?: ColorName;
  action?: ReactNode;
}

export function SectionHeader({
  title,
  count,
  countColor = 'textMuted',
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="bodyStrong" style={styles.title}>
        {title}
        {count !== undefined && <Text variant="bodyStrong" color={countColor}>{` ${count}`}</Text>}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
