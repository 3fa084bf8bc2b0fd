import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StepProgress } from '../../../components/feedback/StepProgress';
import { CHECK_IN_STEPS, type CheckInStep } from '../../../hooks/visitor/useCheckIn';

export function CheckInProgress({ step }: { step: CheckInStep }): ReactElement {
  const { t } = useTranslation('visitor');
  return (
    <View style={styles.progress}>
      <StepProgress
        stepNames={CHECK_IN_STEPS.map(name => t(`steps.${name}`))}
        currentIndex={CHECK_IN_STEPS.indexOf(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingTop: 8 },
});
