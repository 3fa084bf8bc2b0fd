import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { Keypad } from '../../../components/inputs/Keypad';
import { TextField } from '../../../components/inputs/TextField';
import { Text } from '../../../components/text/Text';
import { MAX_EMPLOYEE_NUMBER_LENGTH } from '../../../services/pin/credentialLimits';
import { createThemedStyles } from '../../../themes/createThemedStyles';
import { KeypadLayout } from './KeypadLayout';

interface EmployeeNumberStepProps {
  value: string;
  onChange: (employeeNumber: string) => void;
  onContinue: () => void;
}

export function EmployeeNumberStep({
  value,
  onChange,
  onContinue,
}: EmployeeNumberStepProps): ReactElement {
  const { t } = useTranslation(['kiosk', 'common']);
  const styles = useStyles();
  const [isTypingLetters, setIsTypingLetters] = useState(false);
  const isEmpty = value.trim() === '';

  const entry = isTypingLetters ? (
    <TextField
      isLabelHidden
      isPrivate
      autoFocus
      size="kiosk"
      label={t('pin.numberLabel')}
      autoCapitalize="characters"
      returnKeyType="next"
      maxLength={MAX_EMPLOYEE_NUMBER_LENGTH}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={isEmpty ? undefined : onContinue}
    />
  ) : (
    <View style={styles.number}>
      <Text variant="display" color="primaryText" align="center">
        {value}
      </Text>
    </View>
  );

  return (
    <KeypadLayout title={t('pin.numberTitle')} entry={entry}>
      {isTypingLetters ? (
        <Button
          size="kiosk"
          variant="outline"
          label={t('pin.useDigits')}
          onPress={() => setIsTypingLetters(false)}
        />
      ) : (
        <Keypad
          value={value}
          maxLength={MAX_EMPLOYEE_NUMBER_LENGTH}
          onChange={onChange}
          accessory={
            <Button
              size="kiosk"
              variant="link"
              label={t('pin.letters')}
              aria-label={t('pin.useLetters')}
              onPress={() => setIsTypingLetters(true)}
            />
          }
        />
      )}
      <Button
        size="kiosk"
        label={t('common:actions.continue')}
        isDisabled={isEmpty}
        onPress={onContinue}
      />
    </KeypadLayout>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  number: {
    alignSelf: 'center',
    justifyContent: 'center',
    minWidth: 200,
    maxWidth: '100%',
    minHeight: 64,
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
}));
