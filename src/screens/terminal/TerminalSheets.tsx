import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { type FieldValues, FormProvider, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/feedback/ToastProvider';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useServices } from '../../hooks/useServices';
import {
  type TerminalResponse,
  type TerminalUpdate,
  useRevokeTerminalMutation,
  useUpdateTerminalMutation,
} from '../../redux/api/generatedApi';
import { hashPin } from '../../services/pin/pinHash';
import { adminPinFormSchema, labelFormSchema } from '../../services/terminal/terminalForms';
import { AdminPinFields, LabelField } from './TerminalFields';

interface TerminalSheetProps {
  terminal: TerminalResponse;
  onClose: () => void;
}

interface UpdateSheetProps<Values extends FieldValues> extends TerminalSheetProps {
  action: 'rename' | 'changePin';
  subtitle?: string;
  form: UseFormReturn<Values, unknown, Values>;
  createUpdate: (values: Values) => Promise<TerminalUpdate>;
  renderFields: (submitForm: () => void) => ReactElement;
}

function UpdateSheet<Values extends FieldValues>({
  terminal,
  action,
  subtitle,
  form,
  createUpdate,
  renderFields,
  onClose,
}: UpdateSheetProps<Values>): ReactElement {
  const { t } = useTranslation(['terminal', 'common']);
  const showToast = useToast();
  const [updateTerminal] = useUpdateTerminalMutation();
  const { submitForm, sheetProps } = useFormSubmit(form, 'terminal', async values => {
    await updateTerminal({ id: terminal.id, terminalUpdate: await createUpdate(values) }).unwrap();
    showToast(t(`${action}.saved`));
    onClose();
  });
  return (
    <FormSheet
      {...sheetProps}
      title={t(`${action}.title`)}
      subtitle={subtitle}
      submitLabel={t('common:actions.save')}
      onClose={onClose}
    >
      <FormProvider {...form}>{renderFields(submitForm)}</FormProvider>
    </FormSheet>
  );
}

export function RenameTerminalSheet(props: TerminalSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(labelFormSchema),
    defaultValues: { label: props.terminal.label },
  });
  return (
    <UpdateSheet
      {...props}
      action="rename"
      form={form}
      createUpdate={async ({ label }) => ({ label })}
      renderFields={submitForm => (
        <LabelField autoFocus returnKeyType="done" onSubmitEditing={submitForm} />
      )}
    />
  );
}

export function ChangeAdminPinSheet(props: TerminalSheetProps): ReactElement {
  const { t } = useTranslation('terminal');
  const form = useForm({
    resolver: zodResolver(adminPinFormSchema),
    defaultValues: { adminPin: '', repeatedPin: '' },
  });
  return (
    <UpdateSheet
      {...props}
      action="changePin"
      subtitle={t('changePin.message', { label: props.terminal.label })}
      form={form}
      createUpdate={async ({ adminPin }) => ({ adminPinHash: await hashPin(adminPin) })}
      renderFields={submitForm => <AdminPinFields onSubmit={submitForm} />}
    />
  );
}

export function RevokeTerminalSheet({ terminal, onClose }: TerminalSheetProps): ReactElement {
  const { t } = useTranslation('terminal');
  const getErrorText = useErrorText('terminal');
  const showToast = useToast();
  const { syncNow } = useServices().terminal;
  const [revokeTerminal, { error, isLoading }] = useRevokeTerminalMutation();

  async function confirmRevocation(): Promise<void> {
    const result = await revokeTerminal({ id: terminal.id });
    if (!result.error) {
      // If this tablet is the revoked terminal, its next request erases its data.
      syncNow();
      showToast(t('revoke.saved'));
      onClose();
    }
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('revoke.title', { label: terminal.label })}
      message={t('revoke.message')}
      confirmLabel={t('revoke.confirm')}
      isLoading={isLoading}
      error={error && getErrorText(error)}
      onConfirm={confirmRevocation}
      onCancel={onClose}
    />
  );
}
