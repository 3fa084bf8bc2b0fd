import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../themes/useLayoutSize';
import { Text } from '../text/Text';

export interface ScreenHeaderProps {
  title: string;
  /** Small text above the title, usually the site name. */
  eyebrow?: string;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  eyebrow,
  actions,
  leading,
}: ScreenHeaderProps & { leading?: ReactNode }): ReactElement {
  const { isTablet } = useLayoutSize();
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        {eyebrow !== undefined && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {eyebrow}
          </Text>
        )}
        <Text role="heading" variant={leading && !isTablet ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </Text>
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56 },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
