import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../../themes/colors';
import { useFonts, useTheme } from '../../themes/ThemeProvider';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../themes/tokens';
import type { FONTS, TextVariant } from '../../themes/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof FONTS;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { weight: defaultWeight, fontSize, lineHeight } = TYPOGRAPHY[variant];
  const fontFamily = useFonts()[weight ?? defaultWeight];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        { fontFamily, fontSize, lineHeight, color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
