import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  EMAIL_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
  NEXT_FIELD_PROPS,
} from '../../components/inputs/fieldProps';
import { FormTextField } from '../../components/inputs/FormTextField';
import type { NewAccount } from '../../services/auth/accountSchemas';

interface AccountFieldsProps {
  nameLabel: string;
  passwordHint: string;
  /** Turns autofill off, for an account that belongs to someone else. */
  isPrivate?: boolean;
  onSubmit: () => void;
}

/** The name, e-mail and password fields of the enclosing `FormProvider`. */
export function AccountFields({
  nameLabel,
  passwordHint,
  isPrivate,
  onSubmit,
}: AccountFieldsProps): ReactElement {
  const { t } = useTranslation('auth');
  const { control, setFocus } = useFormContext<NewAccount>();
  return (
    <>
      <FormTextField
        {...NEXT_FIELD_PROPS}
        control={control}
        name="name"
        label={nameLabel}
        icon={User}
        autoComplete="name"
        autoCapitalize="words"
        isPrivate={isPrivate}
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        {...NEXT_FIELD_PROPS}
        control={control}
        name="email"
        label={t('fields.email')}
        isPrivate={isPrivate}
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={control}
        name="password"
        label={t('fields.password')}
        hint={passwordHint}
        isPrivate={isPrivate}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
