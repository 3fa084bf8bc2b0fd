import { useSafeAreaFrame } from 'react-native-safe-area-context';

const TABLET_MIN_SIDE = 600;
const TWO_PANE_MIN_WIDTH = 800;

interface LayoutSize {
  width: number;
  height: number;
  isTablet: boolean;
  /** There is room for two panes. */
  isWide: boolean;
  isLandscape: boolean;
  /** Horizontal padding of a screen. */
  gutter: number;
}

export function useLayoutSize(): LayoutSize {
  const { width, height } = useSafeAreaFrame();
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
  return {
    width,
    height,
    isTablet,
    isWide: isTablet && width >= TWO_PANE_MIN_WIDTH,
    isLandscape: width > height,
    gutter: isTablet ? 36 : 20,
  };
}
