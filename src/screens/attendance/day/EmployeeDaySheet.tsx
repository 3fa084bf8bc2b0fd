import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/buttons/Button';
import { IconText } from '../../../components/display/IconText';
import { SplitSummary } from '../../../components/display/SplitSummary';
import { Banner } from '../../../components/feedback/Banner';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { ListSkeleton } from '../../../components/feedback/Skeleton';
import { Card } from '../../../components/layout/Card';
import { RowGroup } from '../../../components/lists/RowGroup';
import { Sheet } from '../../../components/sheets/Sheet';
import { useAttendanceText } from '../../../hooks/attendance/useAttendanceText';
import { useDayFigures } from '../../../hooks/attendance/useDayFigures';
import { useCorrectedTime } from '../../../hooks/terminal/useCorrectedTime';
import { useErrorText } from '../../../hooks/useErrorText';
import { useCurrentSite } from '../../../hooks/useSession';
import { useGetEmployeeDayQuery } from '../../../redux/api/generatedApi';
import type { EmployeeDayDetail } from '../../../redux/api/generatedApi';
import { createBlankPunchValues } from '../../../services/attendance/punchSchemas';
import {
  listFlaggedPunches,
  listPunches,
  listTimedShifts,
} from '../../../services/attendance/shifts';
import type { EmployeeReference, FlaggedPunch } from '../../../services/attendance/shifts';
import { createTimeAxis } from '../../../services/attendance/timeline';
import { joinDetails } from '../../../services/text/joinDetails';
import { FixFlagSheet } from '../punch/FixFlagSheet';
import { FlagBanner } from '../punch/FlagBanner';
import { PunchFormSheet } from '../punch/PunchFormSheet';
import { PunchRow } from '../punch/PunchRow';
import { PunchSheet } from '../punch/PunchSheet';
import { Timeline, TimelineLabels } from './Timeline';

interface EmployeeDaySheetProps {
  employee: EmployeeReference;
  date: string;
  onClose: () => void;
}

export function EmployeeDaySheet({ employee, date, onClose }: EmployeeDaySheetProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatDate, getEmployeeName } = useAttendanceText();
  const getErrorText = useErrorText('attendance');
  const query = useGetEmployeeDayQuery({ id: employee.employeeId, date });
  const [openPunchId, setOpenPunchId] = useState<string | null>(null);
  const [fixedPunch, setFixedPunch] = useState<FlaggedPunch | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const nextKind = query.data?.shifts.at(-1)?.clockOut === null ? 'out' : 'in';

  return (
    <Sheet
      title={getEmployeeName(employee)}
      subtitle={joinDetails(formatDate(date, 'long'), employee.employeeNumber, employee.department)}
      onClose={onClose}
      footer={
        <Button
          variant="outline"
          icon={Plus}
          label={t('addPunch')}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <QueryContent
        query={query}
        getErrorText={getErrorText}
        skeleton={<ListSkeleton rowCount={4} />}
      >
        {day => (
          <>
            {day.shifts.length === 0 && <Banner tone="neutral" message={t('day.noPunches')} />}
            {listTimedShifts(day.shifts).length > 0 && <DayTotals day={day} date={date} />}
            {listFlaggedPunches(day.shifts).map(punch => (
              <FlagBanner key={punch.id} punch={punch} date={date} onFix={setFixedPunch} />
            ))}
            <RowGroup>
              {[
                ...listPunches(day.shifts),
                ...day.voidedPunches.map(punch => ({ ...punch, flag: null, isVoided: true })),
              ].map(punch => (
                <PunchRow key={punch.id} punch={punch} date={date} onOpen={setOpenPunchId} />
              ))}
            </RowGroup>
          </>
        )}
      </QueryContent>
      {openPunchId !== null && (
        <PunchSheet
          punchId={openPunchId}
          employee={employee}
          onClose={() => setOpenPunchId(null)}
        />
      )}
      {fixedPunch && (
        <FixFlagSheet
          employee={employee}
          date={date}
          punch={fixedPunch}
          onClose={() => setFixedPunch(null)}
        />
      )}
      {isAdding && (
        <PunchFormSheet
          title={t('addPunch')}
          employee={employee}
          initialValues={createBlankPunchValues(nextKind, date)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Sheet>
  );
}

function DayTotals({ day, date }: { day: EmployeeDayDetail; date: string }): ReactElement {
  const { t } = useTranslation('attendance');
  const figures = useDayFigures(day, date);
  const nowMs = useCorrectedTime();
  const axis = createTimeAxis(date, useCurrentSite().timeZone, day.shifts);
  return (
    <Card>
      <SplitSummary items={Object.values(figures)} />
      <Timeline shifts={day.shifts} axis={axis} nowMs={nowMs} />
      <TimelineLabels axis={axis} />
      {day.hasOvernightShifts && (
        <IconText icon={Moon} variant="caption" text={t('day.overnight')} />
      )}
    </Card>
  );
}
