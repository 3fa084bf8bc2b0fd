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
      <Svg width={size} height={size} viewBox="0 0 84 84">
        <Rect x={2} y={5} width={80} height={16} rx={6} fill={colors.primary} />
        <Rect x={11} y={27} width={12} height={52} rx={5} fill={colors.text} />
        <Rect x={61} y={27} width={12} height={52} rx={5} fill={colors.text} />
        <Circle cx={42} cy={44} r={9} fill={colors.primary} />
        <Path d="M28.5 79v-8a13.5 13.5 0 0 1 27 0v8z" fill={colors.primary} />
      </Svg>
    </View>
  );
}
