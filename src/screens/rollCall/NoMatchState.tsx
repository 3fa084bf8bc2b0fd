import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';

export function NoMatchState({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useTranslation('rollCall');
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('filters.emptyTitle')}
      message={t('filters.emptyMessage')}
    >
      <Button variant="outline" label={t('filters.reset')} onPress={onReset} />
    </EmptyState>
  );
}
