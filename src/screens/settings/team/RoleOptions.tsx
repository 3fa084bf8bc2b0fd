import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionRow } from '../../../components/inputs/OptionRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import type { UserRole } from '../../../redux/api/generatedApi';
import { roleSchema } from '../../../services/auth/accountSchemas';

interface RoleOptionsProps {
  value: UserRole;
  onChange: (role: UserRole) => void;
}

export function RoleOptions({ value, onChange }: RoleOptionsProps): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <RowGroup>
      {roleSchema.options.map(role => (
        <OptionRow
          key={role}
          label={t(`roles.${role}`)}
          description={t(`roleDescriptions.${role}`)}
          isSelected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </RowGroup>
  );
}
