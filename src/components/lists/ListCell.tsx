import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../layout/Card';
import { Divider } from '../layout/Divider';

/** `grouped` joins the rows into one card; `cards` spaces items that draw their own card. */
export type ListVariant = 'grouped' | 'cards';

interface ListCellProps {
  variant: ListVariant;
  index: number;
  itemCount: number;
  children: ReactNode;
}

export function ListCell({ variant, index, itemCount, children }: ListCellProps): ReactElement {
  if (variant === 'cards') {
    return <View style={index > 0 && styles.spaced}>{children}</View>;
  }
  return (
    <Card
      isPadded={false}
      style={[index > 0 && styles.joinedAbove, index < itemCount - 1 && styles.joinedBelow]}
    >
      {index > 0 && <Divider inset={16} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingTop: 8 },
  joinedAbove: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
