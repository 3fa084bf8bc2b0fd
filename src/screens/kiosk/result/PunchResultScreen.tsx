import type { StaticScreenProps } from '@react-navigation/native';
import ClockCheck from 'lucide-react-native/icons/clock-check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { KioskMessage } from '../../../components/feedback/KioskMessage';
import { KioskScreen } from '../../../components/layout/KioskScreen';
import { useReturnHome } from '../../../hooks/kiosk/useReturnHome';
import { useKioskSite } from '../../../hooks/terminal/useTerminalState';
import type { PunchResult } from '../../../services/punch/recordPunch';
import { formatSiteTime } from '../../../services/time/formatTime';
import { PunchConfirmation } from './PunchConfirmation';
import { ReturnCountdown } from './ReturnCountdown';

const ALREADY_CLOCKED_MS = 4000;
const NOT_SAVED_MS = 20_000;

export function PunchResultScreen({
  route,
}: StaticScreenProps<{ result: PunchResult }>): ReactElement {
  const { t } = useTranslation(['kiosk', 'common']);
  const { timeZone } = useKioskSite();
  const returnHome = useReturnHome();
  const { result } = route.params;

  if (result.status === 'recorded') {
    return <PunchConfirmation punch={result} />;
  }
  if (result.status === 'alreadyClocked') {
    return (
      <KioskScreen glow={{ x: 0.5, y: 0.3, color: 'warningTint' }}>
        <KioskMessage
          icon={ClockCheck}
          color="warning"
          title={t('result.alreadyClocked', { time: formatSiteTime(result.at, timeZone) })}
          message={t('result.alreadyClockedMessage', { employeeName: result.employeeName })}
        >
          <ReturnCountdown durationMs={ALREADY_CLOCKED_MS} color="warningFill" />
        </KioskMessage>
      </KioskScreen>
    );
  }
  return (
    <KioskScreen glow={{ x: 0.5, y: 0.3, color: 'dangerTint' }}>
      <KioskMessage
        icon={X}
        color="danger"
        title={t('result.notSaved')}
        message={t(`result.${result.status}`)}
      >
        <Button
          size="kiosk"
          variant="outline"
          label={t('common:actions.close')}
          onPress={returnHome}
        />
        <ReturnCountdown durationMs={NOT_SAVED_MS} color="danger" />
      </KioskMessage>
    </KioskScreen>
  );
}
