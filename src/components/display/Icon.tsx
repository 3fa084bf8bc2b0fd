import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../themes/colors';
import { useTheme } from '../../themes/ThemeProvider';

export type IconSource = LucideIcon;

interface IconProps {
  icon: IconSource;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or control beside it carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
