import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionPair } from '../../../components/buttons/ActionPair';
import { Banner } from '../../../components/feedback/Banner';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { ListSkeleton } from '../../../components/feedback/Skeleton';
import { Sheet } from '../../../components/sheets/Sheet';
import { useAttendanceText } from '../../../hooks/attendance/useAttendanceText';
import type { NamedEmployee } from '../../../hooks/attendance/useAttendanceText';
import { useErrorText } from '../../../hooks/useErrorText';
import { useCurrentSite } from '../../../hooks/useSession';
import { type PunchDetail, useGetPunchQuery } from '../../../redux/api/generatedApi';
import { getPunchValues } from '../../../services/attendance/punchSchemas';
import { joinDetails } from '../../../services/text/joinDetails';
import { FixFlagSheet } from './FixFlagSheet';
import { FlagBanner } from './FlagBanner';
import { PunchFacts } from './PunchFacts';
import { PunchFormSheet } from './PunchFormSheet';
import { PunchHistory } from './PunchHistory';
import { VoidPunchSheet } from './VoidPunchSheet';

interface PunchSheetProps {
  punchId: string;
  employee: NamedEmployee;
  onClose: () => void;
}

export function PunchSheet({ punchId, employee, onClose }: PunchSheetProps): ReactElement {
  const { t } = useTranslation(['attendance', 'common']);
  const { formatInstantDate, formatTime, getEmployeeName } = useAttendanceText();
  const getErrorText = useErrorText('attendance');
  const query = useGetPunchQuery({ id: punchId });
  const [openForm, setOpenForm] = useState<'edit' | 'void' | null>(null);
  const { data } = query;
  const name = getEmployeeName(employee);
  const closeForm = (): void => setOpenForm(null);

  return (
    <Sheet
      title={data ? t(`punch.title.${data.kind}`, { time: formatTime(data.at) }) : name}
      subtitle={data && joinDetails(name, formatInstantDate(data.at, 'dayMonthYear'))}
      onClose={onClose}
      footer={
        data?.voidedAt === null && (
          <ActionPair
            destructive={{ label: t('punch.void'), onPress: () => setOpenForm('void') }}
            primary={{ label: t('common:actions.edit'), onPress: () => setOpenForm('edit') }}
          />
        )
      }
    >
      <QueryContent
        query={query}
        getErrorText={getErrorText}
        skeleton={<ListSkeleton rowCount={4} />}
      >
        {punch => (
          <>
            {punch.voidedAt !== null && <Banner tone="neutral" message={t('punch.voidedNotice')} />}
            {punch.flags.map(flag => (
              <FlagBanner key={flag} punch={{ ...punch, flag }} date={punch.workDate} />
            ))}
            <PunchFacts punch={punch} />
            <PunchHistory punch={punch} />
            {openForm === 'edit' && <EditPunchSheet punch={punch} onClose={closeForm} />}
            {openForm === 'void' && <VoidPunchSheet punch={punch} onClose={closeForm} />}
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}

function EditPunchSheet(props: { punch: PunchDetail; onClose: () => void }): ReactElement {
  const { punch, onClose } = props;
  const { t } = useTranslation('attendance');
  const { timeZone } = useCurrentSite();
  return punch.flags.includes('clockSkew') ? (
    <FixFlagSheet
      employee={punch}
      date={punch.workDate}
      punch={{ ...punch, flag: 'clockSkew' }}
      onClose={onClose}
    />
  ) : (
    <PunchFormSheet
      title={t('form.editTitle')}
      employee={punch}
      editedPunchId={punch.id}
      initialValues={getPunchValues(punch, timeZone)}
      onClose={onClose}
    />
  );
}
