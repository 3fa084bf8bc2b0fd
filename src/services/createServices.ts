import type { Device } from '../device/Device';
import { createStaffClient, type CredentialStore, type StaffClient } from './api/staffClient';
import type { Transport } from './api/transport';
import { createFaceEngine, type FaceEngine } from './face/faceEngine';
import { createRollCallService, type RollCallService } from './rollCall/rollCallService';
import { createTerminalService, type TerminalService } from './terminal/terminalService';

export interface Services {
  device: Device;
  transport: Transport;
  staffClient: StaffClient;
  faceEngine: FaceEngine;
  terminal: TerminalService;
  staffRollCall: RollCallService;
  /** Separate, so that an admin who signs out of a paired tablet leaves the kiosk its list. */
  terminalRollCall: RollCallService;
}

export function createServices(
  device: Device,
  transport: Transport,
  credentials: CredentialStore,
): Services {
  const terminal = createTerminalService({ device, transport });
  return {
    device,
    transport,
    staffClient: createStaffClient(transport, credentials),
    faceEngine: createFaceEngine(device.models),
    terminal,
    staffRollCall: createRollCallService({ device, terminal, storeIdPrefix: 'staff-roll-call' }),
    terminalRollCall: createRollCallService({
      device,
      terminal,
      storeIdPrefix: 'terminal-roll-call',
    }),
  };
}
