import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../../themes/colors';
import { useFontScale } from '../../themes/useFontScale';
import { useLayoutSize } from '../../themes/useLayoutSize';
import { Card } from '../layout/Card';
import { Text } from '../text/Text';

/** A longer value would wrap at the title size. */
const MAX_PORTRAIT_VALUE_LENGTH = 8;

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
  const { isLandscape } = useLayoutSize();
  // The suffix has about half the font size of the value.
  const valueLength = value.length + (suffix?.length ?? 0) / 2;
  const isLong = valueLength * useFontScale() > MAX_PORTRAIT_VALUE_LENGTH && !isLandscape;
  return (
    <Card style={styles.card} onPress={onPress}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant={isLong ? 'heading' : 'title'} color={color}>
        {value}
        {suffix !== undefined && <Text color="textMuted">{` ${suffix}`}</Text>}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 140, gap: 0, justifyContent: 'space-between' },
});
