import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_BOTTOM_PADDING } from '../../themes/tokens';
import { useLayoutSize } from '../../themes/useLayoutSize';

interface TwoPanesProps {
  list: ReactNode;
  /** Rendered only on a wide screen. On a narrow one, the caller navigates to the detail. */
  detail: ReactNode;
}

export function TwoPanes({ list, detail }: TwoPanesProps): ReactElement {
  const { isWide } = useLayoutSize();
  return (
    <View style={styles.panes}>
      <View style={[styles.list, isWide && styles.wideList]}>{list}</View>
      {isWide && <View style={styles.detail}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: 24 },
  list: { flex: 2, gap: 12 },
  wideList: { minWidth: 340 },
  detail: { flex: 3, paddingBottom: CONTENT_BOTTOM_PADDING },
});
