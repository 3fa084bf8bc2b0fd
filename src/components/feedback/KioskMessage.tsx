import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RingedCircle } from '../display/RingedCircle';
import { Entrance } from './Entrance';
import { useAnnouncement } from './useAnnouncement';
import { ScrollColumn } from '../layout/ScrollColumn';
import { KioskHeading } from '../text/KioskHeading';
import { MAX_WIDTHS } from '../../themes/tokens';
import { useLayoutSize } from '../../themes/useLayoutSize';

interface KioskMessageProps extends Omit<ComponentProps<typeof RingedCircle>, 'size'> {
  title: string;
  message: string;
  /** Buttons for the next step. */
  children: ReactNode;
}

/** An outcome that fills a kiosk screen. */
export function KioskMessage({
  icon,
  color,
  title,
  message,
  children,
}: KioskMessageProps): ReactElement {
  const { isTablet } = useLayoutSize();
  useAnnouncement(title);
  return (
    <ScrollColumn isCentered contentStyle={styles.content}>
      <Entrance initialScale={0.6}>
        <RingedCircle icon={icon} color={color} size={isTablet ? 160 : 120} />
      </Entrance>
      <KioskHeading title={title} message={message} />
      <View style={styles.actions}>{children}</View>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: 28,
    width: '100%',
    maxWidth: MAX_WIDTHS.form,
  },
  actions: { gap: 12, width: '100%', maxWidth: 360 },
});
