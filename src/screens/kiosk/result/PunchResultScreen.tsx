import type { StaticScreenProps } from '@react-navigation/native';
import ClockCheck from 'lucide-react-native/icons/clock-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { KioskMessage } from '../../../components/feedback/KioskMessage';
import { KioskScreen } from '../../../components/layout/KioskScreen';
import { useKioskSite } from '../../../hooks/terminal/useTerminalState';
import type { PunchResult } from '../../../services/punch/recordPunch';
import { formatSiteTime } from '../../../services/time/formatTime';
import { NotSavedMessage } from './NotSavedMessage';
import { PunchConfirmation } from './PunchConfirmation';
import { ReturnCountdown } from './ReturnCountdown';

const ALREADY_CLOCKED_MS = 4000;

export function PunchResultScreen({
  route,
}: StaticScreenProps<{ result: PunchResult }>): ReactElement {
  const { t } = useTranslation('kiosk');
  const { timeZone } = useKioskSite();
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
  return <NotSavedMessage title={t('result.notSaved')} message={t(`result.${result.status}`)} />;
}
