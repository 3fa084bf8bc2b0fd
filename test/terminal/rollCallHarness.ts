import { addRollCallRoutes, type RollCallRows } from '../../dev/fakeApi/rollCallRoutes';
import { createRollCallService } from '../../src/services/rollCall/rollCallService';
import { connectTerminalRollCall } from '../../src/services/rollCall/terminalRollCall';
import type { TestSiteData } from './pairTestDevice';
import { flushSync, startTerminal } from './terminalHarness';

/** A terminal with its synced roll call service, under Jest's fake timers. */
export async function startRollCallTerminal(data?: Partial<RollCallRows>, siteData?: TestSiteData) {
  const terminal = await startTerminal(siteData);
  const { api, device } = terminal;
  const rows = addRollCallRoutes(api, data);
  let disconnect: () => void;

  async function startService() {
    const options = { device, terminal: terminal.service, storeIdPrefix: 'terminal-roll-call' };
    const service = createRollCallService(options);
    disconnect = connectTerminalRollCall(terminal.service, service);
    await flushSync();
    return service;
  }

  const harness = {
    terminal,
    api,
    rows,
    service: await startService(),
    async restartApp() {
      disconnect();
      await terminal.restartApp();
      harness.service = await startService();
    },
    listSafeIds: () =>
      harness.service
        .getState()
        .rollCall?.marks.map(mark => mark.personId)
        .sort(),
  };
  return harness;
}
