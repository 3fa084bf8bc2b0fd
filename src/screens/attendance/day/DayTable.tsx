import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/buttons/Touchable';
import { Divider } from '../../../components/layout/Divider';
import { Text } from '../../../components/text/Text';
import { useDayFigures } from '../../../hooks/attendance/useDayFigures';
import { getDayStatus, listFlaggedPunches } from '../../../services/attendance/shifts';
import { useFontScale } from '../../../themes/useFontScale';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { EmployeeIdentity } from '../EmployeeIdentity';
import { StatusBadge } from '../StatusBadge';
import type { DayRowProps } from './dayRowProps';
import { Timeline, TimelineLabels } from './Timeline';

const COLUMN_WIDTHS = { in: 60, out: 72, total: 76, status: 124 };

function useColumnStyle(): (column: keyof typeof COLUMN_WIDTHS) => { width: number } {
  const fontScale = useFontScale();
  return column => ({ width: COLUMN_WIDTHS[column] * fontScale });
}

export function DayTableHeader({ axis }: Pick<DayRowProps, 'axis'>): ReactElement {
  const { t } = useTranslation('attendance');
  const { isLandscape } = useLayoutSize();
  const getColumnStyle = useColumnStyle();
  return (
    <>
      <View aria-hidden style={styles.row}>
        <View style={styles.cells}>
          <Text variant="caption" color="textMuted" style={styles.employee}>
            {t('columns.employee')}
          </Text>
          <View style={isLandscape ? styles.wideTimeline : styles.timeline}>
            <TimelineLabels axis={axis} isCompact={!isLandscape} />
          </View>
          {(['in', 'out', 'total'] as const).map(column => (
            <Text key={column} variant="caption" color="textMuted" style={getColumnStyle(column)}>
              {t(`columns.${column}`)}
            </Text>
          ))}
        </View>
        <View style={[styles.status, getColumnStyle('status')]} />
      </View>
      <Divider inset={16} />
    </>
  );
}

export function DayTableRow({ day, date, axis, nowMs, onOpen, onFix }: DayRowProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { isLandscape } = useLayoutSize();
  const getColumnStyle = useColumnStyle();
  const { clockIn, clockOut, total } = useDayFigures(day, date);
  const flaggedPunch = listFlaggedPunches(day.shifts).at(0);
  return (
    <View style={styles.row}>
      <Touchable onPress={onOpen} style={styles.cells}>
        <EmployeeIdentity employee={day} />
        <View style={isLandscape ? styles.wideTimeline : styles.timeline}>
          <Timeline shifts={day.shifts} axis={axis} nowMs={nowMs} />
        </View>
        <Text style={getColumnStyle('in')}>{clockIn.value}</Text>
        <Text style={getColumnStyle('out')}>{clockOut.value}</Text>
        <Text variant="bodyStrong" style={getColumnStyle('total')}>
          {total.value}
        </Text>
      </Touchable>
      {flaggedPunch ? (
        <Touchable
          accessibilityHint={t(`flags.${flaggedPunch.flag}.action`)}
          onPress={() => onFix(flaggedPunch)}
          style={[styles.status, getColumnStyle('status')]}
        >
          <StatusBadge status={flaggedPunch.flag} icon={Pencil} />
        </Touchable>
      ) : (
        <View style={[styles.status, getColumnStyle('status')]}>
          <StatusBadge status={getDayStatus(day.shifts)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 16 },
  cells: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  employee: { flex: 1 },
  timeline: { flex: 0.8, marginRight: 8 },
  wideTimeline: { flex: 1.7, marginRight: 20 },
  status: { alignItems: 'flex-end', justifyContent: 'center' },
});
