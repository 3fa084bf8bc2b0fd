import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/display/Badge';
import { ListRow } from '../../../components/lists/ListRow';
import { Text } from '../../../components/text/Text';
import type { ImportRow } from '../../../redux/api/generatedApi';
import { joinDetails } from '../../../services/text/joinDetails';

const TONES_BY_ACTION = {
  create: 'success',
  update: 'warning',
  unchanged: 'neutral',
  error: 'danger',
} as const;

export function PreviewRow({ row }: { row: ImportRow }): ReactElement {
  const { t } = useTranslation('people');
  const { rowNumber, number, name, department, email, action, error, previousName } = row;
  const details = joinDetails(t('import.rowNumber', { rowNumber }), number, department, email);
  return (
    <View accessible>
      <ListRow
        title={name ?? t('import.noName')}
        subtitle={details}
        trailing={<Badge tone={TONES_BY_ACTION[action]} label={t(`import.actions.${action}`)} />}
      />
      {error !== null && (
        <Text variant="caption" color="danger" style={styles.note}>
          {t(`import.rowErrors.${error}`)}
        </Text>
      )}
      {previousName !== null && (
        <Text variant="caption" color="warning" style={styles.note}>
          {t('import.previousName', { name: previousName })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -8, paddingHorizontal: 16, paddingBottom: 12 },
});
