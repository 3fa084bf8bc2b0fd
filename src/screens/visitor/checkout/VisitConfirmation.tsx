import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { SplitSummary } from '../../../components/display/SplitSummary';
import { KioskMessage } from '../../../components/feedback/KioskMessage';
import { Card } from '../../../components/layout/Card';
import { useKioskSite } from '../../../hooks/terminal/useTerminalState';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import type { KioskVisit } from '../../../redux/api/generatedApi';
import { getInitials } from '../../../services/text/initials';

interface VisitConfirmationProps {
  visit: KioskVisit;
  onConfirm: () => void;
  onReject: () => void;
}

/** Shows enough for a visitor to recognise their visit, but no name to someone guessing codes. */
export function VisitConfirmation({
  visit,
  onConfirm,
  onReject,
}: VisitConfirmationProps): ReactElement {
  const { t } = useTranslation('visitor');
  const { formatTime } = useTimeFormat(useKioskSite().timeZone);
  const initials = getInitials(visit.visitorName);

  return (
    <KioskMessage
      icon={UserRound}
      color="text"
      title={t('checkout.confirmTitle')}
      message={t('checkout.confirmMessage', { code: visit.code })}
    >
      <Card>
        <SplitSummary
          isLarge
          items={[
            { label: t('checkout.initials'), value: initials },
            { label: t('checkout.arrived'), value: formatTime(visit.checkInAt) },
          ]}
        />
      </Card>
      <Button size="kiosk" label={t('checkout.confirm', { initials })} onPress={onConfirm} />
      <Button size="kiosk" variant="outline" label={t('checkout.reject')} onPress={onReject} />
    </KioskMessage>
  );
}
