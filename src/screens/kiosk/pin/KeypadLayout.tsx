import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '../../../components/feedback/ErrorText';
import { ScrollColumn } from '../../../components/layout/ScrollColumn';
import { KioskHeading } from '../../../components/text/KioskHeading';
import { useLayoutSize } from '../../../themes/useLayoutSize';

interface KeypadLayoutProps {
  title: string;
  message?: string;
  /** Shows what has been typed. */
  entry: ReactNode;
  error?: string;
  /** The keypad and its buttons. */
  children: ReactNode;
}

/** The prompt is above the keypad in portrait, and beside it in landscape. */
export function KeypadLayout({
  title,
  message,
  entry,
  error,
  children,
}: KeypadLayoutProps): ReactElement {
  const { isLandscape, isTablet } = useLayoutSize();
  return (
    <ScrollColumn contentStyle={!isTablet && styles.phoneContent}>
      <View style={[styles.layout, isLandscape && styles.landscapeLayout]}>
        <View
          style={[
            styles.column,
            styles.prompt,
            isTablet ? styles.tabletPrompt : styles.phonePrompt,
          ]}
        >
          <KioskHeading title={title} message={message} />
          <View style={styles.entry}>{entry}</View>
          <View style={styles.error}>
            <ErrorText error={error} variant={isTablet ? 'bodyStrong' : 'label'} />
          </View>
        </View>
        <View style={styles.column}>{children}</View>
      </View>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  phoneContent: { paddingBottom: 16 },
  layout: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
  landscapeLayout: { flexDirection: 'row', justifyContent: 'space-evenly' },
  column: { flexShrink: 1, gap: 12, width: '100%', maxWidth: 420 },
  prompt: { justifyContent: 'center', gap: 8 },
  tabletPrompt: { minHeight: 260, gap: 16 },
  phonePrompt: { flexGrow: 1 },
  entry: { justifyContent: 'center', minHeight: 64 },
  // The space is reserved, so that the keys do not move when an error appears.
  error: { alignItems: 'center', minHeight: 24 },
});
