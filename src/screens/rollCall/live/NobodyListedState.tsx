import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback/EmptyState';

export function NobodyListedState(): ReactElement {
  const { t } = useTranslation('rollCall');
  return (
    <EmptyState
      icon={Building}
      tone="neutral"
      title={t('start.emptyTitle')}
      message={t('start.emptyMessage')}
    />
  );
}
