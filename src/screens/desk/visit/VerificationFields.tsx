import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeField } from '../../../components/inputs/CodeField';
import { SelectField } from '../../../components/inputs/SelectField';
import type { VisitVerification } from '../../../redux/api/generatedApi';
import { ID_CHARACTER_COUNT, ID_TYPES } from '../../../services/desk/deskForms';

interface VerificationFieldsProps {
  control: Control<VisitVerification>;
  onSubmit: () => void;
}

export function VerificationFields({ control, onSubmit }: VerificationFieldsProps): ReactElement {
  const { t } = useTranslation('desk');
  const idType = useController({ control, name: 'idType' });
  const idLast4 = useController({ control, name: 'idLast4' });
  return (
    <>
      <SelectField
        label={t('verify.idType')}
        icon={IdCard}
        options={ID_TYPES.map(value => ({ value, label: t(`idTypes.${value}`) }))}
        value={idType.field.value}
        error={idType.fieldState.error?.message}
        onChange={idType.field.onChange}
      />
      <CodeField
        label={t('verify.idLast4')}
        hint={t('verify.idHint')}
        length={ID_CHARACTER_COUNT}
        value={idLast4.field.value}
        error={idLast4.fieldState.error?.message}
        onChange={idLast4.field.onChange}
        onSubmit={onSubmit}
      />
    </>
  );
}
