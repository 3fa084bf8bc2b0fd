import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../text/Text';

export interface ControlLabelProps {
  label: string;
  description?: string;
}

/** The text beside a checkbox or a switch. It is never truncated. */
export function ControlLabel({ label, description }: ControlLabelProps): ReactElement {
  return (
    <View style={styles.texts}>
      <Text variant="bodyStrong">{label}</Text>
      {description !== undefined && (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
