import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../themes/colors';
import { createThemedStyles } from '../../themes/createThemedStyles';
import { Text } from '../text/Text';

export interface SummaryItem {
  label: string;
  value: string;
  color?: ColorName;
}

interface SplitSummaryProps {
  items: SummaryItem[];
  isLarge?: boolean;
}

export function SplitSummary({ items, isLarge = false }: SplitSummaryProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {items.map(({ label, value, color }, index) => (
        <View key={label} accessible style={[styles.cell, index > 0 && styles.dividedCell]}>
          <Text variant={isLarge ? 'body' : 'caption'} color="textMuted" align="center">
            {label}
          </Text>
          <Text variant={isLarge ? 'display' : 'heading'} color={color} align="center">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  cell: { flex: 1, justifyContent: 'space-between', paddingHorizontal: 8 },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
