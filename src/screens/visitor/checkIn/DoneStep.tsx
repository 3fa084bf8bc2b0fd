import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { IconText } from '../../../components/display/IconText';
import { RingedCircle } from '../../../components/display/RingedCircle';
import { Entrance } from '../../../components/feedback/Entrance';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { ScrollColumn } from '../../../components/layout/ScrollColumn';
import { Text } from '../../../components/text/Text';
import type { CheckInReceipt } from '../../../hooks/visitor/useCheckIn';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { CheckInProgress } from './CheckInProgress';
import { VisitPass } from './VisitPass';

interface DoneStepProps {
  receipt: CheckInReceipt;
  onDone: () => void;
}

export function DoneStep({ receipt, onDone }: DoneStepProps): ReactElement {
  const { t } = useTranslation(['visitor', 'common']);
  const { isLandscape, isTablet, gutter } = useLayoutSize();
  const { isOffline, faceCheckout } = receipt;
  const title = t(isOffline ? 'done.offlineTitle' : 'done.title');
  const align = isLandscape ? undefined : 'center';
  useAnnouncement(title);

  const doneButton = (
    <Button
      size="kiosk"
      label={t('common:actions.done')}
      onPress={onDone}
      style={styles.doneButton}
    />
  );

  return (
    <View style={[styles.step, { paddingBottom: gutter }]}>
      <CheckInProgress step="done" />
      <ScrollColumn isCentered contentStyle={styles.content}>
        <View
          style={[
            styles.layout,
            isTablet && styles.tabletLayout,
            isLandscape && styles.landscapeLayout,
          ]}
        >
          <View
            style={[
              styles.instructions,
              isTablet && styles.tabletInstructions,
              !isLandscape && styles.centered,
            ]}
          >
            {isTablet && (
              <Entrance initialScale={0.5}>
                <RingedCircle
                  icon={isOffline ? ConciergeBell : Check}
                  color={isOffline ? 'warning' : 'primary'}
                  size={96}
                />
              </Entrance>
            )}
            <Text
              role="heading"
              variant="heading"
              align={align}
              style={isTablet ? styles.tabletTitle : styles.phoneTitle}
            >
              {title}
            </Text>
            <Text variant={isTablet ? 'lead' : 'body'} color="textMuted" align={align}>
              {t(isOffline ? 'done.offlineMessage' : 'done.message')}
            </Text>
            <View style={styles.notes}>
              <IconText icon={Camera} color="text" text={t('done.keepCode')} />
              {faceCheckout === 'enabled' && (
                <IconText icon={ScanFace} color="text" text={t('done.faceCheckoutEnabled')} />
              )}
              {faceCheckout === 'failed' && (
                <IconText icon={ScanFace} color="warning" text={t('done.faceCheckoutFailed')} />
              )}
            </View>
            {isLandscape && doneButton}
          </View>
          <Entrance initialOffsetY={32} style={styles.passColumn}>
            <VisitPass receipt={receipt} />
          </Entrance>
        </View>
      </ScrollColumn>
      {!isLandscape && <View style={styles.passColumn}>{doneButton}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, alignSelf: 'center', gap: 16, width: '100%', maxWidth: 940 },
  content: { paddingBottom: 0 },
  layout: { alignItems: 'center', gap: 16 },
  tabletLayout: { gap: 28 },
  landscapeLayout: { flexDirection: 'row', justifyContent: 'space-between', gap: 64 },
  instructions: { flexShrink: 1, alignItems: 'flex-start', gap: 8, maxWidth: '100%' },
  tabletInstructions: { gap: 16 },
  centered: { alignItems: 'center' },
  phoneTitle: { fontSize: 24, lineHeight: 34 },
  tabletTitle: { fontSize: 48, lineHeight: 62 },
  notes: { gap: 8, maxWidth: '100%', paddingBottom: 8 },
  passColumn: { alignSelf: 'center', width: '100%', maxWidth: 392 },
  doneButton: { minWidth: 220 },
});
