import type { TerminalService } from '../../src/services/terminal/terminalService';
import type { TerminalState } from '../../src/services/terminal/terminalState';

/** Uses no timer, so it works with Jest's fake timers too. */
export function waitForTerminalState(
  service: TerminalService,
  isExpectedState: (state: TerminalState) => boolean,
) {
  return new Promise<void>(resolve => {
    function checkState() {
      if (isExpectedState(service.getState())) {
        unsubscribe();
        resolve();
      }
    }
    const unsubscribe = service.subscribe(checkState);
    checkState();
  });
}
