import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../../components/inputs/ChipGroup';
import { DateTimeField } from '../../../components/inputs/DateTimeField';
import { useDevice } from '../../../hooks/useServices';
import { useSiteToday } from '../../../hooks/useSiteToday';
import { getLogRange, LOG_PERIODS, type LogPeriod } from '../../../services/desk/logPeriods';
import type { DateRange } from '../../../services/time/dateRanges';

export interface PeriodSelection {
  period: LogPeriod;
  range: DateRange | null;
}

interface LogPeriodFilterProps {
  value: PeriodSelection;
  onChange: (selection: PeriodSelection) => void;
}

export function LogPeriodFilter({
  value: { period, range },
  onChange,
}: LogPeriodFilterProps): ReactElement {
  const { t } = useTranslation('desk');
  const today = useSiteToday();
  const fieldProps = {
    Dialog: useDevice().DateTimeDialog,
    mode: 'date',
    maximumDate: today,
  } as const;

  function selectDates(startDate: string, endDate: string): void {
    onChange({ period, range: { startDate, endDate } });
  }

  return (
    <>
      <ChipGroup
        label={t('log.period')}
        options={LOG_PERIODS.map(option => ({ value: option, label: t(`log.periods.${option}`) }))}
        value={period}
        onChange={option => onChange({ period: option, range: getLogRange(option, today) })}
      />
      {period === 'custom' && range && (
        <View style={styles.row}>
          <View style={styles.field}>
            <DateTimeField
              {...fieldProps}
              label={t('log.from')}
              value={range.startDate}
              onChange={date => selectDates(date, date > range.endDate ? date : range.endDate)}
            />
          </View>
          <View style={styles.field}>
            <DateTimeField
              {...fieldProps}
              label={t('log.to')}
              value={range.endDate}
              onChange={date => selectDates(date < range.startDate ? date : range.startDate, date)}
            />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  field: { flex: 1 },
});
