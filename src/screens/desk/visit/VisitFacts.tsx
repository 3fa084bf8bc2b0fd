import Clock from 'lucide-react-native/icons/clock';
import FileCheck from 'lucide-react-native/icons/file-check';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '../../../components/display/IconText';
import { useCurrentSite } from '../../../hooks/useSession';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import type { VisitResponse } from '../../../redux/api/generatedApi';
import { isVisitOpen } from '../../../services/desk/visitTimeline';
import { joinDetails } from '../../../services/text/joinDetails';

export function VisitFacts({ visit }: { visit: VisitResponse }): ReactElement {
  const { t } = useTranslation('desk');
  const { formatTime, formatInstantDate } = useTimeFormat(useCurrentSite().timeZone);
  const { code, checkInAt, visitor } = visit;
  const arrivalText = isVisitOpen(visit)
    ? t('detail.codeAndTime', { code, time: formatTime(checkInAt) })
    : joinDetails(code, formatInstantDate(checkInAt, 'dayMonthYear'));
  return (
    <>
      <IconText icon={Clock} text={arrivalText} />
      {visitor.phone !== null && <IconText icon={Phone} text={visitor.phone} />}
      <IconText icon={FileCheck} text={t('detail.agreement')} />
    </>
  );
}
