import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/feedback/Banner';
import { useToast } from '../../../components/feedback/ToastProvider';
import { ChipGroup } from '../../../components/inputs/ChipGroup';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { type NamedEmployee, useAttendanceText } from '../../../hooks/attendance/useAttendanceText';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useCurrentSite } from '../../../hooks/useSession';
import { useAddPunchMutation, useEditPunchMutation } from '../../../redux/api/generatedApi';
import type { ShiftPunch } from '../../../redux/api/generatedApi';
import { createPunchSchema } from '../../../services/attendance/punchSchemas';
import type { PunchFormOutput, PunchFormValues } from '../../../services/attendance/punchSchemas';
import { PunchTimeFields } from './PunchTimeFields';

const KINDS = ['in', 'out'] as const;
const REASONS = ['forgot', 'offSite', 'kioskDown'] as const;

interface PunchFormSheetProps {
  title: string;
  notice?: string;
  employee: NamedEmployee;
  initialValues: PunchFormValues;
  /** Without it, the form adds a punch. */
  editedPunchId?: string;
  /** The unpaired punch that the new one completes. It determines the kind. */
  counterpart?: ShiftPunch;
  onClose: () => void;
}

export function PunchFormSheet(props: PunchFormSheetProps): ReactElement {
  const { title, notice, employee, initialValues, editedPunchId, counterpart, onClose } = props;
  const { t } = useTranslation(['attendance', 'common']);
  const { getEmployeeName } = useAttendanceText();
  const { timeZone } = useCurrentSite();
  const showToast = useToast();
  const [addPunch] = useAddPunchMutation();
  const [editPunch] = useEditPunchMutation();
  const form = useForm({
    resolver: zodResolver(createPunchSchema(timeZone, counterpart)),
    defaultValues: initialValues,
  });
  const { control } = form;
  const { sheetProps } = useFormSubmit(form, 'attendance', savePunch);
  const note = useWatch({ control, name: 'note' });
  const reasons = REASONS.map(reason => t(`form.reasons.${reason}`));

  async function savePunch({ at, ...values }: PunchFormOutput): Promise<void> {
    // The form has no seconds, so sending an unchanged time would alter it.
    const changedAt = at === form.formState.defaultValues?.occurrence ? undefined : at;
    const request =
      editedPunchId === undefined
        ? addPunch({ punchCreate: { ...values, at, employeeId: employee.employeeId } })
        : editPunch({ id: editedPunchId, punchUpdate: { ...values, at: changedAt } });
    const { flags } = await request.unwrap();
    if (flags.length > 0) {
      showToast(t('form.savedWithFlag'), 'warning');
    } else {
      showToast(t('form.saved'));
    }
    onClose();
  }

  return (
    <FormSheet
      {...sheetProps}
      title={title}
      subtitle={getEmployeeName(employee)}
      submitLabel={t('common:actions.save')}
      onClose={onClose}
    >
      {notice !== undefined && <Banner tone="neutral" message={notice} />}
      {!counterpart && (
        <Controller
          control={control}
          name="kind"
          render={({ field }) => (
            <ChipGroup
              label={t('form.kind')}
              options={KINDS.map(value => ({ value, label: t(`kinds.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <PunchTimeFields control={control} counterpartDate={counterpart && initialValues.date} />
      <FormTextField
        control={control}
        name="note"
        label={t('form.note')}
        hint={t('form.noteHint')}
        returnKeyType="done"
      />
      {editedPunchId === undefined && (
        <ChipGroup
          isWrapping
          label={t('form.reasonsLabel')}
          options={reasons.map(label => ({ value: label, label }))}
          value={note}
          onChange={reason =>
            form.setValue('note', reason, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </FormSheet>
  );
}
