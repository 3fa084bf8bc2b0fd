import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { CONTENT_BOTTOM_PADDING } from '../../themes/tokens';
import { useRefreshControl } from '../lists/useRefreshControl';
import type { RefreshHandler } from '../lists/useRefreshControl';

interface ScrollColumnProps {
  ref?: Ref<ScrollView>;
  /** Centres content that is shorter than the viewport. */
  isCentered?: boolean;
  onRefresh?: RefreshHandler;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ScrollColumn({
  ref,
  isCentered,
  onRefresh,
  contentStyle,
  children,
}: ScrollColumnProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, isCentered && styles.centered, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 16, paddingBottom: CONTENT_BOTTOM_PADDING },
  centered: { justifyContent: 'center' },
});
