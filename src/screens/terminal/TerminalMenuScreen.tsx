import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import Siren from 'lucide-react-native/icons/siren';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { ScrollColumn } from '../../components/layout/ScrollColumn';
import { StackScreen } from '../../components/layout/StackScreen';
import { TwoPanes } from '../../components/layout/TwoPanes';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { IdleSheet } from '../../components/sheets/IdleSheet';
import { useIdleTimeout } from '../../hooks/kiosk/useIdleTimeout';
import { useReturnHome } from '../../hooks/kiosk/useReturnHome';
import { useTerminalValue } from '../../hooks/terminal/useTerminalState';
import { useAppDispatch } from '../../hooks/useStore';
import { kioskExited } from '../../redux/slices/sessionSlice';
import type { QueueItem } from '../../services/sync/queueItem';
import { useLayoutSize } from '../../themes/useLayoutSize';
import { DiscardItemSheet } from './DiscardItemSheet';
import { SyncStatusCard } from './SyncStatusCard';
import { UnsentItemList } from './UnsentItemList';

function TerminalOverview(): ReactElement {
  const { t } = useTranslation('terminal');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return (
    <>
      <SyncStatusCard />
      <RowGroup>
        <ListRow
          hasChevron
          icon={Siren}
          title={t('menu.rollCall')}
          subtitle={t('menu.rollCallHint')}
          onPress={() => navigation.navigate('RollCall')}
        />
        <ListRow
          hasChevron
          icon={LogIn}
          title={t('menu.signIn')}
          subtitle={t('menu.signInHint')}
          onPress={() => dispatch(kioskExited())}
        />
      </RowGroup>
    </>
  );
}

export function TerminalMenuScreen(): ReactElement {
  const { t } = useTranslation('terminal');
  const { isWide, isLandscape } = useLayoutSize();
  const hasTwoPanes = isWide && isLandscape;
  const label = useTerminalValue('label');
  const returnHome = useReturnHome();
  const { remainingSeconds, resetTimer } = useIdleTimeout(returnHome);
  const [itemToDiscard, setItemToDiscard] = useState<QueueItem | null>(null);
  const kioskButton = <Button label={t('menu.backToKiosk')} onPress={returnHome} />;

  return (
    <View style={styles.screen} onTouchStart={resetTimer}>
      <StackScreen
        width={hasTwoPanes ? 'wide' : 'column'}
        eyebrow={label ?? undefined}
        title={t('menu.title')}
        footer={!hasTwoPanes && kioskButton}
        onBack={returnHome}
      >
        {hasTwoPanes ? (
          <TwoPanes
            list={
              <ScrollColumn>
                <TerminalOverview />
                {kioskButton}
              </ScrollColumn>
            }
            detail={<UnsentItemList onDiscard={setItemToDiscard} />}
          />
        ) : (
          <UnsentItemList header={<TerminalOverview />} onDiscard={setItemToDiscard} />
        )}
      </StackScreen>
      {remainingSeconds !== null && (
        <IdleSheet remainingSeconds={remainingSeconds} onContinue={resetTimer} />
      )}
      {remainingSeconds === null && itemToDiscard && (
        <DiscardItemSheet item={itemToDiscard} onClose={() => setItemToDiscard(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
