import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../buttons/IconButton';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends Pick<TextFieldProps, 'autoFocus' | 'size'> {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (query: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label, value, size, onChangeText } = props;
  return (
    <TextField
      {...props}
      isLabelHidden
      isPrivate
      role="searchbox"
      icon={Search}
      placeholder={label}
      autoCapitalize="none"
      returnKeyType="search"
      maxLength={MAX_QUERY_LENGTH}
      trailing={
        value !== '' && (
          <IconButton
            variant="plain"
            size={size}
            color="textMuted"
            icon={X}
            label={t('field.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
