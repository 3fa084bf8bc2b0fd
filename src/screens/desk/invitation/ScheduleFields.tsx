import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '../../../components/inputs/DateTimeField';
import { FieldRow } from '../../../components/inputs/FieldRow';
import { useDevice } from '../../../hooks/useServices';
import { useSiteToday } from '../../../hooks/useSiteToday';
import type { InvitationInput } from '../../../services/desk/deskForms';
import { addDays } from '../../../services/time/dateRanges';

const MAX_LEAD_DAYS = 365;

type Schedule = InvitationInput['scheduledAt'];

interface ScheduleFieldsProps {
  value: Schedule;
  error: string | undefined;
  onChange: (schedule: Schedule) => void;
}

export function ScheduleFields({ value, error, onChange }: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation('desk');
  const { DateTimeDialog } = useDevice();
  const today = useSiteToday();
  return (
    <FieldRow error={error}>
      <DateTimeField
        Dialog={DateTimeDialog}
        mode="date"
        label={t('invite.date')}
        value={value.date}
        minimumDate={today}
        maximumDate={addDays(today, MAX_LEAD_DAYS)}
        onChange={date => onChange({ ...value, date })}
      />
      <DateTimeField
        Dialog={DateTimeDialog}
        mode="time"
        label={t('invite.time')}
        value={value.time}
        onChange={time => onChange({ ...value, time })}
      />
    </FieldRow>
  );
}
