import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES } from '../../themes/theme';
import type { Tone } from '../../themes/theme';
import { useTheme } from '../../themes/ThemeProvider';
import { RADII } from '../../themes/tokens';
import { Icon } from '../display/Icon';
import type { IconSource } from '../display/Icon';
import { Text } from '../text/Text';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message?: string;
  tone?: Tone;
  /** Sizes the text for reading at arm's length. */
  isLarge?: boolean;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'success',
  isLarge = false,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { text, tint } = TONES[tone];
  return (
    <View style={styles.state}>
      <View style={styles.illustration}>
        <View style={[styles.circle, styles.outerCircle, { backgroundColor: colors[tint] }]} />
        <View style={[styles.circle, styles.innerCircle, { backgroundColor: colors[text] }]} />
        <Icon icon={icon} size={48} color={text} />
      </View>
      <Text role="heading" variant={isLarge ? 'title' : 'heading'} weight="medium" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant={isLarge ? 'lead' : 'body'} color="textMuted" align="center">
          {message}
        </Text>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 8,
    width: '100%',
    maxWidth: 440,
    padding: 16,
  },
  illustration: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 152,
    height: 152,
    marginBottom: 12,
  },
  circle: { position: 'absolute', borderRadius: RADII.full },
  outerCircle: { inset: 0, opacity: 0.6 },
  innerCircle: { inset: 24, opacity: 0.14 },
  actions: { gap: 12, paddingTop: 16 },
});
