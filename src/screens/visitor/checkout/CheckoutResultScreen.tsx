import type { StaticScreenProps } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SplitSummary } from '../../../components/display/SplitSummary';
import { KioskMessage } from '../../../components/feedback/KioskMessage';
import { Card } from '../../../components/layout/Card';
import { KioskScreen } from '../../../components/layout/KioskScreen';
import { useKioskSite } from '../../../hooks/terminal/useTerminalState';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import type { CheckoutResult } from '../../../services/visit/visitCheckout';
import { NotSavedMessage } from '../../kiosk/result/NotSavedMessage';
import { ReturnCountdown } from '../../kiosk/result/ReturnCountdown';

const CONFIRMATION_MS = 5000;

type CheckoutResultParams = {
  visitorName: string | null;
  checkInAt: string;
  result: CheckoutResult;
};

export function CheckoutResultScreen({
  route,
}: StaticScreenProps<CheckoutResultParams>): ReactElement {
  const { t } = useTranslation('visitor');
  const { formatTime } = useTimeFormat(useKioskSite().timeZone);
  const { visitorName, checkInAt, result } = route.params;

  if (result.status === 'storageFull') {
    return <NotSavedMessage title={t('checkout.notSaved')} message={t('checkout.storageFull')} />;
  }
  return (
    <KioskScreen glow={{ x: 0.5, y: 0.3, color: 'neutralTint' }}>
      <KioskMessage
        icon={LogOut}
        color="text"
        title={t('checkout.done')}
        message={
          visitorName === null
            ? t('checkout.thanksUnnamed')
            : t('checkout.thanks', { name: visitorName })
        }
      >
        <Card>
          <SplitSummary
            isLarge
            items={[
              { label: t('checkout.arrived'), value: formatTime(checkInAt) },
              { label: t('checkout.left'), value: formatTime(result.checkOutAt) },
            ]}
          />
        </Card>
        <ReturnCountdown durationMs={CONFIRMATION_MS} color="text" />
      </KioskMessage>
    </KioskScreen>
  );
}
