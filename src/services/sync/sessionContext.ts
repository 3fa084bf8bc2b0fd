import type { Pairing, TerminalDevice, TerminalStores } from '../terminal/terminalStores';
import type { SendRequest } from './terminalClient';

export interface SessionContext {
  device: TerminalDevice;
  stores: TerminalStores;
  pairing: Pairing;
  sendRequest: SendRequest;
}
