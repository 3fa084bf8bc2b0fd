import { type ReactElement, useState } from 'react';

import { Touchable } from '../buttons/Touchable';
import type { IconSource } from '../display/Icon';
import { Sheet } from '../sheets/Sheet';
import { Field } from './Field';
import { FieldValue } from './FieldValue';

interface ListSheetFieldProps<Value> {
  label: string;
  icon: IconSource;
  text: string | undefined;
  placeholder: string;
  sheetTitle?: string;
  error?: string;
  renderList: (onSelect: (value: Value) => void) => ReactElement;
  onChange: (value: Value) => void;
}

/** A field whose value is chosen from a list in a sheet. */
export function ListSheetField<Value>({
  label,
  sheetTitle = label,
  renderList,
  onChange,
  ...valueProps
}: ListSheetFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: Value): void {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <Field label={label} error={valueProps.error}>
      <Touchable
        aria-label={label}
        aria-valuetext={valueProps.text}
        onPress={() => setIsOpen(true)}
      >
        <FieldValue {...valueProps} isOpen={isOpen} />
      </Touchable>
      {isOpen && (
        <Sheet hasList title={sheetTitle} onClose={() => setIsOpen(false)}>
          {renderList(selectValue)}
        </Sheet>
      )}
    </Field>
  );
}
