import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/display/Avatar';
import { Badge } from '../../../components/display/Badge';
import { ListRow } from '../../../components/lists/ListRow';
import type { UserResponse } from '../../../redux/api/generatedApi';

export function UserRow({
  user,
  onPress,
}: {
  user: UserResponse;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <ListRow
      leading={<Avatar name={user.name} />}
      title={user.name}
      subtitle={user.email}
      subtitleLineCount={1}
      trailing={
        <Badge
          label={t(`roles.${user.role}`)}
          tone={user.role === 'admin' ? 'success' : 'neutral'}
        />
      }
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
