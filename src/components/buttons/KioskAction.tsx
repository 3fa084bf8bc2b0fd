import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../themes/colors';
import { useTheme } from '../../themes/ThemeProvider';
import { RADII } from '../../themes/tokens';
import { useLayoutSize } from '../../themes/useLayoutSize';
import { Icon } from '../display/Icon';
import type { IconSource } from '../display/Icon';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  inverse: { fill: 'text', content: 'background' },
  surface: { fill: 'input', content: 'text' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface KioskActionProps {
  icon: IconSource;
  title: string;
  message: string;
  variant?: keyof typeof VARIANTS;
  onPress: () => void;
}

/** A large tile that grows to share its parent's space. */
export function KioskAction({
  icon,
  title,
  message,
  variant = 'primary',
  onPress,
}: KioskActionProps): ReactElement {
  const { colors } = useTheme();
  const { isTablet } = useLayoutSize();
  const { fill, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={message}
      onPress={() => onPress()}
      style={[styles.tile, isTablet && styles.tabletTile, { backgroundColor: colors[fill] }]}
    >
      <Icon icon={icon} size={isTablet ? 64 : 44} color={content} />
      <View style={styles.footer}>
        <View style={styles.texts}>
          <Text variant={isTablet ? 'display' : 'title'} color={content}>
            {title}
          </Text>
          <Text color={content} style={isTablet && styles.tabletMessage}>
            {message}
          </Text>
        </View>
        {isTablet && <Icon icon={ArrowRight} size={32} color={content} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 20,
    borderRadius: RADII.kioskAction,
  },
  tabletTile: { paddingHorizontal: 32, paddingVertical: 32 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1 },
  tabletMessage: { fontSize: 18, lineHeight: 26 },
});
