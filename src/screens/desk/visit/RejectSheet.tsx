import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/inputs/ChipGroup';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import type { VisitRejection } from '../../../redux/api/generatedApi';
import { rejectionSchema } from '../../../services/desk/deskForms';

const COMMON_REASONS = ['noId', 'idMismatch', 'notExpected', 'hostAway'] as const;

interface RejectSheetProps {
  name: string;
  onReject: (rejection: VisitRejection) => Promise<void>;
  onClose: () => void;
}

export function RejectSheet({ name, onReject, onClose }: RejectSheetProps): ReactElement {
  const { t } = useTranslation('desk');
  const form = useForm({ resolver: zodResolver(rejectionSchema), defaultValues: { reason: '' } });
  const { sheetProps } = useFormSubmit(form, 'desk', onReject);
  const { field } = useController({ control: form.control, name: 'reason' });
  const commonReasons: string[] = COMMON_REASONS.map(reason => t(`reject.reasons.${reason}`));

  return (
    <FormSheet
      {...sheetProps}
      isDestructive
      title={t('reject.title', { name })}
      subtitle={t('reject.message')}
      submitLabel={t('reject.confirm')}
      isDirty={field.value !== '' && !commonReasons.includes(field.value)}
      onClose={onClose}
    >
      <ChipGroup
        isWrapping
        label={t('reject.commonReasons')}
        options={commonReasons.map(reason => ({ value: reason, label: reason }))}
        value={field.value}
        onChange={field.onChange}
      />
      <FormTextField multiline control={form.control} name="reason" label={t('reject.reason')} />
    </FormSheet>
  );
}
