import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../themes/createThemedStyles';
import { RADII } from '../../themes/tokens';
import { useLayoutSize } from '../../themes/useLayoutSize';
import { Text } from '../text/Text';

interface StepProgressProps {
  stepNames: string[];
  currentIndex: number;
}

/** A tablet names every step; a phone has room for the current one only. */
export function StepProgress({ stepNames, currentIndex }: StepProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTablet } = useLayoutSize();
  const summary = t('stepProgress', {
    stepNumber: currentIndex + 1,
    stepCount: stepNames.length,
    stepName: stepNames[currentIndex],
  });
  return (
    <View accessible role="progressbar" aria-label={summary} style={styles.progress}>
      <View style={styles.steps}>
        {stepNames.map((stepName, index) => (
          <View key={stepName} style={styles.step}>
            <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
            {isTablet && (
              <Text
                variant="label"
                color={index === currentIndex ? 'text' : 'textMuted'}
                numberOfLines={1}
              >
                {stepName}
              </Text>
            )}
          </View>
        ))}
      </View>
      {!isTablet && (
        <Text variant="label" color="textMuted">
          {summary}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  progress: { gap: 8 },
  steps: { flexDirection: 'row', gap: 8 },
  step: { flex: 1, gap: 8 },
  bar: { height: 6, borderRadius: RADII.full, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.primary },
}));
