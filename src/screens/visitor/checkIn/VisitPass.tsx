import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';
import Svg, { Line } from 'react-native-svg';

import { Avatar } from '../../../components/display/Avatar';
import { Card } from '../../../components/layout/Card';
import { Text } from '../../../components/text/Text';
import type { CheckInReceipt } from '../../../hooks/visitor/useCheckIn';
import { encodeJpegUri } from '../../../services/api/jpegUri';
import { createThemedStyles } from '../../../themes/createThemedStyles';
import { useTheme } from '../../../themes/ThemeProvider';
import { RADII } from '../../../themes/tokens';
import { useFontScale } from '../../../themes/useFontScale';
import { useLayoutSize } from '../../../themes/useLayoutSize';

/** A visit code fits the smallest QR symbol. Whole points per module keep its edges sharp. */
const QR_MODULE_COUNT = 21;
const MAX_LARGE_NAME_LENGTH = 24;

export function VisitPass({ receipt }: { receipt: CheckInReceipt }): ReactElement {
  const { t } = useTranslation('visitor');
  const styles = useStyles();
  const { colors } = useTheme();
  const { isTablet } = useLayoutSize();
  const fontScale = useFontScale();
  // With large text on a phone, the photo would push the QR code off the screen.
  const isPhotoShown = isTablet || fontScale === 1;
  const { code, jpeg, hostName: host } = receipt;
  const { name, company } = receipt.details;
  const photoUri = useMemo(() => jpeg && encodeJpegUri(jpeg), [jpeg]);

  return (
    <Card style={[styles.pass, isTablet && styles.tabletPass]}>
      {isPhotoShown && <Avatar name={name} photoUri={photoUri} size={isTablet ? 112 : 64} />}
      <View style={styles.section}>
        <Text
          variant={isTablet && name.length <= MAX_LARGE_NAME_LENGTH ? 'title' : 'heading'}
          align="center"
          numberOfLines={3}
        >
          {name}
        </Text>
        <Text
          variant={isTablet ? 'body' : 'caption'}
          color="textMuted"
          align="center"
          numberOfLines={4}
        >
          {company ? t('done.companyAndHost', { company, host }) : t('done.host', { host })}
        </Text>
      </View>
      <Svg width="100%" height={2}>
        <Line
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.border}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      </Svg>
      <View style={styles.section}>
        <Text color="textMuted" align="center">
          {t('code.visitCode')}
        </Text>
        <Text
          variant="display"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.code, isTablet && styles.tabletCode]}
        >
          {code}
        </Text>
        <View accessible role="img" aria-label={t('done.qrCode', { code })} style={styles.qrCode}>
          <QrCode
            value={code}
            size={QR_MODULE_COUNT * (isTablet ? 7 : 5)}
            color={colors.qrForeground}
            backgroundColor={colors.qrBackground}
          />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pass: { alignItems: 'center', gap: 8, borderRadius: RADII.kioskAction },
  tabletPass: { gap: 16, padding: 28 },
  section: { alignSelf: 'stretch' },
  code: { letterSpacing: 2 },
  tabletCode: { fontSize: 48, lineHeight: 64 },
  qrCode: {
    alignSelf: 'center',
    marginTop: 4,
    padding: 16,
    borderRadius: RADII.card,
    backgroundColor: colors.qrBackground,
  },
}));
