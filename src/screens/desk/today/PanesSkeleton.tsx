import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListSkeleton, Skeleton } from '../../../components/feedback/Skeleton';
import { Card } from '../../../components/layout/Card';
import { TwoPanes } from '../../../components/layout/TwoPanes';
import { RADII } from '../../../themes/tokens';

export function PanesSkeleton(): ReactElement {
  return (
    <TwoPanes
      list={<ListSkeleton />}
      detail={
        <Card style={styles.card}>
          <Skeleton width={160} height={160} borderRadius={RADII.card} />
          <Skeleton width="50%" height={24} />
          <Skeleton width="70%" height={16} />
        </Card>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 16, padding: 24 },
});
