import SearchX from 'lucide-react-native/icons/search-x';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/display/Avatar';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { ListSheetField } from '../../../components/inputs/ListSheetField';
import { SearchField } from '../../../components/inputs/SearchField';
import { ItemList } from '../../../components/lists/ItemList';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/text/Text';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useErrorText } from '../../../hooks/useErrorText';
import { useCurrentSite } from '../../../hooks/useSession';
import { type Host, useListHostsQuery } from '../../../redux/api/generatedApi';

function HostList({ onSelect }: { onSelect: (host: Host) => void }): ReactElement {
  const { t } = useTranslation('desk');
  const [search, setSearch] = useState('');
  const query = useListHostsQuery({
    siteId: useCurrentSite().id,
    search: useDebouncedValue(search),
  });
  const truncationNotice = (
    <Text variant="caption" color="textMuted" align="center">
      {t('host.more')}
    </Text>
  );
  return (
    <>
      <SearchField autoFocus label={t('host.search')} value={search} onChangeText={setSearch} />
      <QueryContent query={query} getErrorText={useErrorText('desk')}>
        {page => (
          <ItemList
            items={page.items}
            getKey={host => host.id}
            renderItem={host => (
              <ListRow
                title={host.name}
                subtitle={host.department ?? undefined}
                leading={<Avatar name={host.name} />}
                onPress={() => onSelect(host)}
              />
            )}
            footer={page.nextCursor === null ? undefined : truncationNotice}
            emptyState={
              <EmptyState
                icon={SearchX}
                tone="neutral"
                title={t('host.noMatchTitle')}
                message={t('host.noMatchMessage')}
              />
            }
          />
        )}
      </QueryContent>
    </>
  );
}

interface HostFieldProps {
  error: string | undefined;
  onChange: (hostEmployeeId: string) => void;
}

export function HostField({ error, onChange }: HostFieldProps): ReactElement {
  const { t } = useTranslation('desk');
  const [hostName, setHostName] = useState<string>();

  function selectHost(host: Host): void {
    setHostName(host.name);
    onChange(host.id);
  }

  return (
    <ListSheetField
      label={t('host.label')}
      icon={UserRound}
      text={hostName}
      placeholder={t('host.question')}
      sheetTitle={t('host.question')}
      error={error}
      renderList={onSelect => <HostList onSelect={onSelect} />}
      onChange={selectHost}
    />
  );
}
