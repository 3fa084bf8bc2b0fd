import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { OtpInput } from 'react-native-otp-entry';
import type { OtpInputRef } from 'react-native-otp-entry';

import { createThemedStyles } from '../../themes/createThemedStyles';
import { useTheme } from '../../themes/ThemeProvider';
import { FONTS, MAX_FONT_SCALE, RADII, TOUCH_TARGET } from '../../themes/tokens';
import { useControlFill } from '../layout/controlFill';
import { Field } from './Field';
import type { FieldProps } from './Field';
import { PRIVATE_INPUT_PROPS } from './fieldProps';

interface CodeFieldProps extends FieldProps {
  length: number;
  type?: 'alphanumeric' | 'numeric';
  value: string;
  /** Receives upper-case text. */
  onChange: (code: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function CodeField({
  length,
  type = 'alphanumeric',
  value,
  onChange,
  onSubmit,
  autoFocus = false,
  ...fieldProps
}: CodeFieldProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const backgroundColor = useControlFill();
  const inputRef = useRef<OtpInputRef>(null);
  const displayedCode = useRef('');

  // OtpInput keeps its own state, so a `value` that did not come from typing is pushed into it.
  useEffect(() => {
    if (value !== displayedCode.current) {
      displayedCode.current = value;
      inputRef.current?.setValue(value);
    }
  }, [value]);

  function reportCode(text: string): void {
    const code = text.toUpperCase();
    if (code !== displayedCode.current) {
      displayedCode.current = code;
      onChange(code);
    }
  }

  return (
    <Field {...fieldProps}>
      <OtpInput
        ref={inputRef}
        numberOfDigits={length}
        type={type}
        autoFocus={autoFocus}
        hideStick
        focusColor={theme.colors.primaryText}
        onTextChange={reportCode}
        textProps={{ maxFontSizeMultiplier: MAX_FONT_SCALE }}
        textInputProps={{
          ...PRIVATE_INPUT_PROPS,
          'aria-label': fieldProps.label,
          autoCapitalize: 'characters',
          keyboardAppearance: theme.name,
          returnKeyType: 'done',
          onSubmitEditing: () => onSubmit?.(),
        }}
        theme={{
          containerStyle: styles.boxes,
          pinCodeContainerStyle: {
            ...BOX_STYLE,
            backgroundColor,
            borderColor: fieldProps.error ? theme.colors.danger : backgroundColor,
          },
          pinCodeTextStyle: styles.character,
        }}
      />
    </Field>
  );
}

const BOX_STYLE = {
  flexShrink: 1,
  width: TOUCH_TARGET.kiosk,
  height: TOUCH_TARGET.kiosk,
  borderWidth: 1.5,
  borderRadius: RADII.input,
};

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { justifyContent: 'flex-start', gap: 8 },
  character: {
    color: colors.text,
    fontFamily: FONTS.bold,
    fontSize: 22,
    textTransform: 'uppercase',
  },
}));
