import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { useToast } from '../../../components/feedback/ToastProvider';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useErrorText } from '../../../hooks/useErrorText';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import {
  useRemoveUserMutation,
  type UserResponse,
  useUpdateUserMutation,
} from '../../../redux/api/generatedApi';
import { RoleOptions } from './RoleOptions';

interface UserSheetProps {
  user: UserResponse;
  onClose: () => void;
}

function RemoveUserSheet({ user: { id, name }, onClose }: UserSheetProps): ReactElement {
  const { t } = useTranslation('settings');
  const showToast = useToast();
  const getErrorText = useErrorText('settings');
  const [removeUser, { isLoading, error }] = useRemoveUserMutation();

  async function confirmRemoval(): Promise<void> {
    const result = await removeUser({ id });
    if (!result.error) {
      showToast(t('team.removed', { name }));
      onClose();
    }
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('team.removeTitle', { name })}
      message={t('team.removeMessage')}
      confirmLabel={t('team.confirmRemove')}
      isLoading={isLoading}
      error={error && getErrorText(error)}
      onConfirm={confirmRemoval}
      onCancel={onClose}
    />
  );
}

export function UserSheet({ user, onClose }: UserSheetProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const [updateUser] = useUpdateUserMutation();
  const [isRemoving, setIsRemoving] = useState(false);
  const form = useForm({ defaultValues: { role: user.role } });
  const { sheetProps } = useFormSubmit(form, 'settings', async userUpdate => {
    await updateUser({ id: user.id, userUpdate }).unwrap();
    onClose();
  });

  if (isRemoving) {
    return <RemoveUserSheet user={user} onClose={onClose} />;
  }
  return (
    <FormSheet
      {...sheetProps}
      title={user.name}
      subtitle={user.email}
      submitLabel={t('common:actions.save')}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RoleOptions value={field.value} onChange={field.onChange} />}
      />
      <Button
        isDestructive
        variant="outline"
        label={t('team.remove')}
        onPress={() => setIsRemoving(true)}
      />
    </FormSheet>
  );
}
