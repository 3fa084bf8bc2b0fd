import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollColumn } from '../../../components/layout/ScrollColumn';
import { KioskHeading } from '../../../components/text/KioskHeading';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { QrScanner, type QrScannerProps } from './QrScanner';

interface CodeEntryLayoutProps extends QrScannerProps {
  title: string;
  message: string;
  /** The code field and its buttons. */
  children: ReactNode;
}

/** The field comes before the scanner, so that the keyboard does not cover it in portrait. */
export function CodeEntryLayout({
  title,
  message,
  children,
  ...scannerProps
}: CodeEntryLayoutProps): ReactElement {
  const { isLandscape, gutter } = useLayoutSize();
  return (
    <ScrollColumn isCentered contentStyle={{ paddingBottom: gutter }}>
      <View style={[styles.layout, { gap: gutter }, isLandscape && styles.landscapeLayout]}>
        <View style={[styles.column, styles.form]}>
          <KioskHeading isCentered={!isLandscape} title={title} message={message} />
          <View style={styles.controls}>{children}</View>
        </View>
        <View style={[styles.column, styles.scanner]}>
          <QrScanner {...scannerProps} />
        </View>
      </View>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  layout: { alignItems: 'center' },
  landscapeLayout: { flexDirection: 'row', justifyContent: 'space-evenly' },
  column: { flexShrink: 1, width: '100%' },
  form: { gap: 24, maxWidth: 500 },
  scanner: { maxWidth: 420 },
  controls: { gap: 16 },
});
