import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components/inputs/FormTextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { Text } from '../../../components/text/Text';
import { useAttendanceText } from '../../../hooks/attendance/useAttendanceText';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { type PunchDetail, useVoidPunchMutation } from '../../../redux/api/generatedApi';
import { noteSchema } from '../../../services/attendance/punchSchemas';

interface VoidPunchSheetProps {
  punch: PunchDetail;
  onClose: () => void;
}

export function VoidPunchSheet({ punch, onClose }: VoidPunchSheetProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatTime, getEmployeeName } = useAttendanceText();
  const [voidPunch] = useVoidPunchMutation();
  const form = useForm({ resolver: zodResolver(noteSchema), defaultValues: { note: '' } });
  const { sheetProps } = useFormSubmit(form, 'attendance', punchVoid =>
    voidPunch({ id: punch.id, punchVoid }).unwrap().then(onClose),
  );
  return (
    <FormSheet
      {...sheetProps}
      isDestructive
      title={t('voidForm.title')}
      subtitle={t(`punch.title.${punch.kind}`, { time: formatTime(punch.at) })}
      submitLabel={t('voidForm.submit')}
      onClose={onClose}
    >
      <Text color="textMuted">{t('voidForm.message', { name: getEmployeeName(punch) })}</Text>
      <FormTextField
        control={form.control}
        name="note"
        label={t('form.note')}
        hint={t('form.noteHint')}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
