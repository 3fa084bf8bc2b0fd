import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';

import { createThemedStyles } from '../../themes/createThemedStyles';
import { FONTS } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import type { IconSource } from '../display/Icon';
import { Field } from './Field';
import type { FieldProps } from './Field';
import { FieldValue } from './FieldValue';

const PLACEHOLDER_VALUE = '__placeholder__';

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  icon?: IconSource;
}

/**
 * The iOS picker is a wheel, which expands below the field and so needs no modal. The Android
 * picker opens its own menu, and lies invisibly over the field to receive the touch.
 */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  icon,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const hasWheel = Platform.OS === 'ios';
  const selectedOption = options.find(option => option.value === value);
  const placeholderText = placeholder ?? t('field.choose');

  function selectValue(pickedValue: string): void {
    const pickedOption = options.find(option => option.value === pickedValue);
    if (pickedOption) {
      onChange(pickedOption.value);
    }
  }

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsWheelOpen(!isWheelOpen);
  }

  const fieldValue = (
    <FieldValue
      text={selectedOption?.label}
      placeholder={placeholderText}
      icon={icon}
      isOpen={isWheelOpen}
      error={fieldProps.error}
    />
  );
  const pickerOptions = selectedOption
    ? options
    : [{ value: PLACEHOLDER_VALUE, label: placeholderText }, ...options];
  const picker = (
    <Picker<string>
      testID={`${fieldProps.label} picker`}
      accessibilityLabel={fieldProps.label}
      mode="dropdown"
      selectedValue={selectedOption?.value ?? PLACEHOLDER_VALUE}
      onValueChange={selectValue}
      style={!hasWheel && styles.overlay}
      itemStyle={styles.wheelItem}
    >
      {pickerOptions.map(option => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <Field {...fieldProps}>
      {hasWheel ? (
        <View>
          <Touchable
            role="combobox"
            aria-label={fieldProps.label}
            aria-valuetext={selectedOption?.label}
            aria-expanded={isWheelOpen}
            onPress={toggleWheel}
          >
            {fieldValue}
          </Touchable>
          {isWheelOpen && picker}
        </View>
      ) : (
        <View>
          <View aria-hidden>{fieldValue}</View>
          {picker}
        </View>
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // TalkBack skips a view whose opacity is 0.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
  wheelItem: { height: 160, color: colors.text, fontFamily: FONTS.regular, fontSize: 18 },
}));
