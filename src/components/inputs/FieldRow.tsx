import { Children, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Places fields side by side at equal widths. */
export function FieldRow({ children }: { children: ReactElement[] }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, field => (
        <View style={styles.field}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  field: { flex: 1 },
});
