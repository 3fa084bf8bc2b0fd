import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../themes/ThemeProvider';
import { RADII } from '../../themes/tokens';
import { RowGroup } from '../lists/RowGroup';

const TITLE_WIDTHS = ['55%', '40%', '65%'] as const;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function Skeleton({
  width = '100%',
  height,
  borderRadius = RADII.badge,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);

  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.neutralTint }, pulseStyle]}
    />
  );
}

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('query.loading')} style={styles.list}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_unused, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={44} height={44} borderRadius={RADII.full} />
            <View style={styles.lines}>
              <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={14} />
              <Skeleton width="30%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  lines: { flex: 1, gap: 8 },
});
