import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES } from '../../themes/theme';
import type { Tone } from '../../themes/theme';
import { useTheme } from '../../themes/ThemeProvider';
import { RADII, TOUCH_TARGET } from '../../themes/tokens';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../display/Icon';
import type { IconSource } from '../display/Icon';
import { Text } from '../text/Text';
import { useAnnouncement } from './useAnnouncement';

export const TONE_ICONS: Record<Tone, IconSource> = {
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: IconSource;
  action?: { label: string; onPress: () => void };
  isCentered?: boolean;
}

export function Banner({
  message,
  detail,
  tone = 'danger',
  icon = TONE_ICONS[tone],
  action,
  isCentered,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { text, tint } = TONES[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[tint] }]}>
      <View
        accessible
        role={isAlert ? 'alert' : 'status'}
        style={[styles.content, isCentered && styles.centered]}
      >
        <Icon icon={icon} color={text} />
        <View style={styles.texts}>
          <Text variant="label" color={text}>
            {message}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color={text}>
              {detail}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" weight="bold">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, borderRadius: RADII.input },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  centered: { justifyContent: 'center' },
  texts: { flexShrink: 1 },
  action: { minWidth: TOUCH_TARGET.staff, maxWidth: '40%', justifyContent: 'center' },
});
