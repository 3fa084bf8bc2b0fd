import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/display/Badge';
import { usePurposeText } from '../../../hooks/desk/usePurposeText';
import { useCurrentSite } from '../../../hooks/useSession';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import type { InvitationResponse } from '../../../redux/api/generatedApi';
import { PersonRow, type SelectableRowProps } from '../PersonRow';
import { StatusBadge } from '../StatusBadge';

interface InvitationRowProps extends SelectableRowProps {
  invitation: InvitationResponse;
  isToday: boolean;
}

export function InvitationRow({
  invitation,
  isToday,
  ...selectionProps
}: InvitationRowProps): ReactElement {
  const { t } = useTranslation('desk');
  const getPurposeText = usePurposeText();
  const { formatTime, formatDate } = useTimeFormat(useCurrentSite().timeZone);
  return (
    <PersonRow
      {...selectionProps}
      name={invitation.visitorName}
      subtitle={t('row.summary', {
        subject: invitation.company ?? getPurposeText(invitation.purpose),
        host: invitation.hostName ?? t('removedHost'),
      })}
      trailing={
        invitation.status === 'cancelled' ? (
          <StatusBadge status="cancelled" />
        ) : (
          <Badge
            label={isToday ? formatTime(invitation.scheduledAt) : formatDate(invitation.date)}
          />
        )
      }
    />
  );
}
