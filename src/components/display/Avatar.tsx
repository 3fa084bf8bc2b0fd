import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { getInitials } from '../../services/text/initials';
import { useTheme } from '../../themes/ThemeProvider';
import { RADII } from '../../themes/tokens';
import { Text } from '../text/Text';

interface AvatarProps {
  name: string;
  photoUri?: string | null;
  size?: number;
  shape?: 'circle' | 'square';
}

function hashName(name: string): number {
  return Array.from(name).reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 65521, 0);
}

export function Avatar({ name, photoUri, size = 44, shape = 'circle' }: AvatarProps): ReactElement {
  const { avatarColors } = useTheme();
  const { background, text } = avatarColors[hashName(name) % avatarColors.length];
  const borderRadius = shape === 'circle' ? size / 2 : RADII.card;
  return (
    <View
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius, backgroundColor: background },
      ]}
    >
      {photoUri ? (
        <Image
          accessible
          aria-label={name}
          source={{ uri: photoUri }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text
          aria-hidden
          weight="bold"
          allowFontScaling={false}
          style={{ color: text, fontSize: size * 0.36, lineHeight: size * 0.56 }}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
