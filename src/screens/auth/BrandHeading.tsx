import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '../../components/display/Logo';
import { Text } from '../../components/text/Text';

export function BrandHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <Logo size={88} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 4, paddingBottom: 16 },
  title: { marginTop: 12 },
});
