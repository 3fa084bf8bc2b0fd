import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/display/Avatar';
import { Text } from '../../components/text/Text';
import { useAttendanceText } from '../../hooks/attendance/useAttendanceText';
import type { EmployeeReference } from '../../services/attendance/shifts';
import { joinDetails } from '../../services/text/joinDetails';

export function EmployeeIdentity({ employee }: { employee: EmployeeReference }): ReactElement {
  const name = useAttendanceText().getEmployeeName(employee);
  return (
    <View style={styles.identity}>
      <Avatar name={name} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {joinDetails(employee.employeeNumber, employee.department)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
