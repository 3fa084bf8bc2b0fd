import ShieldOff from 'lucide-react-native/icons/shield-off';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/feedback/ToastProvider';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useErrorText } from '../../../hooks/useErrorText';
import {
  type EmployeeResponse,
  useDeleteEmployeeMutation,
  useUpdateEmployeeMutation,
} from '../../../redux/api/generatedApi';

type Erasure = 'withdrawal' | 'deletion';

interface ErasureActionsProps {
  employee: EmployeeResponse;
  onWithdrawn: () => void;
  onDeleted: () => void;
}

export function ErasureActions({
  employee,
  onWithdrawn,
  onDeleted,
}: ErasureActionsProps): ReactElement {
  const { t } = useTranslation('people');
  const [erasure, setErasure] = useState<Erasure | null>(null);
  return (
    <>
      <RowGroup>
        {employee.modelId !== null && (
          <ListRow
            isDestructive
            icon={ShieldOff}
            title={t('withdrawal.action')}
            onPress={() => setErasure('withdrawal')}
          />
        )}
        <ListRow
          isDestructive
          icon={Trash}
          title={t('deletion.action')}
          onPress={() => setErasure('deletion')}
        />
      </RowGroup>
      {erasure && (
        <ErasureSheet
          erasure={erasure}
          employee={employee}
          onErased={erasure === 'deletion' ? onDeleted : onWithdrawn}
          onClose={() => setErasure(null)}
        />
      )}
    </>
  );
}

interface ErasureSheetProps {
  erasure: Erasure;
  employee: EmployeeResponse;
  onErased: () => void;
  onClose: () => void;
}

function ErasureSheet({
  erasure,
  employee: { id, name },
  onErased,
  onClose,
}: ErasureSheetProps): ReactElement {
  const { t } = useTranslation('people');
  const getErrorText = useErrorText('people');
  const showToast = useToast();
  const [updateEmployee, withdrawal] = useUpdateEmployeeMutation();
  const [deleteEmployee, deletion] = useDeleteEmployeeMutation();
  const { isLoading, error } = erasure === 'deletion' ? deletion : withdrawal;

  async function eraseData(): Promise<void> {
    const result = await (erasure === 'deletion'
      ? deleteEmployee({ id })
      : updateEmployee({ id, employeeUpdate: { templates: [] } }));
    if (!result.error) {
      onClose();
      showToast(t(`${erasure}.done`));
      onErased();
    }
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t(`${erasure}.title`)}
      message={t(`${erasure}.message`, { name })}
      confirmLabel={t(`${erasure}.confirm`)}
      isLoading={isLoading}
      error={error && getErrorText(error)}
      onConfirm={() => void eraseData()}
      onCancel={onClose}
    />
  );
}
