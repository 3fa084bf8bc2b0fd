import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import type { EmployeeFilter } from '../../../redux/api/generatedApi';

interface NoMatchStateProps {
  search: string;
  filter: EmployeeFilter;
  onClear: () => void;
}

export function NoMatchState({ search, filter, onClear }: NoMatchStateProps): ReactElement {
  const { t } = useTranslation('people');
  const content =
    search === '' && filter !== 'all'
      ? { icon: UsersRound, title: t(`list.emptyFilter.${filter}`) }
      : {
          icon: SearchX,
          title: t('list.noMatchTitle', { search }),
          message: t('list.noMatchMessage'),
        };
  return (
    <EmptyState tone="neutral" {...content}>
      <Button variant="outline" label={t('list.showEveryone')} onPress={onClear} />
    </EmptyState>
  );
}
