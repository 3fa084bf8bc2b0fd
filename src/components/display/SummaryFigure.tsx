import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../themes/colors';
import { Card } from '../layout/Card';
import { Text } from '../text/Text';

interface SummaryFigureProps {
  label: string;
  value: string;
  suffix?: string;
  color?: ColorName;
  onPress?: () => void;
}

/** In a wrapping row, a phone fits two figures and a tablet four. */
export function SummaryFigure({
  label,
  value,
  suffix,
  color,
  onPress,
}: SummaryFigureProps): ReactElement {
  return (
    <Card style={styles.card} onPress={onPress}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="title" color={color}>
        {value}
        {suffix !== undefined && <Text color="textMuted">{` ${suffix}`}</Text>}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 140, gap: 0, justifyContent: 'space-between' },
});
