import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_WIDTHS } from '../../themes/tokens';
import { useLayoutSize } from '../../themes/useLayoutSize';
import { Button } from '../buttons/Button';
import { Text } from '../text/Text';
import { Glow } from './Glow';
import type { GlowProps } from './Glow';
import { ScreenFrame } from './ScreenFrame';
import type { ScreenWidth } from './ScreenFrame';

export interface KioskScreenProps {
  /** The header, with `title` and `trailing`, is shown only when this is set. */
  onBack?: () => void;
  title?: string;
  trailing?: ReactNode;
  width?: ScreenWidth;
  glow?: GlowProps;
  /** Called at the start of every touch on the screen. */
  onTouch?: () => void;
  children: ReactNode;
}

export function KioskScreen({
  onBack,
  title,
  trailing,
  width = 'wide',
  glow,
  onTouch,
  children,
}: KioskScreenProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayoutSize();

  function observeTouch(): boolean {
    onTouch?.();
    return false;
  }

  return (
    <View style={styles.screen} onStartShouldSetResponderCapture={observeTouch}>
      <ScreenFrame width="wide" backdrop={glow && <Glow {...glow} />}>
        {onBack && (
          <View style={styles.header}>
            <View style={styles.leading}>
              <Button
                variant="secondary"
                size="kiosk"
                icon={ArrowLeft}
                label={t('actions.back')}
                onPress={onBack}
              />
            </View>
            {isTablet && (
              <Text variant="lead" weight="medium">
                {title}
              </Text>
            )}
            <View style={styles.trailing}>{trailing}</View>
          </View>
        )}
        <View style={[styles.body, { maxWidth: MAX_WIDTHS[width] }]}>{children}</View>
      </ScreenFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  leading: { flex: 1, alignItems: 'flex-start' },
  trailing: { flex: 1, alignItems: 'flex-end' },
  body: { flex: 1, alignSelf: 'center', width: '100%', gap: 16 },
});
