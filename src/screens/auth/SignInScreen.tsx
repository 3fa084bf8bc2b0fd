import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Server from 'lucide-react-native/icons/server';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { FormTextField } from '../../components/inputs/FormTextField';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollColumn } from '../../components/layout/ScrollColumn';
import { useTerminalValue } from '../../hooks/terminal/useTerminalState';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useDevice } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useLogInMutation } from '../../redux/api/generatedApi';
import { startKiosk, startSession } from '../../redux/sessionThunks';
import { serverUrlChanged } from '../../redux/slices/sessionSlice';
import { credentialsSchema } from '../../services/auth/accountSchemas';
import { createServerUrlSchema } from '../../services/auth/serverUrl';
import { BrandHeading } from './BrandHeading';
import {
  CURRENT_PASSWORD_FIELD_PROPS,
  EMAIL_FIELD_PROPS,
  NEXT_FIELD_PROPS,
} from '../../components/inputs/fieldProps';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { developmentServerUrl } = useDevice();
  const { serverUrl: storedServerUrl, signInReason } = useAppSelector(state => state.session);
  const isPaired = useTerminalValue('site') !== null;
  const [logIn] = useLogInMutation();
  const knownServerUrl = storedServerUrl || (developmentServerUrl ?? '');
  const [isServerShown, setIsServerShown] = useState(knownServerUrl === '');

  const serverUrlSchema = createServerUrlSchema(developmentServerUrl !== null);
  const form = useForm({
    resolver: zodResolver(credentialsSchema.extend({ serverUrl: serverUrlSchema })),
    defaultValues: { serverUrl: knownServerUrl, email: '', password: '' },
  });
  const { submitForm, isSubmitting, errorText } = useFormSubmit(
    form,
    'auth',
    async ({ serverUrl, ...loginRequest }) => {
      dispatch(serverUrlChanged(serverUrl));
      await dispatch(startSession(await logIn({ loginRequest }).unwrap()));
    },
  );

  async function openAccountScreen(screen: 'CreateAdmin' | 'ForgotPassword'): Promise<void> {
    if (await form.trigger('serverUrl', { shouldFocus: true })) {
      dispatch(serverUrlChanged(serverUrlSchema.parse(form.getValues('serverUrl'))));
      navigation.navigate(screen, { email: form.getValues('email') });
    }
  }

  return (
    <ScreenFrame width="form">
      <ScrollColumn isCentered contentStyle={styles.content}>
        <BrandHeading title={t('signIn.title')} message={t('signIn.message')} />
        {signInReason && <Banner tone="warning" message={t(`signIn.reasons.${signInReason}`)} />}
        {isServerShown && (
          <FormTextField
            {...NEXT_FIELD_PROPS}
            control={form.control}
            name="serverUrl"
            label={t('fields.serverUrl')}
            placeholder="lintel.example.com"
            icon={Server}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={() => form.setFocus('email')}
          />
        )}
        <FormTextField
          {...EMAIL_FIELD_PROPS}
          {...NEXT_FIELD_PROPS}
          control={form.control}
          name="email"
          label={t('fields.email')}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          {...CURRENT_PASSWORD_FIELD_PROPS}
          control={form.control}
          name="password"
          label={t('fields.password')}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        {errorText !== undefined && <Banner message={errorText} />}
        <Button label={t('signIn.submit')} isLoading={isSubmitting} onPress={submitForm} />
        {isPaired && (
          <Button
            variant="outline"
            icon={ScanFace}
            label={t('signIn.backToKiosk')}
            isDisabled={isSubmitting}
            onPress={() => dispatch(startKiosk())}
          />
        )}
        <View style={styles.links}>
          <Button
            variant="link"
            size="small"
            label={t('signIn.forgotPassword')}
            onPress={() => openAccountScreen('ForgotPassword')}
          />
          <Button
            variant="link"
            size="small"
            label={t('signIn.createAdmin')}
            onPress={() => openAccountScreen('CreateAdmin')}
          />
        </View>
        {!isServerShown && (
          <Button
            variant="secondary"
            size="small"
            icon={Server}
            label={knownServerUrl.split('/')[2]}
            aria-label={t('signIn.changeServer')}
            style={styles.serverButton}
            onPress={() => setIsServerShown(true)}
          />
        )}
      </ScrollColumn>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: 420 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  serverButton: { alignSelf: 'center', maxWidth: '100%' },
});
