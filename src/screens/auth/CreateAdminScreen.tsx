import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { FormTextField } from '../../components/inputs/FormTextField';
import { ScrollColumn } from '../../components/layout/ScrollColumn';
import { StackScreen } from '../../components/layout/StackScreen';
import { Text } from '../../components/text/Text';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAppDispatch } from '../../hooks/useStore';
import {
  useGetRegistrationStatusQuery,
  useRegisterAdminMutation,
} from '../../redux/api/generatedApi';
import { startSession } from '../../redux/sessionThunks';
import { firstRegistrationSchema, registrationSchema } from '../../services/auth/accountSchemas';
import { NEXT_FIELD_PROPS } from '../../components/inputs/fieldProps';
import { AccountFields } from './AccountFields';

interface RegistrationFormProps {
  email: string;
  requiresSetupCode: boolean;
}

function RegistrationForm({ email, requiresSetupCode }: RegistrationFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const [registerAdmin] = useRegisterAdminMutation();
  const form = useForm({
    resolver: zodResolver(requiresSetupCode ? firstRegistrationSchema : registrationSchema),
    defaultValues: { name: '', email, password: '', setupCode: '' },
  });
  const { submitForm, isSubmitting, errorText } = useFormSubmit(
    form,
    'auth',
    async registrationRequest =>
      dispatch(startSession(await registerAdmin({ registrationRequest }).unwrap())),
  );

  return (
    <ScrollColumn>
      <Text color="textMuted">{t('createAdmin.message')}</Text>
      {requiresSetupCode && (
        <FormTextField
          {...NEXT_FIELD_PROPS}
          control={form.control}
          name="setupCode"
          label={t('fields.setupCode')}
          hint={t('createAdmin.setupCodeHint')}
          icon={KeyRound}
          isPrivate
          autoCapitalize="characters"
          onSubmitEditing={() => form.setFocus('name')}
        />
      )}
      <FormProvider {...form}>
        <AccountFields
          nameLabel={t('fields.name')}
          passwordHint={t('fields.passwordHint')}
          onSubmit={submitForm}
        />
      </FormProvider>
      {errorText !== undefined && <Banner message={errorText} />}
      <Button label={t('createAdmin.submit')} isLoading={isSubmitting} onPress={submitForm} />
    </ScrollColumn>
  );
}

export function CreateAdminScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const statusQuery = useGetRegistrationStatusQuery();
  const getErrorText = useErrorText('auth');
  return (
    <StackScreen width="form" title={t('createAdmin.title')}>
      <QueryContent query={statusQuery} getErrorText={getErrorText}>
        {({ isOpen, requiresSetupCode }) =>
          isOpen ? (
            <RegistrationForm email={route.params.email} requiresSetupCode={requiresSetupCode} />
          ) : (
            <EmptyState
              icon={ShieldCheck}
              title={t('createAdmin.closedTitle')}
              message={t('errors.registrationClosed')}
            >
              <Button label={t('createAdmin.backToSignIn')} onPress={() => navigation.goBack()} />
            </EmptyState>
          )
        }
      </QueryContent>
    </StackScreen>
  );
}
