import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/buttons/Button';
import { Touchable } from '../../../components/buttons/Touchable';
import { Card } from '../../../components/layout/Card';
import { Text } from '../../../components/text/Text';
import { useDayFigures } from '../../../hooks/attendance/useDayFigures';
import {
  getDayStatus,
  listFlaggedPunches,
  listTimedShifts,
} from '../../../services/attendance/shifts';
import { EmployeeIdentity } from '../EmployeeIdentity';
import { StatusBadge } from '../StatusBadge';
import type { DayRowProps } from './dayRowProps';
import { Timeline } from './Timeline';

export function DayCard({ day, date, axis, nowMs, onOpen, onFix }: DayRowProps): ReactElement {
  const { t } = useTranslation('attendance');
  const figures = useDayFigures(day, date);
  const flaggedPunch = listFlaggedPunches(day.shifts).at(0);
  return (
    <Card isPadded={false}>
      <Touchable onPress={onOpen} style={styles.content}>
        <View style={styles.row}>
          <EmployeeIdentity employee={day} />
          <StatusBadge status={getDayStatus(day.shifts)} />
        </View>
        {listTimedShifts(day.shifts).length > 0 && (
          <>
            <Timeline shifts={day.shifts} axis={axis} nowMs={nowMs} />
            <View style={[styles.row, styles.figures]}>
              {Object.values(figures).map(({ label, value }) => (
                <View key={label} style={styles.figure}>
                  <Text variant="caption" color="textMuted">
                    {label}
                  </Text>
                  <Text variant="bodyStrong">{value}</Text>
                </View>
              ))}
            </View>
          </>
        )}
      </Touchable>
      {flaggedPunch && (
        <Button
          variant="secondary"
          size="small"
          label={t(`flags.${flaggedPunch.flag}.action`)}
          onPress={() => onFix(flaggedPunch)}
          style={styles.action}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  figures: { flexWrap: 'wrap' },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: 8, minWidth: '30%' },
  action: { marginHorizontal: 16, marginBottom: 16 },
});
