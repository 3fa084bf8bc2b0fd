import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../themes/createThemedStyles';

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.line, { marginHorizontal: inset }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.border },
}));
