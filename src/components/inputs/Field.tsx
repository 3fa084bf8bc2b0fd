import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '../feedback/ErrorText';
import { Text } from '../text/Text';

export interface FieldProps {
  label: string;
  /** The label then serves only as the accessible name. */
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  /** Translated text, or a translation key with its namespace. */
  error?: string;
}

/** Places a label above a control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labels}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          {isOptional && (
            <Text variant="caption" color="textMuted">
              {t('field.optional')}
            </Text>
          )}
        </View>
      )}
      {children}
      <ErrorText error={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
});
