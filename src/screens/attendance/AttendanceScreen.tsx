import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { ChipGroup } from '../../components/inputs/ChipGroup';
import { TabScreen } from '../../components/layout/TabScreen';
import type { TimesheetSelection } from '../../hooks/attendance/useTimesheetRows';
import { useCurrentSite } from '../../hooks/useSession';
import { useSiteToday } from '../../hooks/useSiteToday';
import { type DateRange, getPeriodRange } from '../../services/time/dateRanges';
import { useLayoutSize } from '../../themes/useLayoutSize';
import { DayStepper } from './day/DayStepper';
import { DayView } from './day/DayView';
import { AddPunchSheet } from './punch/AddPunchSheet';
import { ExportSheet } from './timesheet/ExportSheet';
import { PeriodSheet } from './timesheet/PeriodSheet';
import { PeriodStepper } from './timesheet/PeriodStepper';
import { TimesheetView } from './timesheet/TimesheetView';

const VIEWS = ['day', 'timesheet'] as const;

export function AttendanceScreen(): ReactElement {
  const { t } = useTranslation(['attendance', 'common']);
  const site = useCurrentSite();
  const today = useSiteToday();
  const { isTablet, isLandscape } = useLayoutSize();
  const [view, setView] = useState<(typeof VIEWS)[number]>('day');
  // Null follows the calendar, so a screen left open overnight shows the new day.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [chosenRange, setChosenRange] = useState<DateRange | null>(null);
  const [selection, setSelection] = useState<TimesheetSelection>({ list: 'employees' });
  const [openSheet, setOpenSheet] = useState<'addPunch' | 'export' | 'period' | null>(null);
  const date = chosenDate ?? today;
  const range = chosenRange ?? getPeriodRange('month', today);
  const isDayView = view === 'day';
  const hasControlsInHeader = isTablet && isLandscape;
  const closeSheet = (): void => setOpenSheet(null);

  function openDay(dayDate: string): void {
    setChosenDate(dayDate === today ? null : dayDate);
    setView('day');
  }

  function reviewRange(reviewedRange: DateRange, department?: string): void {
    closeSheet();
    setChosenRange(reviewedRange);
    setSelection({ list: 'needsReview', department });
    setView('timesheet');
  }

  const controls = (
    <View style={[styles.controls, !hasControlsInHeader && styles.controlRow]}>
      <ChipGroup
        isWrapping
        label={t('views.label')}
        options={VIEWS.map(value => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {isDayView ? (
        <DayStepper date={date} today={today} onChange={openDay} />
      ) : (
        <PeriodStepper
          range={range}
          onChange={setChosenRange}
          onChoose={() => setOpenSheet('period')}
        />
      )}
    </View>
  );
  const exportProps = {
    icon: Share,
    label: t('common:actions.export'),
    onPress: () => setOpenSheet('export'),
  };
  const actions = (
    <>
      {hasControlsInHeader && controls}
      <IconButton icon={Plus} label={t('addPunch')} onPress={() => setOpenSheet('addPunch')} />
      {isTablet ? (
        <Button variant="secondary" size="small" {...exportProps} />
      ) : (
        <IconButton {...exportProps} />
      )}
    </>
  );

  return (
    <TabScreen eyebrow={site.name} title={t('title')} actions={actions}>
      {!hasControlsInHeader && controls}
      {isDayView ? (
        <DayView date={date} onOpenToday={date === today ? undefined : () => openDay(today)} />
      ) : (
        <TimesheetView
          range={range}
          selection={selection}
          onChangeSelection={setSelection}
          onOpenDay={openDay}
        />
      )}
      {openSheet === 'addPunch' && (
        <AddPunchSheet date={isDayView ? date : today} onClose={closeSheet} />
      )}
      {openSheet === 'period' && (
        <PeriodSheet initialRange={range} onChange={setChosenRange} onClose={closeSheet} />
      )}
      {openSheet === 'export' && (
        <ExportSheet
          initialRange={isDayView ? getPeriodRange('month', date) : range}
          department={isDayView ? undefined : selection.department}
          onReview={reviewRange}
          onClose={closeSheet}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: 24 },
  controlRow: { flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
});
