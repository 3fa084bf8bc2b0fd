import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { Sheet } from '../../../components/sheets/Sheet';
import { useAttendanceText } from '../../../hooks/attendance/useAttendanceText';
import { findRangeError, stepRange } from '../../../services/attendance/periods';
import type { DateRange } from '../../../services/time/dateRanges';
import { Stepper } from '../Stepper';
import { PeriodFields } from './PeriodFields';

interface PeriodStepperProps {
  range: DateRange;
  today: string;
  onChange: (range: DateRange) => void;
}

export function PeriodStepper({ range, today, onChange }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatRange } = useAttendanceText();
  const [draftRange, setDraftRange] = useState<DateRange | null>(null);

  function applyRange(chosenRange: DateRange): void {
    setDraftRange(null);
    onChange(chosenRange);
  }

  return (
    <Stepper
      text={formatRange(range)}
      labels={{ previous: t('period.previous'), choose: t('period.title'), next: t('period.next') }}
      hasNext={range.endDate < today}
      onStep={direction => onChange(stepRange(range, direction))}
      onChoose={() => setDraftRange(range)}
    >
      {draftRange && (
        <Sheet
          title={t('period.title')}
          onClose={() => setDraftRange(null)}
          footer={
            <Button
              label={t('period.apply')}
              isDisabled={findRangeError(draftRange) !== undefined}
              onPress={() => applyRange(draftRange)}
            />
          }
        >
          <PeriodFields range={draftRange} onChange={setDraftRange} />
        </Sheet>
      )}
    </Stepper>
  );
}
