import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/lists/RowGroup';
import { SectionHeader } from '../../components/text/SectionHeader';

export function SettingsSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
});
