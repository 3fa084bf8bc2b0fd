import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../themes/createThemedStyles';
import { MAX_WIDTHS } from '../../themes/tokens';
import { useLayoutSize } from '../../themes/useLayoutSize';

export type ScreenWidth = keyof typeof MAX_WIDTHS;

interface ScreenFrameProps {
  width: ScreenWidth;
  /** Drawn edge to edge behind the content. */
  backdrop?: ReactNode;
  children: ReactNode;
}

/** The root of every screen: a centred column clear of the safe areas and the keyboard. */
export function ScreenFrame({ width, backdrop, children }: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gutter, isTablet } = useLayoutSize();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const padding = {
    paddingTop: insets.top + (isTablet ? 24 : 12),
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left + gutter,
    paddingRight: insets.right + gutter,
  };
  return (
    // Android needs the padding too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {backdrop}
      <View style={[styles.safeArea, padding]}>
        <View style={[styles.column, { maxWidth: MAX_WIDTHS[width] }]}>{children}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  safeArea: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', gap: 12 },
}));
