import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/inputs/ChipGroup';
import { DateTimeField } from '../../../components/inputs/DateTimeField';
import { FieldRow } from '../../../components/inputs/FieldRow';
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
        <FieldRow>
          <DateTimeField
            {...fieldProps}
            label={t('log.from')}
            value={range.startDate}
            onChange={date => selectDates(date, date > range.endDate ? date : range.endDate)}
          />
          <DateTimeField
            {...fieldProps}
            label={t('log.to')}
            value={range.endDate}
            onChange={date => selectDates(date < range.startDate ? date : range.startDate, date)}
          />
        </FieldRow>
      )}
    </>
  );
}
