import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/inputs/ChipGroup';
import { DateTimeField } from '../../../components/inputs/DateTimeField';
import { FieldRow } from '../../../components/inputs/FieldRow';
import { useDevice } from '../../../hooks/useServices';
import { useSiteToday } from '../../../hooks/useSiteToday';
import {
  findRangeError,
  getPresetRanges,
  isSameRange,
  PERIOD_PRESETS,
} from '../../../services/attendance/periods';
import type { DateRange } from '../../../services/time/dateRanges';

interface PeriodFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function PeriodFields({ range, onChange }: PeriodFieldsProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { DateTimeDialog } = useDevice();
  const presetRanges = getPresetRanges(useSiteToday());
  return (
    <>
      <ChipGroup
        isWrapping
        label={t('period.presetsLabel')}
        options={PERIOD_PRESETS.map(value => ({ value, label: t(`period.presets.${value}`) }))}
        value={PERIOD_PRESETS.find(preset => isSameRange(presetRanges[preset], range)) ?? null}
        onChange={preset => onChange(presetRanges[preset])}
      />
      <FieldRow error={findRangeError(range)}>
        <DateTimeField
          Dialog={DateTimeDialog}
          mode="date"
          label={t('period.from')}
          value={range.startDate}
          onChange={startDate => onChange({ ...range, startDate })}
        />
        <DateTimeField
          Dialog={DateTimeDialog}
          mode="date"
          label={t('period.to')}
          value={range.endDate}
          onChange={endDate => onChange({ ...range, endDate })}
        />
      </FieldRow>
    </>
  );
}
