import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components/inputs/SelectField';
import { TextField } from '../../../components/inputs/TextField';
import { useCurrentSite } from '../../../hooks/useSession';
import { useListDepartmentsQuery } from '../../../redux/api/generatedApi';
import type { EmployeeFormValues } from '../../../services/employee/employeeForm';
import { FIELD_ICONS } from '../fieldIcons';

// Stored names are trimmed, so the leading space prevents a collision.
const NEW_DEPARTMENT_VALUE = ' new';

export function DepartmentField(): ReactElement {
  const { t } = useTranslation('people');
  const { data, isError } = useListDepartmentsQuery({ siteId: useCurrentSite().id });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<EmployeeFormValues, 'department'>({ name: 'department' });
  const [isNew, setIsNew] = useState(false);
  // The current value is an option even when the list has not loaded.
  const departments = new Set(['', ...(data?.items ?? []), isNew ? '' : value]);
  const options = [
    ...Array.from(departments, name => ({ value: name, label: name || t('editor.noDepartment') })),
    { value: NEW_DEPARTMENT_VALUE, label: t('editor.addDepartment') },
  ];

  function selectDepartment(optionValue: string): void {
    setIsNew(optionValue === NEW_DEPARTMENT_VALUE);
    onChange(optionValue === NEW_DEPARTMENT_VALUE ? '' : optionValue);
  }

  return (
    <>
      <SelectField
        label={t('editor.department')}
        hint={isError ? t('editor.departmentsUnavailable') : undefined}
        icon={FIELD_ICONS.department}
        isOptional
        options={options}
        value={isNew ? NEW_DEPARTMENT_VALUE : value}
        onChange={selectDepartment}
      />
      {isNew && (
        <TextField
          ref={ref}
          label={t('editor.newDepartment')}
          icon={Plus}
          autoFocus
          autoCapitalize="words"
          returnKeyType="done"
          value={value}
          error={error?.message}
          onChangeText={onChange}
        />
      )}
    </>
  );
}
