import type { ReactElement, ReactNode } from 'react';

import { Avatar } from '../../components/display/Avatar';
import { Card } from '../../components/layout/Card';
import { ListRow } from '../../components/lists/ListRow';
import { usePhotoUri } from '../../hooks/usePhotoUri';

export interface SelectableRowProps {
  isSelected: boolean;
  onPress: () => void;
}

interface PersonRowProps extends SelectableRowProps {
  name: string;
  subtitle: string;
  photoKey?: string | null;
  trailing?: ReactNode;
  action?: ReactNode;
}

export function PersonRow({
  name,
  photoKey,
  isSelected,
  ...rowProps
}: PersonRowProps): ReactElement {
  const photoUri = usePhotoUri(photoKey);
  return (
    <Card isPadded={false} isSelected={isSelected}>
      <ListRow {...rowProps} title={name} leading={<Avatar name={name} photoUri={photoUri} />} />
    </Card>
  );
}
