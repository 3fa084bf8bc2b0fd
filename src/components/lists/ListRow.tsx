import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../themes/createThemedStyles';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../display/Icon';
import type { IconSource } from '../display/Icon';
import { Text } from '../text/Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  icon?: IconSource;
  leading?: ReactNode;
  /** Muted text at the end of the row, such as the current setting. */
  value?: string;
  trailing?: ReactNode;
  /** A control of its own, placed outside the pressable part of the row. */
  action?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount = 2,
  icon,
  leading,
  value,
  trailing,
  action,
  hasChevron,
  isSelected,
  isDestructive,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'textMuted'} />}
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value !== undefined && (
        <Text color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textMuted" />}
    </>
  );
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {onPress ? (
        <Touchable aria-selected={isSelected} onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: colors.primaryTint },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
  action: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingRight: 12 },
}));
