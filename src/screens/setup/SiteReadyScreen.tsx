import { useNavigation } from '@react-navigation/native';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollColumn } from '../../components/layout/ScrollColumn';
import { useCurrentSite } from '../../hooks/useSession';
import { useAppDispatch } from '../../hooks/useStore';
import { pairingOfferClosed } from '../../redux/slices/sessionSlice';

export function SiteReadyScreen(): ReactElement {
  const { t } = useTranslation('setup');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const site = useCurrentSite();

  function closeOffer(routeNames: ('StaffTabs' | 'PairTerminal')[]): void {
    navigation.reset({ routes: routeNames.map(name => ({ name })) });
    dispatch(pairingOfferClosed());
  }

  return (
    <ScreenFrame width="form">
      <ScrollColumn>
        <EmptyState
          icon={TabletSmartphone}
          title={t('ready.title', { siteName: site.name })}
          message={t('ready.message')}
        >
          <Button
            label={t('ready.pair')}
            onPress={() => closeOffer(['StaffTabs', 'PairTerminal'])}
          />
          <Button
            variant="outline"
            label={t('ready.later')}
            onPress={() => closeOffer(['StaffTabs'])}
          />
        </EmptyState>
      </ScrollColumn>
    </ScreenFrame>
  );
}
