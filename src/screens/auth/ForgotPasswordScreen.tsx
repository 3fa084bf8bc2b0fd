import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { FormTextField } from '../../components/inputs/FormTextField';
import { ScrollColumn } from '../../components/layout/ScrollColumn';
import { StackScreen } from '../../components/layout/StackScreen';
import { Text } from '../../components/text/Text';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRequestPasswordResetMutation } from '../../redux/api/generatedApi';
import { resetRequestSchema } from '../../services/auth/accountSchemas';
import { EMAIL_FIELD_PROPS } from '../../components/inputs/fieldProps';

export function ForgotPasswordScreen({
  route,
}: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const [requestReset] = useRequestPasswordResetMutation();
  const form = useForm({ resolver: zodResolver(resetRequestSchema), defaultValues: route.params });
  const { submitForm, isSubmitting, errorText } = useFormSubmit(form, 'auth', async ({ email }) => {
    await requestReset({ passwordResetRequest: { email } }).unwrap();
    navigation.navigate('ResetPassword', { email });
  });

  return (
    <StackScreen width="form" title={t('forgotPassword.title')}>
      <ScrollColumn>
        <Text color="textMuted">{t('forgotPassword.message')}</Text>
        <FormTextField
          {...EMAIL_FIELD_PROPS}
          control={form.control}
          name="email"
          label={t('fields.email')}
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
        {errorText !== undefined && <Banner message={errorText} />}
        <Button label={t('forgotPassword.submit')} isLoading={isSubmitting} onPress={submitForm} />
      </ScrollColumn>
    </StackScreen>
  );
}
