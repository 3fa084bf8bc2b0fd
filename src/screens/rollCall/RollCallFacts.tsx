import Flag from 'lucide-react-native/icons/flag';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '../../components/display/IconText';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import type { RollCallResponse } from '../../redux/api/generatedApi';

interface RollCallFactsProps {
  rollCall: RollCallResponse;
  timeZone: string;
}

export function RollCallFacts({ rollCall, timeZone }: RollCallFactsProps): ReactElement {
  const { t } = useTranslation('rollCall');
  const { formatTime } = useTimeFormat(timeZone);
  const { startedAt, startedByName, endedAt, endedByName, isRunning } = rollCall;
  const startText = t('started', { time: formatTime(startedAt), name: startedByName });
  const endText = endedAt
    ? t('ended', { time: formatTime(endedAt), name: endedByName })
    : t('notEnded');
  return (
    <>
      <IconText variant="caption" icon={Siren} text={startText} />
      {!isRunning && <IconText variant="caption" icon={Flag} text={endText} />}
    </>
  );
}
