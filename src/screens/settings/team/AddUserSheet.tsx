import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/feedback/ToastProvider';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useCreateUserMutation } from '../../../redux/api/generatedApi';
import { newUserSchema } from '../../../services/auth/accountSchemas';
import { AccountFields } from '../../auth/AccountFields';
import { RoleOptions } from './RoleOptions';

export function AddUserSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const showToast = useToast();
  const [createUser] = useCreateUserMutation();
  const form = useForm({
    resolver: zodResolver(newUserSchema),
    defaultValues: { role: 'receptionist' as const, name: '', email: '', password: '' },
  });
  const { submitForm, sheetProps } = useFormSubmit(form, 'auth', async userCreate => {
    const { name } = await createUser({ userCreate }).unwrap();
    showToast(t('team.added', { name }));
    onClose();
  });

  return (
    <FormSheet
      {...sheetProps}
      title={t('team.add')}
      submitLabel={t('common:actions.add')}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RoleOptions value={field.value} onChange={field.onChange} />}
      />
      <FormProvider {...form}>
        <AccountFields
          isPrivate
          nameLabel={t('team.name')}
          passwordHint={t('team.passwordHint')}
          onSubmit={submitForm}
        />
      </FormProvider>
    </FormSheet>
  );
}
