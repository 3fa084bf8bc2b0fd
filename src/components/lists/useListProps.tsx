import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { FlatListProps } from 'react-native';

import { useTheme } from '../../themes/ThemeProvider';
import { CONTENT_BOTTOM_PADDING } from '../../themes/tokens';
import { useRefreshControl } from './useRefreshControl';
import type { RefreshHandler } from './useRefreshControl';

export interface ListOptions {
  /** Scrolls with the rows. */
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  onRefresh?: RefreshHandler;
  onEndReached?: () => void;
  isLoadingMore?: boolean;
}

type SharedListProps = Pick<
  FlatListProps<unknown>,
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'contentContainerStyle'
  | 'keyboardShouldPersistTaps'
  | 'onEndReached'
  | 'refreshControl'
>;

/** The props that flat and sectioned lists have in common. */
export function useListProps({
  header,
  footer,
  emptyState,
  onRefresh,
  onEndReached,
  isLoadingMore,
}: ListOptions): SharedListProps {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const footerContent = isLoadingMore ? (
    <ActivityIndicator aria-label={t('query.loading')} color={colors.textMuted} />
  ) : (
    footer
  );
  return {
    ListHeaderComponent: header && <View style={styles.header}>{header}</View>,
    ListFooterComponent: footerContent && <View style={styles.footer}>{footerContent}</View>,
    ListEmptyComponent: emptyState,
    contentContainerStyle: styles.content,
    keyboardShouldPersistTaps: 'handled',
    onEndReached,
    refreshControl: useRefreshControl(onRefresh),
  };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: CONTENT_BOTTOM_PADDING },
  header: { gap: 12, paddingBottom: 12 },
  footer: { gap: 12, paddingTop: 16 },
});
