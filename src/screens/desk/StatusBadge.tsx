import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/display/Badge';
import type { VisitStatus } from '../../redux/api/generatedApi';
import type { InvitationState } from '../../services/desk/invitationState';
import type { Tone } from '../../themes/theme';

type Status = VisitStatus | InvitationState;

const STATUS_TONES: Record<Status, Tone> = {
  pending: 'warning',
  verified: 'success',
  onSite: 'success',
  rejected: 'danger',
  checkedOut: 'neutral',
  expired: 'warning',
  expected: 'neutral',
  used: 'success',
  cancelled: 'danger',
  missed: 'warning',
};

export function StatusBadge({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation('desk');
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
