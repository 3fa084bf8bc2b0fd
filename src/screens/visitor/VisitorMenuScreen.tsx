import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KioskAction } from '../../components/buttons/KioskAction';
import { ScrollColumn } from '../../components/layout/ScrollColumn';
import { KioskHeading } from '../../components/text/KioskHeading';
import { useIdleTimeout } from '../../hooks/kiosk/useIdleTimeout';
import { useReturnHome } from '../../hooks/kiosk/useReturnHome';
import { useKioskSite } from '../../hooks/terminal/useTerminalState';
import { useLayoutSize } from '../../themes/useLayoutSize';
import { VisitorFrame } from './VisitorFrame';

export function VisitorMenuScreen(): ReactElement {
  const { t } = useTranslation('visitor');
  const navigation = useNavigation();
  const site = useKioskSite();
  const returnHome = useReturnHome();
  const idleTimeout = useIdleTimeout(returnHome);
  const { isLandscape, gutter } = useLayoutSize();
  const columnStyle = [styles.tiles, isLandscape && styles.landscapeColumn];

  return (
    <VisitorFrame idleTimeout={idleTimeout} title={site.name} onBack={returnHome}>
      <ScrollColumn contentStyle={[styles.content, { paddingBottom: gutter }]}>
        <KioskHeading isCentered={false} title={t('menu.title')} />
        <View style={[styles.tiles, isLandscape && styles.landscapeTiles]}>
          <View style={columnStyle}>
            <KioskAction
              icon={LogIn}
              title={t('menu.checkIn')}
              message={t('menu.checkInMessage')}
              onPress={() => navigation.navigate('VisitorCheckIn', { invitation: null })}
            />
          </View>
          <View style={columnStyle}>
            <KioskAction
              variant="inverse"
              icon={QrCode}
              title={t('menu.invitation')}
              message={t('menu.invitationMessage')}
              onPress={() => navigation.navigate('InvitationEntry')}
            />
            <KioskAction
              variant="surface"
              icon={LogOut}
              title={t('menu.checkOut')}
              message={t('menu.checkOutMessage')}
              onPress={() => navigation.navigate('CodeCheckout')}
            />
          </View>
        </View>
      </ScrollColumn>
    </VisitorFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 12 },
  tiles: { flexGrow: 1, gap: 16 },
  landscapeTiles: { flexDirection: 'row' },
  landscapeColumn: { flexBasis: 0 },
});
