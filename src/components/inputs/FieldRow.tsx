import { Children, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '../feedback/ErrorText';

interface FieldRowProps {
  /** Concerns the fields together, and takes the whole width. */
  error?: string;
  children: ReactElement[];
}

/** Places fields side by side at equal widths. */
export function FieldRow({ error, children }: FieldRowProps): ReactElement {
  return (
    <View style={styles.group}>
      <View style={styles.row}>
        {Children.map(children, field => (
          <View style={styles.field}>{field}</View>
        ))}
      </View>
      {error !== undefined && <ErrorText error={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  row: { flexDirection: 'row', gap: 12 },
  field: { flex: 1 },
});
