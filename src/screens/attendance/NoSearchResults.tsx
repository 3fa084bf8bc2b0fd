import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';

interface NoSearchResultsProps {
  search: string;
  onClear: () => void;
}

export function NoSearchResults({ search, onClear }: NoSearchResultsProps): ReactElement {
  const { t } = useTranslation('attendance');
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('empty.search.title')}
      message={t('empty.search.message', { search })}
    >
      <Button variant="outline" label={t('empty.search.clear')} onPress={onClear} />
    </EmptyState>
  );
}
