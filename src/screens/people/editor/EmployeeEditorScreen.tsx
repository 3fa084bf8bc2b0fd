import type { StaticScreenProps } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../../components/feedback/ErrorState';
import { ListSkeleton } from '../../../components/feedback/Skeleton';
import { StackScreen } from '../../../components/layout/StackScreen';
import { useErrorText } from '../../../hooks/useErrorText';
import { useGetEmployeeQuery } from '../../../redux/api/generatedApi';
import { EmployeeForm } from './EmployeeForm';

export function EmployeeEditorScreen({
  route,
}: StaticScreenProps<{ employeeId?: string }>): ReactElement {
  const { t } = useTranslation('people');
  const getErrorText = useErrorText('people');
  const { employeeId } = route.params;
  const { data, error, isFetching, refetch } = useGetEmployeeQuery(
    employeeId ? { id: employeeId } : skipToken,
  );

  if (data || !employeeId) {
    return <EmployeeForm employee={data ?? null} />;
  }
  return (
    <StackScreen width="wide" title={t('editor.editTitle')}>
      {error ? (
        <ErrorState message={getErrorText(error)} isRetrying={isFetching} onRetry={refetch} />
      ) : (
        <ListSkeleton rowCount={4} />
      )}
    </StackScreen>
  );
}
