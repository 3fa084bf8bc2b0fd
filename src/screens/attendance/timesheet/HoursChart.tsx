import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/layout/Card';
import { Text } from '../../../components/text/Text';
import { useAttendanceText } from '../../../hooks/attendance/useAttendanceText';
import { useNumberFormat } from '../../../hooks/useNumberFormat';
import type { DayTotal } from '../../../redux/api/generatedApi';
import { getHourTicks } from '../../../services/attendance/chartScale';
import { joinDetails } from '../../../services/text/joinDetails';
import { TOUCH_TARGET, TYPOGRAPHY } from '../../../themes/tokens';
import { useFontScale } from '../../../themes/useFontScale';
import { ChartBars, ChartDateLabels, FlagLegend, PLOT_HEIGHT } from './ChartParts';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface HoursChartProps {
  days: DayTotal[];
  onOpenDay: (date: string) => void;
}

export function HoursChart({ days, onOpenDay }: HoursChartProps): ReactElement {
  const { t } = useTranslation('attendance');
  const formatNumber = useNumberFormat();
  const { formatDate, formatDuration } = useAttendanceText();
  const [plotWidth, setPlotWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedIndex = days.findIndex(day => day.date === selectedDate);
  const selectedDay = selectedIndex === -1 ? null : days[selectedIndex];
  const hourTicks = getHourTicks(Math.max(...days.map(day => day.workedMinutes)));
  const tickHeight = TYPOGRAPHY.caption.lineHeight * useFontScale();
  // Each label is centred on its grid line.
  const tickBounds = { height: PLOT_HEIGHT + tickHeight, marginTop: -tickHeight / 2 };
  const caption = selectedDay
    ? joinDetails(
        formatDate(selectedDay.date),
        formatDuration(selectedDay.workedMinutes),
        selectedDay.flaggedPunchCount > 0 ? t('timesheet.review') : null,
      )
    : t('timesheet.chartHint');

  function selectDay(index: number): void {
    setSelectedDate(days.at(Math.max(0, Math.min(index, days.length - 1)))?.date);
  }

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.flexible}>
          <Text variant="bodyStrong">{t('timesheet.chartTitle')}</Text>
          <Text variant="caption" color={selectedDay ? 'text' : 'textMuted'}>
            {caption}
          </Text>
        </View>
        {!selectedDay && days.some(day => day.flaggedPunchCount > 0) && <FlagLegend />}
        {selectedDay && (
          <Button
            variant="secondary"
            size="small"
            label={t('timesheet.openDay')}
            onPress={() => onOpenDay(selectedDay.date)}
          />
        )}
      </View>
      <View style={styles.chart}>
        <View aria-hidden style={[styles.ticks, tickBounds]}>
          {hourTicks.map(hours => (
            <Text key={hours} variant="caption" color="textMuted" align="right">
              {t('hours', { hours: formatNumber(hours) })}
            </Text>
          ))}
        </View>
        <View style={styles.flexible}>
          {/* A month's bars are narrower than a finger, so the whole plot is one control. */}
          <View
            accessible
            role="slider"
            aria-label={t('timesheet.chartTitle')}
            aria-valuetext={caption}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              selectDay(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
            }
            onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderRelease={({ nativeEvent }) =>
              selectDay(Math.floor((nativeEvent.locationX / plotWidth) * days.length))
            }
          >
            <ChartBars days={days} maxHours={hourTicks[0]} selectedDate={selectedDate} />
          </View>
          <ChartDateLabels days={days} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TOUCH_TARGET.staff },
  flexible: { flex: 1 },
  chart: { flexDirection: 'row', gap: 8, paddingTop: 8 },
  ticks: { justifyContent: 'space-between' },
});
