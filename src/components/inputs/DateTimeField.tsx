import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { DateTimeDialogProps } from '../../device/Device';
import { useDateFormat } from '../../i18n/useDateFormat';
import { Touchable } from '../buttons/Touchable';
import { Field } from './Field';
import type { FieldProps } from './Field';
import { FieldValue } from './FieldValue';

interface DateTimeFieldProps
  extends FieldProps, Omit<DateTimeDialogProps, 'onCancel' | 'onConfirm'> {
  /** The device's `DateTimeDialog`. */
  Dialog: ComponentType<DateTimeDialogProps>;
  /** Where the dialog starts while `value` is empty. */
  initialValue?: string;
  onChange: (value: string) => void;
}

export function DateTimeField({
  Dialog,
  mode,
  value,
  initialValue = value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);
  const text = value && mode === 'date' ? formatDate(value, 'dayMonthYear') : value || undefined;

  function openDialog(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(pickedValue: string): void {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <Field {...fieldProps}>
      <Touchable aria-label={fieldProps.label} aria-valuetext={text} onPress={openDialog}>
        <FieldValue
          text={text}
          placeholder={t('field.choose')}
          icon={mode === 'date' ? CalendarDays : Clock}
          hasChevron={false}
          isOpen={isOpen}
          error={fieldProps.error}
        />
      </Touchable>
      {isOpen && (
        <Dialog
          mode={mode}
          value={value || initialValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
