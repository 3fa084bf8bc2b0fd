import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../themes/createThemedStyles';
import { RADII } from '../../themes/tokens';

interface PinDotsProps {
  filledCount: number;
  /** The number of dots shown before any digit is entered. */
  minLength: number;
}

export function PinDots({ filledCount, minLength }: PinDotsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('keypad.digitCount', { count: filledCount })}
      style={styles.row}
    >
      {Array.from({ length: Math.max(filledCount, minLength) }, (_unused, index) => (
        <View key={index} style={[styles.dot, index < filledCount && styles.filledDot]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 16 },
  dot: {
    width: 20,
    height: 20,
    borderWidth: 2,
    borderRadius: RADII.full,
    borderColor: colors.switchTrack,
  },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
