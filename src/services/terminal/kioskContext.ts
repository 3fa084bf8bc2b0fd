import type { SyncSession } from '../sync/syncSession';
import type { Pairing, TerminalStores } from './terminalStores';

/** What the kiosk's operations need from a paired terminal. */
export interface KioskContext extends TerminalStores, Pick<Pairing, 'site' | 'terminal'> {
  /** Null while the service is stopped. */
  session: SyncSession | null;
}
