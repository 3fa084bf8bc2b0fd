import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/feedback/ToastProvider';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useErrorText } from '../../hooks/useErrorText';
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

interface TerminalSaver {
  saveChanges: (terminalUpdate: TerminalUpdate) => Promise<void>;
  errorText: string | undefined;
}

function useTerminalSaver(
  { terminal, onClose }: TerminalSheetProps,
  successText: string,
): TerminalSaver {
  const getErrorText = useErrorText('terminal');
  const showToast = useToast();
  const [updateTerminal, { error }] = useUpdateTerminalMutation();

  async function saveChanges(terminalUpdate: TerminalUpdate): Promise<void> {
    const result = await updateTerminal({ id: terminal.id, terminalUpdate });
    if (!result.error) {
      showToast(successText);
      onClose();
    }
  }

  return { saveChanges, errorText: error && getErrorText(error) };
}

export function RenameTerminalSheet(props: TerminalSheetProps): ReactElement {
  const { t } = useTranslation(['terminal', 'common']);
  const { saveChanges, errorText } = useTerminalSaver(props, t('rename.saved'));
  const form = useForm({
    resolver: zodResolver(labelFormSchema),
    defaultValues: { label: props.terminal.label },
  });
  const submitForm = form.handleSubmit(saveChanges);
  return (
    <FormSheet
      title={t('rename.title')}
      submitLabel={t('common:actions.save')}
      isDirty={form.formState.isDirty}
      isSubmitting={form.formState.isSubmitting}
      error={errorText}
      onSubmit={submitForm}
      onClose={props.onClose}
    >
      <FormProvider {...form}>
        <LabelField autoFocus returnKeyType="done" onSubmitEditing={submitForm} />
      </FormProvider>
    </FormSheet>
  );
}

export function ChangeAdminPinSheet(props: TerminalSheetProps): ReactElement {
  const { t } = useTranslation(['terminal', 'common']);
  const { saveChanges, errorText } = useTerminalSaver(props, t('changePin.saved'));
  const form = useForm({
    resolver: zodResolver(adminPinFormSchema),
    defaultValues: { adminPin: '', repeatedPin: '' },
  });
  const submitForm = form.handleSubmit(async ({ adminPin }) =>
    saveChanges({ adminPinHash: await hashPin(adminPin) }),
  );
  return (
    <FormSheet
      title={t('changePin.title')}
      subtitle={t('changePin.message', { label: props.terminal.label })}
      submitLabel={t('common:actions.save')}
      isDirty={form.formState.isDirty}
      isSubmitting={form.formState.isSubmitting}
      error={errorText}
      onSubmit={submitForm}
      onClose={props.onClose}
    >
      <FormProvider {...form}>
        <AdminPinFields onSubmit={submitForm} />
      </FormProvider>
    </FormSheet>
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
