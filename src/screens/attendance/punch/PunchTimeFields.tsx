import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/feedback/Banner';
import { ChipGroup } from '../../../components/inputs/ChipGroup';
import { DateTimeField } from '../../../components/inputs/DateTimeField';
import { Field } from '../../../components/inputs/Field';
import { FieldRow } from '../../../components/inputs/FieldRow';
import { useDevice } from '../../../hooks/useServices';
import { useCurrentSite } from '../../../hooks/useSession';
import { useSiteToday } from '../../../hooks/useSiteToday';
import type { PunchFormOutput, PunchFormValues } from '../../../services/attendance/punchSchemas';
import { resolveLocalTime } from '../../../services/time/localTime';

const PICKER_START_TIMES = { in: '09:00', out: '17:00' };

interface PunchTimeFieldsProps {
  control: Control<PunchFormValues, unknown, PunchFormOutput>;
  counterpartDate?: string;
}

export function PunchTimeFields({ control, counterpartDate }: PunchTimeFieldsProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { DateTimeDialog } = useDevice();
  const { timeZone } = useCurrentSite();
  const today = useSiteToday();
  const kind = useWatch({ control, name: 'kind' });
  const { field: date } = useController({ control, name: 'date', rules: { deps: ['at'] } });
  const { field: time, fieldState: timeState } = useController({ control, name: 'at' });
  const occurrence = useController({ control, name: 'occurrence' });
  const instants = time.value === '' ? [] : resolveLocalTime(date.value, time.value, timeZone);

  return (
    <>
      <FieldRow error={timeState.error?.message}>
        <DateTimeField
          Dialog={DateTimeDialog}
          mode="date"
          label={t('form.date')}
          value={date.value}
          maximumDate={today}
          onChange={date.onChange}
        />
        <DateTimeField
          Dialog={DateTimeDialog}
          mode="time"
          label={t('form.time')}
          value={time.value}
          initialValue={PICKER_START_TIMES[kind]}
          onChange={time.onChange}
        />
      </FieldRow>
      {counterpartDate !== undefined && counterpartDate !== date.value && (
        <Banner tone="neutral" message={t('form.acrossMidnight')} />
      )}
      {instants.length === 2 && (
        <Field
          label={t('form.occurrence.label', { time: time.value })}
          error={occurrence.fieldState.error?.message}
        >
          <ChipGroup
            isWrapping
            label={t('form.occurrence.label', { time: time.value })}
            options={[
              { value: instants[0], label: t('form.occurrence.first') },
              { value: instants[1], label: t('form.occurrence.second') },
            ]}
            value={occurrence.field.value}
            onChange={occurrence.field.onChange}
          />
        </Field>
      )}
    </>
  );
}
