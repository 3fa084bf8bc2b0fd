import Lock from 'lucide-react-native/icons/lock';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import type { z } from 'zod';

import { NEXT_FIELD_PROPS } from '../../components/inputs/fieldProps';
import { FormTextField } from '../../components/inputs/FormTextField';
import { ADMIN_PIN_LENGTH } from '../../services/pin/credentialLimits';
import {
  type adminPinFormSchema,
  type labelFormSchema,
  MAX_LABEL_LENGTH,
} from '../../services/terminal/terminalForms';

const PIN_FIELD_PROPS = {
  icon: Lock,
  isSecret: true,
  isPrivate: true,
  inputMode: 'numeric',
  maxLength: ADMIN_PIN_LENGTH,
} as const;

/** Requires a `FormProvider`. */
export function LabelField(inputProps: Omit<TextInputProps, 'style'>): ReactElement {
  const { t } = useTranslation('terminal');
  const { control } = useFormContext<z.infer<typeof labelFormSchema>>();
  return (
    <FormTextField
      {...inputProps}
      control={control}
      name="label"
      icon={Tablet}
      label={t('fields.label')}
      placeholder={t('fields.labelPlaceholder')}
      maxLength={MAX_LABEL_LENGTH}
    />
  );
}

/** Requires a `FormProvider`. */
export function AdminPinFields({ onSubmit }: { onSubmit: () => void }): ReactElement {
  const { t } = useTranslation('terminal');
  const { control, setFocus } = useFormContext<z.infer<typeof adminPinFormSchema>>();
  return (
    <>
      <FormTextField
        {...PIN_FIELD_PROPS}
        control={control}
        name="adminPin"
        label={t('fields.adminPin')}
        hint={t('fields.adminPinHint')}
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => setFocus('repeatedPin')}
      />
      <FormTextField
        {...PIN_FIELD_PROPS}
        control={control}
        name="repeatedPin"
        label={t('fields.repeatedPin')}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
