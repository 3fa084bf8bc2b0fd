import Ban from 'lucide-react-native/icons/ban';
import Grip from 'lucide-react-native/icons/grip';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventTimeline, type TimelineEvent } from '../../../components/display/EventTimeline';
import { useAttendanceText } from '../../../hooks/attendance/useAttendanceText';
import type {
  PunchCorrectionResponse,
  PunchDetail,
  PunchKind,
} from '../../../redux/api/generatedApi';

const MARKERS = {
  face: { icon: ScanFace, tone: 'success' },
  pin: { icon: Grip, tone: 'neutral' },
  added: { icon: Plus, tone: 'neutral' },
  edited: { icon: Pencil, tone: 'neutral' },
  voided: { icon: Ban, tone: 'danger' },
} as const;

export function PunchHistory({ punch }: { punch: PunchDetail }): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatDateTime } = useAttendanceText();

  function describeValue(kind: PunchKind, at: string): string {
    return t('history.value', {
      kind: t(`kinds.${kind}`),
      time: formatDateTime(at, 'dayMonthYear'),
    });
  }

  function describeRecording(): TimelineEvent[] {
    const firstCorrection = punch.history.at(0);
    const method = firstCorrection?.previousMethod ?? punch.method;
    if (method === 'admin') {
      return [];
    }
    const kind = firstCorrection?.previousKind ?? punch.kind;
    return [
      {
        ...MARKERS[method],
        key: method,
        title: t(`history.${method}`),
        detail: describeValue(kind, firstCorrection?.previousAt ?? punch.at),
      },
    ];
  }

  // Each entry gives the values after it, so the earlier values are in the entry above.
  function describeCorrection(correction: PunchCorrectionResponse): TimelineEvent {
    const { id, action, kind, at, correctedByName, correctedAt } = correction;
    const note = t('history.note', { note: correction.note });
    return {
      ...MARKERS[action],
      key: id,
      title: t(`history.${action}`, { name: correctedByName }),
      time: formatDateTime(correctedAt, 'dayMonth'),
      detail: action === 'voided' ? note : `${describeValue(kind, at)}\n${note}`,
    };
  }

  const events = [...describeRecording(), ...punch.history.map(describeCorrection)];
  return <EventTimeline title={t('history.title')} events={events} />;
}
