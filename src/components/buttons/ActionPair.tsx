import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';

interface ActionPairProps {
  destructive: ComponentProps<typeof Button>;
  primary: ComponentProps<typeof Button>;
}

export function ActionPair({ destructive, primary }: ActionPairProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button {...destructive} isDestructive variant="outline" style={styles.destructive} />
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 12 },
  destructive: { flexGrow: 1 },
  primary: { flexGrow: 4 },
});
