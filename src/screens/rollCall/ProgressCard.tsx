import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Card } from '../../components/layout/Card';
import { Text } from '../../components/text/Text';
import { type RollCallCounts, useOutcome } from '../../hooks/rollCall/useOutcome';
import { TONES } from '../../themes/theme';

interface ProgressCardProps extends RollCallCounts {
  children: ReactNode;
}

export function ProgressCard({ children, ...counts }: ProgressCardProps): ReactElement {
  const { t } = useTranslation('rollCall');
  const { label, tone } = useOutcome(counts);
  return (
    <Card style={styles.card}>
      <View accessible style={styles.figures}>
        <Text variant="title" color={TONES[tone].text}>
          {label}
        </Text>
        <Text variant="label">{t('progress.safeOfTotal', counts)}</Text>
      </View>
      <ProgressBar
        label={t('progress.label')}
        progress={counts.safeCount / Math.max(1, counts.personCount)}
      />
      <View style={styles.facts}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 12 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  facts: { gap: 4, paddingTop: 4 },
});
