import type { Device } from '../device/Device';
import { createStaffClient, type CredentialStore, type StaffClient } from './api/staffClient';
import type { Transport } from './api/transport';
import { createFaceEngine, type FaceEngine } from './face/faceEngine';
import { createTerminalService, type TerminalService } from './terminal/terminalService';

export interface Services {
  device: Device;
  transport: Transport;
  staffClient: StaffClient;
  faceEngine: FaceEngine;
  terminal: TerminalService;
}

export function createServices(
  device: Device,
  transport: Transport,
  credentials: CredentialStore,
): Services {
  return {
    device,
    transport,
    staffClient: createStaffClient(transport, credentials),
    faceEngine: createFaceEngine(device.models),
    terminal: createTerminalService({ device, transport }),
  };
}
