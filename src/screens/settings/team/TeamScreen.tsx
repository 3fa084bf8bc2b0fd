import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { StackScreen } from '../../../components/layout/StackScreen';
import { ItemList } from '../../../components/lists/ItemList';
import { useErrorText } from '../../../hooks/useErrorText';
import { useCurrentSite } from '../../../hooks/useSession';
import { useListUsersQuery, type UserResponse } from '../../../redux/api/generatedApi';
import { AddUserSheet } from './AddUserSheet';
import { UserRow } from './UserRow';
import { UserSheet } from './UserSheet';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { organisationName } = useCurrentSite();
  const getErrorText = useErrorText('settings');
  const query = useListUsersQuery();
  const [isAdding, setIsAdding] = useState(false);
  const [selectedUser, setSelectedUser] = useState<UserResponse>();

  return (
    <StackScreen
      width="form"
      eyebrow={organisationName}
      title={t('team.title')}
      footer={<Button icon={Plus} label={t('team.add')} onPress={() => setIsAdding(true)} />}
    >
      <QueryContent query={query} getErrorText={getErrorText}>
        {({ items }) => (
          <ItemList
            items={items}
            getKey={user => user.id}
            renderItem={user => <UserRow user={user} onPress={() => setSelectedUser(user)} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
      {isAdding && <AddUserSheet onClose={() => setIsAdding(false)} />}
      {selectedUser && <UserSheet user={selectedUser} onClose={() => setSelectedUser(undefined)} />}
    </StackScreen>
  );
}
