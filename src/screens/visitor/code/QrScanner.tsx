import { useIsFocused } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CameraNotice } from '../../../components/camera/CameraNotice';
import { Icon } from '../../../components/display/Icon';
import { Text } from '../../../components/text/Text';
import type { CameraAccess } from '../../../hooks/useCameraAccess';
import { useDevice } from '../../../hooks/useServices';
import { createThemedStyles } from '../../../themes/createThemedStyles';
import { useTheme } from '../../../themes/ThemeProvider';
import { RADII } from '../../../themes/tokens';
import { useLayoutSize } from '../../../themes/useLayoutSize';

/** The four corners of a square, in a view box of 100 by 100. */
const VIEWFINDER_PATH =
  'M14 30V20q0-6 6-6h10 M70 14h10q6 0 6 6v10 M86 70v10q0 6-6 6H70 M30 86H20q-6 0-6-6V70';

export interface QrScannerProps {
  cameraAccess: CameraAccess;
  onQrCode: (text: string) => void;
}

export function QrScanner({ cameraAccess, onQrCode }: QrScannerProps): ReactElement {
  const { t } = useTranslation('visitor');
  const styles = useStyles();
  const { colors } = useTheme();
  const { isTablet } = useLayoutSize();
  const { camera } = useDevice();
  const isFocused = useIsFocused();
  const { status, reportError, retryCamera } = cameraAccess;

  if (status === 'denied' || status === 'broken') {
    return (
      <CameraNotice
        isKiosk
        status={status}
        message={t('code.cameraUnavailable')}
        onRetry={retryCamera}
      />
    );
  }
  return (
    <View style={styles.scanner}>
      <View style={[styles.viewfinder, !isTablet && styles.phoneViewfinder]}>
        {status === 'ready' && isFocused && (
          <camera.View onQrCode={onQrCode} onError={reportError} style={StyleSheet.absoluteFill} />
        )}
        {/* Without the symbol, the frame around the visitor's face suggests face recognition. */}
        <View style={styles.symbol}>
          <Icon icon={QrCode} size={isTablet ? 200 : 112} color="qrBackground" />
        </View>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path
              d={VIEWFINDER_PATH}
              fill="none"
              stroke={colors.primary}
              strokeWidth={1.6}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
      <Text variant={isTablet ? 'lead' : 'body'} align="center">
        {t('code.scan')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scanner: { alignItems: 'center', gap: 16 },
  viewfinder: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: RADII.kioskAction,
    backgroundColor: colors.input,
    overflow: 'hidden',
  },
  symbol: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.qrForeground,
    opacity: 0.5,
  },
  phoneViewfinder: { width: 240 },
}));
