import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';

import { createThemedStyles } from '../../themes/createThemedStyles';
import { useFonts, useTheme } from '../../themes/ThemeProvider';
import { MAX_FONT_SCALE, TOUCH_TARGET } from '../../themes/tokens';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../display/Icon';
import type { IconSource } from '../display/Icon';
import { Field } from './Field';
import type { FieldProps } from './Field';
import { PRIVATE_INPUT_PROPS } from './fieldProps';
import { useFieldBoxStyle } from './useFieldBoxStyle';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconSource;
  trailing?: ReactNode;
  size?: keyof typeof TOUCH_TARGET;
  /** Hides the characters and adds a button that reveals them. */
  isSecret?: boolean;
  /** Turns off autofill and keyboard suggestions. */
  isPrivate?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  icon,
  trailing,
  size,
  isSecret = false,
  isPrivate = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const fonts = useFonts();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const boxStyle = useFieldBoxStyle(isFocused, error);

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      hint={hint}
      error={error}
    >
      <View style={[boxStyle, (isSecret || Boolean(trailing)) && { paddingRight: 4 }]}>
        {icon && <Icon icon={icon} color="textMuted" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={theme.name}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={theme.colors.textMuted}
          selectionColor={theme.colors.primary}
          secureTextEntry={isSecret && !isRevealed}
          {...(isSecret && { autoCapitalize: 'none', autoCorrect: false })}
          {...(isPrivate && PRIVATE_INPUT_PROPS)}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { fontFamily: fonts.regular },
            size === 'kiosk' && styles.kioskInput,
            inputProps.multiline && styles.multilineInput,
          ]}
        />
        {isSecret && (
          <IconButton
            variant="plain"
            color="textMuted"
            icon={isRevealed ? Eye : EyeOff}
            label={t(isRevealed ? 'field.hidePassword' : 'field.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    color: colors.text,
    fontSize: 16,
    // The box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  kioskInput: { minHeight: TOUCH_TARGET.kiosk, fontSize: 20 },
  multilineInput: { minHeight: 96, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
}));
