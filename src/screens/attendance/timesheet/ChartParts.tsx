import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '../../../components/layout/Divider';
import { Text } from '../../../components/text/Text';
import { useDateFormat } from '../../../i18n/useDateFormat';
import type { DayTotal } from '../../../redux/api/generatedApi';
import { createThemedStyles } from '../../../themes/createThemedStyles';
import { RADII } from '../../../themes/tokens';

export const PLOT_HEIGHT = 104;
const WEEK_DAY_COUNT = 7;

interface ChartBarsProps {
  days: DayTotal[];
  maxHours: number;
  selectedDate: string | undefined;
}

export function ChartBars({ days, maxHours, selectedDate }: ChartBarsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.plot}>
      <View style={styles.grid}>
        <Divider />
        <Divider />
        <Divider />
      </View>
      {days.map(({ date, workedMinutes, flaggedPunchCount }) => (
        <View key={date} style={styles.column}>
          {flaggedPunchCount > 0 && <View style={styles.flag} />}
          <View
            style={[
              styles.bar,
              date === selectedDate && styles.selectedBar,
              { height: (workedMinutes / 60 / maxHours) * PLOT_HEIGHT },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

export function FlagLegend(): ReactElement {
  const { t } = useTranslation('attendance');
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.flag} />
      <Text variant="caption" color="textMuted">
        {t('figures.needsReview')}
      </Text>
    </View>
  );
}

/** Labels each day of a week, and the ends and the middle of a longer range. */
export function ChartDateLabels({ days }: { days: DayTotal[] }): ReactElement {
  const styles = useStyles();
  const formatDate = useDateFormat();
  const isWeek = days.length <= WEEK_DAY_COUNT;
  const labeledDays = isWeek
    ? days
    : [0, Math.floor(days.length / 2), days.length - 1].map(index => days[index]);
  return (
    <View aria-hidden style={styles.labels}>
      {labeledDays.map(({ date }) => (
        <Text
          key={date}
          variant="caption"
          color="textMuted"
          align="center"
          style={isWeek && styles.weekday}
        >
          {formatDate(date, isWeek ? 'weekday' : 'dayMonth')}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Without pointer events, a touch is located relative to the plot instead of a bar.
  plot: { flexDirection: 'row', height: PLOT_HEIGHT, pointerEvents: 'none' },
  grid: { position: 'absolute', inset: 0, justifyContent: 'space-between' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
  bar: {
    width: '68%',
    maxWidth: 48,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: colors.primary,
  },
  selectedBar: { minHeight: 2, backgroundColor: colors.text },
  flag: { width: 6, height: 6, borderRadius: RADII.full, backgroundColor: colors.warningFill },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  labels: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: 4 },
  weekday: { flex: 1 },
}));
