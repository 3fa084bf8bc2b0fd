import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/feedback/ToastProvider';
import {
  CURRENT_PASSWORD_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
  NEXT_FIELD_PROPS,
} from '../../../components/inputs/fieldProps';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useChangePasswordMutation } from '../../../redux/api/generatedApi';
import { passwordChangeSchema } from '../../../services/auth/accountSchemas';

export function ChangePasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const showToast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { submitForm, sheetProps } = useFormSubmit(form, 'settings', async passwordChange => {
    await changePassword({ passwordChange }).unwrap();
    showToast(t('password.changed'));
    onClose();
  });

  return (
    <FormSheet
      {...sheetProps}
      title={t('password.title')}
      subtitle={t('password.subtitle')}
      submitLabel={t('password.submit')}
      onClose={onClose}
    >
      <FormTextField
        {...CURRENT_PASSWORD_FIELD_PROPS}
        {...NEXT_FIELD_PROPS}
        control={form.control}
        name="currentPassword"
        label={t('password.current')}
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        {...NEW_PASSWORD_FIELD_PROPS}
        control={form.control}
        name="newPassword"
        label={t('auth:fields.newPassword')}
        hint={t('auth:fields.passwordHint')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
