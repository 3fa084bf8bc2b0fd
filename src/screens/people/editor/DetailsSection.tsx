import Moon from 'lucide-react-native/icons/moon';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NEXT_FIELD_PROPS } from '../../../components/inputs/fieldProps';
import { FormTextField } from '../../../components/inputs/FormTextField';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Text } from '../../../components/text/Text';
import type { EmployeeFormValues } from '../../../services/employee/employeeForm';
import { FIELD_ICONS } from '../fieldIcons';
import { DepartmentField } from './DepartmentField';

export function DetailsSection(): ReactElement {
  const { t } = useTranslation('people');
  const { control, setFocus } = useFormContext<EmployeeFormValues>();
  const { field: active } = useController({ control, name: 'active' });
  const { field: overnight } = useController({ control, name: 'hasOvernightShifts' });
  return (
    <>
      <Text role="heading" variant="heading">
        {t('editor.details')}
      </Text>
      <FormTextField
        control={control}
        name="name"
        label={t('editor.name')}
        icon={FIELD_ICONS.name}
        isPrivate
        autoCapitalize="words"
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => setFocus('number')}
      />
      <FormTextField
        control={control}
        name="number"
        label={t('editor.number')}
        icon={FIELD_ICONS.number}
        isPrivate
        autoCapitalize="characters"
        keyboardType="numbers-and-punctuation"
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('editor.email')}
        hint={t('editor.emailHint')}
        icon={FIELD_ICONS.email}
        isOptional
        isPrivate
        autoCapitalize="none"
        keyboardType="email-address"
        returnKeyType="done"
      />
      <DepartmentField />
      <RowGroup>
        <SwitchRow
          icon={UserRoundCheck}
          label={t('editor.active')}
          description={t('editor.activeHint')}
          value={active.value}
          onChange={active.onChange}
        />
        <SwitchRow
          icon={Moon}
          label={t('editor.nightShifts')}
          description={t('editor.nightShiftsHint')}
          value={overnight.value}
          onChange={overnight.onChange}
        />
      </RowGroup>
    </>
  );
}
