import { createSwitchableConnectivity } from '../../dev/standIns/connectivity';
import { createFileStore, createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { networkTransport } from '../../src/services/api/transport';
import { createTerminalService } from '../../src/services/terminal/terminalService';
import { waitForTerminalState } from '../terminal/waitForTerminalState';
import type { ApiServer } from './apiServer';

/** Returns an in-memory device that is paired to the server's site and has synced once. */
export async function createPairedDevice({ url, organisation }: ApiServer) {
  const device = {
    appVersion: '1.0.0',
    storage: createMemoryStorage(),
    files: createFileStore(),
    connectivity: createSwitchableConnectivity(),
    clock: { getEpochMs: () => Date.now(), getMonotonicMs: () => performance.now() },
  };
  const { terminal, terminalToken } = await organisation.pairTerminal();
  const service = createTerminalService({ device, transport: networkTransport });
  service.start();
  service.pairTerminal({ serverUrl: url, terminalToken, terminal, site: organisation.site });
  await waitForTerminalState(service, state => state.firstSyncProgress === null);
  service.stop();
  return device;
}

export type PairedDevice = Awaited<ReturnType<typeof createPairedDevice>>;
