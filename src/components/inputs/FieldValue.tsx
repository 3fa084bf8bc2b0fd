import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../display/Icon';
import type { IconSource } from '../display/Icon';
import { Text } from '../text/Text';
import { useFieldBoxStyle } from './useFieldBoxStyle';

interface FieldValueProps {
  text: string | undefined;
  placeholder: string;
  icon?: IconSource;
  hasChevron?: boolean;
  isOpen: boolean;
  error?: string;
}

/** The closed state of a field whose value comes from a picker. */
export function FieldValue({
  text,
  placeholder,
  icon,
  hasChevron = true,
  isOpen,
  error,
}: FieldValueProps): ReactElement {
  return (
    <View style={useFieldBoxStyle(isOpen, error)}>
      {icon && <Icon icon={icon} color="textMuted" />}
      <Text color={text === undefined ? 'textMuted' : 'text'} numberOfLines={1} style={styles.text}>
        {text ?? placeholder}
      </Text>
      {hasChevron && <Icon icon={ChevronDown} />}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
