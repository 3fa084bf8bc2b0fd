import CircleX from 'lucide-react-native/icons/circle-x';
import Eraser from 'lucide-react-native/icons/eraser';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventTimeline, type TimelineEvent } from '../../../components/display/EventTimeline';
import { useCurrentSite } from '../../../hooks/useSession';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import type { VisitResponse } from '../../../redux/api/generatedApi';
import { listVisitEvents, type VisitEventType } from '../../../services/desk/visitTimeline';
import { joinDetails } from '../../../services/text/joinDetails';
import { getSiteDate } from '../../../services/time/formatTime';

const EVENT_MARKERS: Record<VisitEventType, Pick<TimelineEvent, 'icon' | 'tone'>> = {
  invited: { icon: Mail, tone: 'neutral' },
  checkedIn: { icon: LogIn, tone: 'neutral' },
  verified: { icon: ShieldCheck, tone: 'success' },
  rejected: { icon: CircleX, tone: 'danger' },
  checkedOut: { icon: LogOut, tone: 'neutral' },
  expired: { icon: TimerOff, tone: 'warning' },
  erased: { icon: Eraser, tone: 'neutral' },
};

export function VisitTimeline({ visit }: { visit: VisitResponse }): ReactElement {
  const { t } = useTranslation('desk');
  const { timeZone } = useCurrentSite();
  const { formatTime, formatDateTime } = useTimeFormat(timeZone);
  const checkInDate = getSiteDate(visit.checkInAt, timeZone);

  function describeUser(user: string | null): string | null {
    return user && t('timeline.byUser', { user });
  }

  const idText =
    visit.idType &&
    t('timeline.idEnding', { idType: t(`idTypes.${visit.idType}`), idLast4: visit.idLast4 });
  const detailLines: Record<VisitEventType, (string | null)[]> = {
    invited: [describeUser(visit.invitedByName)],
    checkedIn: [t('timeline.atTerminal', { terminal: visit.terminalLabel })],
    verified: [describeUser(visit.verifiedByName), idText],
    rejected: [describeUser(visit.rejectedByName), visit.rejectReason],
    checkedOut: [describeUser(visit.checkedOutByName) ?? t('timeline.byVisitor')],
    expired: [t('timeline.noCheckout')],
    erased: [t('timeline.erasedDetail')],
  };

  const events = listVisitEvents(visit).map(({ type, at }) => ({
    ...EVENT_MARKERS[type],
    key: type,
    title: t(`timeline.${type}`),
    time:
      getSiteDate(at, timeZone) === checkInDate
        ? formatTime(at)
        : formatDateTime(at, 'dayMonthYear'),
    detail: joinDetails(...detailLines[type]),
  }));

  return <EventTimeline title={t('timeline.title')} events={events} />;
}
