import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { OvalGuide } from '../../../components/camera/OvalGuide';
import { Checkbox } from '../../../components/inputs/Checkbox';
import { Card } from '../../../components/layout/Card';
import { ScrollColumn } from '../../../components/layout/ScrollColumn';
import { KioskHeading } from '../../../components/text/KioskHeading';
import { encodeJpegUri } from '../../../services/api/jpegUri';
import { useLayoutSize } from '../../../themes/useLayoutSize';

interface PhotoReviewProps {
  jpeg: Uint8Array;
  hasFaceConsent: boolean;
  onFaceConsentChange: (hasFaceConsent: boolean) => void;
  onRetake: () => void;
  onContinue: () => void;
}

export function PhotoReview({
  jpeg,
  hasFaceConsent,
  onFaceConsentChange,
  onRetake,
  onContinue,
}: PhotoReviewProps): ReactElement {
  const { t } = useTranslation(['visitor', 'common']);
  const { isLandscape, gutter } = useLayoutSize();
  const source = useMemo(() => ({ uri: encodeJpegUri(jpeg) }), [jpeg]);

  return (
    <ScrollColumn contentStyle={{ paddingBottom: gutter }}>
      <View style={[styles.layout, isLandscape && styles.landscapeLayout]}>
        <OvalGuide progress={1}>
          <Image
            accessible
            aria-label={t('photo.label')}
            source={source}
            style={StyleSheet.absoluteFill}
          />
        </OvalGuide>
        <View style={styles.controls}>
          <KioskHeading
            isCentered={!isLandscape}
            title={t('photo.title')}
            message={t('photo.message')}
          />
          <Card style={styles.consent}>
            <Checkbox
              size="kiosk"
              label={t('photo.faceConsent')}
              description={t('photo.faceConsentDescription')}
              value={hasFaceConsent}
              onChange={onFaceConsentChange}
            />
          </Card>
          <View style={styles.actions}>
            <Button
              size="kiosk"
              variant="outline"
              icon={RotateCcw}
              label={t('photo.retake')}
              onPress={onRetake}
              style={styles.retakeButton}
            />
            <Button
              size="kiosk"
              label={t('common:actions.continue')}
              onPress={onContinue}
              style={styles.continueButton}
            />
          </View>
        </View>
      </View>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  layout: { flexGrow: 1, justifyContent: 'center', gap: 20 },
  landscapeLayout: { flexDirection: 'row', gap: 36 },
  controls: { alignSelf: 'center', gap: 20, width: '100%', maxWidth: 464 },
  consent: { paddingVertical: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  retakeButton: { flexGrow: 1 },
  continueButton: { flexGrow: 3 },
});
