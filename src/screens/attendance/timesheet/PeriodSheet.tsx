import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { Sheet } from '../../../components/sheets/Sheet';
import { findRangeError } from '../../../services/attendance/periods';
import type { DateRange } from '../../../services/time/dateRanges';
import { PeriodFields } from './PeriodFields';

interface PeriodSheetProps {
  initialRange: DateRange;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export function PeriodSheet({ initialRange, onChange, onClose }: PeriodSheetProps): ReactElement {
  const { t } = useTranslation('attendance');
  const [range, setRange] = useState(initialRange);

  function applyRange(): void {
    onChange(range);
    onClose();
  }

  return (
    <Sheet
      title={t('period.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('period.apply')}
          isDisabled={findRangeError(range) !== undefined}
          onPress={applyRange}
        />
      }
    >
      <PeriodFields range={range} onChange={setRange} />
    </Sheet>
  );
}
