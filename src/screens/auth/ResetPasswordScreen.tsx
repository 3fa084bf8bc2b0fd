import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { CodeField } from '../../components/inputs/CodeField';
import { FormTextField } from '../../components/inputs/FormTextField';
import { ScrollColumn } from '../../components/layout/ScrollColumn';
import { StackScreen } from '../../components/layout/StackScreen';
import { Text } from '../../components/text/Text';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAppDispatch } from '../../hooks/useStore';
import { useResetPasswordMutation } from '../../redux/api/generatedApi';
import { startSession } from '../../redux/sessionThunks';
import { RESET_CODE_LENGTH, resetConfirmationSchema } from '../../services/auth/accountSchemas';
import { NEW_PASSWORD_FIELD_PROPS } from '../../components/inputs/fieldProps';

export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [resetPassword] = useResetPasswordMutation();
  const form = useForm({
    resolver: zodResolver(resetConfirmationSchema),
    defaultValues: { resetCode: '', newPassword: '' },
  });
  const { submitForm, isSubmitting, errorText } = useFormSubmit(form, 'auth', async values => {
    const passwordResetConfirmation = { ...values, email };
    await dispatch(startSession(await resetPassword({ passwordResetConfirmation }).unwrap()));
  });

  return (
    <StackScreen width="form" title={t('resetPassword.title')}>
      <ScrollColumn>
        <Text color="textMuted">{t('resetPassword.message', { email })}</Text>
        <Controller
          control={form.control}
          name="resetCode"
          render={({ field, fieldState }) => (
            <CodeField
              autoFocus
              type="numeric"
              label={t('fields.resetCode')}
              length={RESET_CODE_LENGTH}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          {...NEW_PASSWORD_FIELD_PROPS}
          control={form.control}
          name="newPassword"
          label={t('fields.newPassword')}
          hint={t('fields.passwordHint')}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        {errorText !== undefined && <Banner message={errorText} />}
        <Button label={t('resetPassword.submit')} isLoading={isSubmitting} onPress={submitForm} />
        <Button
          variant="link"
          label={t('resetPassword.resend')}
          onPress={() => navigation.goBack()}
        />
      </ScrollColumn>
    </StackScreen>
  );
}
