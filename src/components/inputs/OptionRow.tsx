import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Touchable } from '../buttons/Touchable';
import { Icon } from '../display/Icon';
import type { IconSource } from '../display/Icon';
import { ListRow } from '../lists/ListRow';

interface OptionRowProps {
  label: string;
  description?: string;
  icon?: IconSource;
  isSelected: boolean;
  onPress: () => void;
}

/** One of several exclusive choices in a `RowGroup` or an `ItemList`. */
export function OptionRow({
  label,
  description,
  icon,
  isSelected,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={() => onPress()}
    >
      <ListRow
        title={label}
        subtitle={description}
        icon={icon}
        trailing={isSelected && <Icon icon={Check} color="primaryText" />}
      />
    </Touchable>
  );
}
