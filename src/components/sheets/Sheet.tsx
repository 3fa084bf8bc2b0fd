import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../themes/createThemedStyles';
import { MAX_WIDTHS, RADII } from '../../themes/tokens';
import type { TOUCH_TARGET } from '../../themes/tokens';
import { useLayoutSize } from '../../themes/useLayoutSize';
import { IconButton } from '../buttons/IconButton';
import { Entrance } from '../feedback/Entrance';
import { ControlFillContext } from '../layout/controlFill';
import { Text } from '../text/Text';
import { useIsPresentable } from './useIsPresentable';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called by the close button, the backdrop and the Android back button. */
  onClose: () => void;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Gives the sheet its full height and no scroll view, for content that is a virtualised list. */
  hasList?: boolean;
  size?: keyof typeof TOUCH_TARGET;
  children?: ReactNode;
}

/**
 * A bottom sheet that is open while mounted. iOS presents one modal per parent, so a sheet that
 * opens over another must be rendered among that sheet's children, and must close before it.
 */
export function Sheet({
  title,
  subtitle,
  onClose,
  footer,
  hasList = false,
  size,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayoutSize();
  const bottomSpacing = isTablet
    ? { marginBottom: insets.bottom + 16 }
    : { paddingBottom: insets.bottom + 16 };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={useIsPresentable()}
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + 24 }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Entrance
          initialOffsetY={160}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isTablet && styles.floatingSheet,
            hasList && styles.fullHeight,
            bottomSpacing,
          ]}
        >
          <ControlFillContext value="input">
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text role="heading" variant="heading" numberOfLines={3}>
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text variant="caption" color="textMuted">
                    {subtitle}
                  </Text>
                )}
              </View>
              <IconButton icon={X} size={size} label={t('actions.close')} onPress={onClose} />
            </View>
            {hasList ? (
              <View style={[styles.content, styles.fullHeight]}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </ControlFillContext>
        </Entrance>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
    overflow: 'hidden',
  },
  sheet: {
    flexShrink: 1,
    gap: 16,
    width: '100%',
    maxWidth: MAX_WIDTHS.form,
    paddingTop: 20,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.sheet,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  floatingSheet: { paddingBottom: 20, borderRadius: RADII.sheet },
  fullHeight: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 20 },
  titles: { flex: 1 },
  content: { gap: 16, paddingHorizontal: 20 },
  footer: { gap: 12, paddingTop: 4, paddingHorizontal: 20 },
}));
