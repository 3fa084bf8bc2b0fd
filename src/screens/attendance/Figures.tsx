import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SummaryFigure } from '../../components/display/SummaryFigure';
import { useNumberFormat } from '../../hooks/useNumberFormat';

export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

export function HoursFigure({ label, minutes }: { label: string; minutes: number }): ReactElement {
  const { t } = useTranslation('attendance');
  const formatNumber = useNumberFormat();
  const remainder = minutes % 60;
  return (
    <SummaryFigure
      label={label}
      value={t('hours', { hours: formatNumber(Math.floor(minutes / 60)) })}
      suffix={
        remainder > 0 ? t('minutes', { minutes: String(remainder).padStart(2, '0') }) : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
