import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IdleSheet } from '../../../components/sheets/IdleSheet';
import { useIdleTimeout } from '../../../hooks/kiosk/useIdleTimeout';
import { useReturnHome } from '../../../hooks/kiosk/useReturnHome';
import { useIsRollCallRunning } from '../../../hooks/rollCall/useRollCall';
import { useKioskSite } from '../../../hooks/terminal/useTerminalState';
import { useServices } from '../../../hooks/useServices';
import { RollCallFrame } from './RollCallFrame';

export function KioskRollCallScreen(): ReactElement {
  const { terminalRollCall } = useServices();
  const site = useKioskSite();
  // Nobody must be asked for the admin PIN again in the middle of an emergency.
  const timeoutMs = useIsRollCallRunning(terminalRollCall) ? Infinity : undefined;
  const { remainingSeconds, resetTimer } = useIdleTimeout(useReturnHome(), timeoutMs);
  return (
    <View style={styles.screen} onTouchStart={resetTimer}>
      <RollCallFrame service={terminalRollCall} site={site} />
      {remainingSeconds !== null && (
        <IdleSheet remainingSeconds={remainingSeconds} onContinue={resetTimer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
