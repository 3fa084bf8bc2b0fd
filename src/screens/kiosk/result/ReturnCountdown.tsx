import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../../components/feedback/ProgressBar';
import { useReturnHome } from '../../../hooks/kiosk/useReturnHome';
import { useTimeout } from '../../../hooks/useTimeout';
import type { ColorName } from '../../../themes/colors';

interface ReturnCountdownProps {
  durationMs: number;
  color: ColorName;
}

/** Returns to the kiosk home when its bar has filled. */
export function ReturnCountdown({ durationMs, color }: ReturnCountdownProps): ReactElement {
  const { t } = useTranslation('kiosk');
  useTimeout(useReturnHome(), durationMs);
  return (
    <View style={styles.bar}>
      <ProgressBar
        label={t('result.returning')}
        progress={1}
        color={color}
        durationMs={durationMs}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'center', width: 180, paddingTop: 16 },
});
