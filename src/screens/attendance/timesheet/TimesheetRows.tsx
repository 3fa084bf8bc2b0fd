import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '../../../components/buttons/Touchable';
import { Badge } from '../../../components/display/Badge';
import { Icon } from '../../../components/display/Icon';
import { Text } from '../../../components/text/Text';
import { useAttendanceText } from '../../../hooks/attendance/useAttendanceText';
import type { DepartmentTotal, Timesheet } from '../../../redux/api/generatedApi';
import { countWorkedDays } from '../../../services/attendance/shifts';
import { createThemedStyles } from '../../../themes/createThemedStyles';
import { RADII } from '../../../themes/tokens';
import { useFontScale } from '../../../themes/useFontScale';
import { useLayoutSize } from '../../../themes/useLayoutSize';
import { EmployeeIdentity } from '../EmployeeIdentity';

const BADGE_COLUMN_WIDTH = 72;
const TOTAL_COLUMN_WIDTH = 104;

interface RowProps<Total> {
  total: Total;
  /** The total that fills the bar. */
  maxMinutes: number;
  onPress: () => void;
}

export function EmployeeTotalRow(props: RowProps<Timesheet>): ReactElement {
  const { t } = useTranslation('attendance');
  const { days } = props.total;
  return (
    <TotalRow
      {...props}
      countText={t('timesheet.dayCount', { count: countWorkedDays(days) })}
      needsReview={days.some(day => day.flags.length > 0)}
    >
      <EmployeeIdentity employee={props.total} />
    </TotalRow>
  );
}

export function DepartmentTotalRow(props: RowProps<DepartmentTotal>): ReactElement {
  const { t } = useTranslation('attendance');
  const styles = useStyles();
  const { department, employeeCount, flaggedPunchCount } = props.total;
  return (
    <TotalRow
      {...props}
      countText={t('timesheet.peopleCount', { count: employeeCount })}
      needsReview={flaggedPunchCount > 0}
    >
      <Text variant="bodyStrong" numberOfLines={2} style={styles.department}>
        {department ?? t('timesheet.noDepartment')}
      </Text>
    </TotalRow>
  );
}

interface TotalRowProps extends RowProps<{ totalMinutes: number }> {
  countText: string;
  needsReview: boolean;
  children: ReactNode;
}

function TotalRow(props: TotalRowProps): ReactElement {
  const { total, maxMinutes, countText, needsReview, onPress, children } = props;
  const { t } = useTranslation('attendance');
  const styles = useStyles();
  const { isWide } = useLayoutSize();
  const { formatTotal } = useAttendanceText();
  const fontScale = useFontScale();
  const percent = (100 * total.totalMinutes) / maxMinutes;
  const badge = needsReview && <Badge tone="warning" label={t('timesheet.review')} />;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {children}
      {isWide && (
        <>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
          <View style={[styles.figures, { minWidth: BADGE_COLUMN_WIDTH * fontScale }]}>
            {badge}
          </View>
        </>
      )}
      <View style={[styles.figures, isWide && { minWidth: TOTAL_COLUMN_WIDTH * fontScale }]}>
        <Text variant="bodyStrong">{formatTotal(total.totalMinutes)}</Text>
        {needsReview && !isWide ? (
          badge
        ) : (
          <Text variant="caption" color="textMuted">
            {countText}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  department: { flex: 1 },
  track: { flex: 1, borderRadius: RADII.full, backgroundColor: colors.border },
  bar: { height: 10, borderRadius: RADII.full, backgroundColor: colors.primary },
  figures: { alignItems: 'flex-end' },
}));
