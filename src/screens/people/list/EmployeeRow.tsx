import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../../components/buttons/Touchable';
import { Avatar } from '../../../components/display/Avatar';
import { Badge } from '../../../components/display/Badge';
import { Icon } from '../../../components/display/Icon';
import { IconText } from '../../../components/display/IconText';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/text/Text';
import type { EmployeeListItem } from '../../../redux/api/generatedApi';
import { getEnrolmentStatus } from '../../../services/employee/enrolmentStatus';

const COLUMNS = ['name', 'number', 'department', 'enrolment', 'status'] as const;
const TONES_BY_STATUS = {
  in: 'success',
  out: 'neutral',
  inactive: 'neutral',
  pinOnly: 'warning',
  notEnrolled: 'warning',
  outdated: 'warning',
} as const;

interface EmployeeRowProps {
  employee: EmployeeListItem;
  onPress: () => void;
}

function getPresenceStatus({ active, isClockedIn }: EmployeeListItem): 'in' | 'out' | 'inactive' {
  if (!active) {
    return 'inactive';
  }
  return isClockedIn ? 'in' : 'out';
}

function StatusBadge({ status }: { status: keyof typeof TONES_BY_STATUS }): ReactElement {
  const { t } = useTranslation('people');
  return <Badge label={t(`status.${status}`)} tone={TONES_BY_STATUS[status]} />;
}

/** A narrow row has room for one badge, so an enrolment without a face replaces In and Out. */
export function EmployeeRow({ employee, onPress }: EmployeeRowProps): ReactElement {
  const { t } = useTranslation('people');
  const { name, number, department, active } = employee;
  const enrolmentStatus = getEnrolmentStatus(employee);
  const status =
    active && enrolmentStatus !== 'face' ? enrolmentStatus : getPresenceStatus(employee);
  return (
    <ListRow
      title={name}
      subtitle={department ? t('list.numberAndDepartment', { number, department }) : number}
      leading={<Avatar name={name} />}
      trailing={<StatusBadge status={status} />}
      onPress={onPress}
    />
  );
}

export function EmployeeTableHeader(): ReactElement {
  const { t } = useTranslation('people');
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      {COLUMNS.map(column => (
        <View key={column} style={styles[column]}>
          <Text variant="caption" color="textMuted">
            {t(`list.columns.${column}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function EmployeeTableRow({ employee, onPress }: EmployeeRowProps): ReactElement {
  const { t } = useTranslation('people');
  const enrolmentStatus = getEnrolmentStatus(employee);
  return (
    <Touchable onPress={onPress} style={[styles.row, styles.body]}>
      <View style={styles.name}>
        <Avatar name={employee.name} size={40} />
        <View style={styles.nameTexts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {employee.name}
          </Text>
          {employee.email !== null && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {employee.email}
            </Text>
          )}
        </View>
      </View>
      <Text numberOfLines={2} style={styles.number}>
        {employee.number}
      </Text>
      <Text color="textMuted" numberOfLines={2} style={styles.department}>
        {employee.department}
      </Text>
      <View style={styles.enrolment}>
        {enrolmentStatus === 'face' ? (
          <IconText icon={ScanFace} variant="caption" text={t('status.face')} />
        ) : (
          <StatusBadge status={enrolmentStatus} />
        )}
      </View>
      <View style={styles.status}>
        <StatusBadge status={getPresenceStatus(employee)} />
        <Icon icon={ChevronRight} color="textMuted" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16 },
  header: { paddingTop: 4 },
  body: { minHeight: 64, paddingVertical: 8 },
  name: { flex: 6, flexDirection: 'row', alignItems: 'center', gap: 12 },
  nameTexts: { flex: 1 },
  number: { flex: 2 },
  department: { flex: 3 },
  enrolment: { flex: 3, flexDirection: 'row', minWidth: 148 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: 104,
  },
});
