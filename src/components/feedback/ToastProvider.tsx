import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../themes/createThemedStyles';
import type { Tone } from '../../themes/theme';
import { MAX_WIDTHS, RADII } from '../../themes/tokens';
import { IconText } from '../display/IconText';
import { TONE_ICONS } from './Banner';
import { Entrance } from './Entrance';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 4000;
const TAB_BAR_CLEARANCE = 108;

type ShowToast = (message: string, tone?: Tone) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: Tone } | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => setToast({ message, tone }),
    [],
  );
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.overlay, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}>
          <Entrance
            key={toast.message}
            accessible
            role="status"
            initialOffsetY={16}
            style={[styles.toast, toast.tone === 'danger' && styles.dangerToast]}
          >
            <IconText
              icon={TONE_ICONS[toast.tone]}
              text={toast.message}
              variant="bodyStrong"
              color="background"
            />
          </Entrance>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    left: 20,
    right: 20,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: MAX_WIDTHS.form,
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: RADII.sheet,
    backgroundColor: colors.text,
  },
  dangerToast: { backgroundColor: colors.danger },
}));
