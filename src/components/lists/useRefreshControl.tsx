import { useState } from 'react';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from '../../themes/ThemeProvider';

/** The spinner shows until a returned promise settles. */
export type RefreshHandler = () => unknown;

/** Tracks the pull itself, so that a background refetch shows no spinner. */
export function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => void refreshContent()}
        tintColor={colors.textMuted}
        colors={[colors.primaryText]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
