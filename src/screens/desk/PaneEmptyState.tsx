import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/feedback/EmptyState';
import { Card } from '../../components/layout/Card';

export function PaneEmptyState(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <Card style={styles.card}>
      <EmptyState {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
