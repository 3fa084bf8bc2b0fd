import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../themes/ThemeProvider';

export function Logo({ size = 84 }: { size?: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('appName')}>
      <Svg width={size} height={size} viewBox="3 3 42 42">
        <Rect x={3} y={5} width={42} height={8} rx={3} fill={colors.primary} />
        <Rect x={8} y={16} width={6} height={27} rx={3} fill={colors.text} />
        <Rect x={34} y={16} width={6} height={27} rx={3} fill={colors.text} />
        <Circle cx={24} cy={25} r={4.6} fill={colors.primary} />
        <Path d="M17 43v-4a7 7 0 0 1 14 0v4z" fill={colors.primary} />
      </Svg>
    </View>
  );
}
