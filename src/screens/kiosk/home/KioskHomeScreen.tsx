import { useNavigation } from '@react-navigation/native';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import IdCard from 'lucide-react-native/icons/id-card';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KioskAction } from '../../../components/buttons/KioskAction';
import { KioskScreen } from '../../../components/layout/KioskScreen';
import { ScrollColumn } from '../../../components/layout/ScrollColumn';
import { useCameraAccess } from '../../../hooks/useCameraAccess';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { HomeClock } from './HomeClock';
import { HomeHeader } from './HomeHeader';
import { SyncNotice } from './SyncNotice';

export function KioskHomeScreen(): ReactElement {
  const { t } = useTranslation('kiosk');
  const navigation = useNavigation();
  const { isLandscape, isTablet, gutter } = useLayoutSize();
  // This also requests the permission while the admin who started the kiosk is still present.
  const isCameraDenied = useCameraAccess().status === 'denied';

  return (
    <KioskScreen glow={isLandscape ? { x: 0.12, y: 0.95 } : { x: 0, y: 0.25 }}>
      <HomeHeader />
      <ScrollColumn contentStyle={{ paddingBottom: gutter }}>
        <View style={[styles.body, isLandscape && styles.landscapeBody]}>
          <View style={[styles.clock, isLandscape && styles.landscapeClock]}>
            <HomeClock />
          </View>
          <View style={[styles.actions, isLandscape && styles.landscapeActions]}>
            <KioskAction
              icon={isCameraDenied ? Grid3x3 : ScanFace}
              title={t('home.employeeTitle')}
              message={t(isCameraDenied ? 'home.employeePinMessage' : 'home.employeeMessage')}
              onPress={() => navigation.navigate('FaceClock')}
            />
            <KioskAction
              variant="inverse"
              icon={IdCard}
              title={t('home.visitorTitle')}
              message={t(isTablet ? 'home.visitorMessage' : 'home.visitorShortMessage')}
              onPress={() => navigation.navigate('VisitorMenu')}
            />
          </View>
        </View>
        <SyncNotice />
      </ScrollColumn>
    </KioskScreen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: 24, paddingTop: 12 },
  landscapeBody: { flexDirection: 'row' },
  clock: { flexGrow: 1, justifyContent: 'center' },
  landscapeClock: { flexGrow: 5, flexBasis: 0 },
  actions: { flexGrow: 1, gap: 16 },
  landscapeActions: { flexGrow: 4, flexBasis: 0 },
});
