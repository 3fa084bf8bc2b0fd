import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttendanceText } from '../../../hooks/attendance/useAttendanceText';
import { useSiteToday } from '../../../hooks/useSiteToday';
import { stepRange } from '../../../services/attendance/periods';
import type { DateRange } from '../../../services/time/dateRanges';
import { Stepper } from '../Stepper';

interface PeriodStepperProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
  onChoose: () => void;
}

export function PeriodStepper({ range, onChange, onChoose }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatRange } = useAttendanceText();
  const today = useSiteToday();
  return (
    <Stepper
      text={formatRange(range)}
      labels={{ previous: t('period.previous'), choose: t('period.title'), next: t('period.next') }}
      hasNext={range.endDate < today}
      onStep={direction => onChange(stepRange(range, direction))}
      onChoose={onChoose}
    />
  );
}
