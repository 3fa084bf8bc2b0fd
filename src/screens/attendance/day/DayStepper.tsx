import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../../hooks/useServices';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { addDays } from '../../../services/time/dateRanges';
import { Stepper } from '../Stepper';

/** Beyond this, a weekday and month no longer make the year obvious. */
const MAX_SHORT_DATE_AGE_DAYS = 180;

interface DayStepperProps {
  date: string;
  today: string;
  onChange: (date: string) => void;
}

export function DayStepper({ date, today, onChange }: DayStepperProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { DateTimeDialog } = useDevice();
  const formatDate = useDateFormat();
  const [isChoosing, setIsChoosing] = useState(false);
  const dateStyle = date < addDays(today, -MAX_SHORT_DATE_AGE_DAYS) ? 'dayMonthYear' : 'short';

  function confirmDate(chosenDate: string): void {
    setIsChoosing(false);
    onChange(chosenDate);
  }

  return (
    <Stepper
      text={date === today ? t('day.today') : formatDate(date, dateStyle)}
      labels={{ previous: t('day.previous'), choose: t('day.choose'), next: t('day.next') }}
      hasNext={date < today}
      onStep={direction => onChange(addDays(date, direction))}
      onChoose={() => setIsChoosing(true)}
    >
      {isChoosing && (
        <DateTimeDialog
          mode="date"
          value={date}
          maximumDate={today}
          onConfirm={confirmDate}
          onCancel={() => setIsChoosing(false)}
        />
      )}
    </Stepper>
  );
}
