import type { KioskEmployee } from '../../redux/api/generatedApi';
import type { Transport } from '../api/transport';
import { createEmitter } from '../sync/emitter';
import type { QueueItem } from '../sync/queueItem';
import { tryWrite } from '../sync/recordStore';
import { startSyncSession, type SyncSession, type TerminalEventName } from '../sync/syncSession';
import { NO_CONNECTION_ERROR, type SendRequest } from '../sync/terminalClient';
import type { KioskContext } from './kioskContext';
import { createKioskOperations, type KioskOperations } from './kioskOperations';
import { buildTerminalState, type TerminalState } from './terminalState';
import { openTerminalStores, type Pairing, type TerminalDevice } from './terminalStores';

/** Each `subscribe` function returns its unsubscriber. No function depends on `this`. */
export interface TerminalService extends KioskOperations {
  /** Syncs from now on, whenever the tablet is paired. */
  start(): void;
  stop(): void;
  /** Replaces any earlier pairing and its cached data. Unsent items stay with their own site. */
  pairTerminal(pairing: Pairing): void;
  /** The object is the same until something changes. */
  getState(): TerminalState;
  subscribe(listener: () => void): () => void;
  /** The listener runs after the token and the site's data were erased. */
  subscribeToRevocation(listener: () => void): () => void;
  subscribeToEvents(listener: (eventName: TerminalEventName) => void): () => void;
  /** For routes that answer with a JSON object. Rejects with `noConnection` while not paired. */
  sendRequest: SendRequest;
  /** The corrected time. */
  getNowMs(): number;
  /** The active employees. The array is the same until one of them changes. */
  listEmployees(): readonly KioskEmployee[];
  /** The items of every site, oldest first. The array is the same until the queue changes. */
  listUnsentItems(): QueueItem[];
  syncNow(): void;
  retryFailedItems(itemIds: string[]): void;
  /** Does nothing to a pending item. */
  discardFailedItem(itemId: string): void;
}

interface TerminalServiceOptions {
  device: TerminalDevice;
  transport: Transport;
}

export function createTerminalService(options: TerminalServiceOptions): TerminalService {
  const changes = createEmitter();
  const revocations = createEmitter();
  const events = createEmitter<TerminalEventName>();
  const stores = openTerminalStores(options.device, handleChange);
  const { queue } = stores;
  let isStarted = false;
  let session: SyncSession | null = null;
  let state: TerminalState | null = null;

  function handleChange(): void {
    state = null;
    changes.emit();
  }

  function stopSession(): void {
    session?.stop();
    session = null;
  }

  function handleRevocation(): void {
    stopSession();
    stores.eraseSiteData();
    revocations.emit();
    handleChange();
  }

  function restartSession(): void {
    stopSession();
    const pairing = stores.getPairing();
    if (isStarted && pairing) {
      session = startSyncSession({
        ...options,
        stores,
        pairing,
        onChange: handleChange,
        onEvent: events.emit,
        onRevoked: handleRevocation,
      });
    }
    handleChange();
  }

  function getKioskContext(): KioskContext {
    const pairing = stores.getPairing();
    if (!pairing) {
      throw new Error('A kiosk operation requires a pairing, but pairing is null');
    }
    return { ...stores, site: pairing.site, terminal: pairing.terminal, session };
  }

  return {
    ...createKioskOperations(getKioskContext),
    start() {
      isStarted = true;
      if (!stores.getPairing()) {
        // Without a token, no deletion or revocation would ever reach the cached data.
        stores.eraseSiteData();
      }
      restartSession();
    },
    stop() {
      isStarted = false;
      stopSession();
    },
    pairTerminal(pairing) {
      stopSession();
      stores.eraseSiteData();
      stores.savePairing(pairing);
      restartSession();
    },
    getState: () => (state ??= buildTerminalState(stores, session?.getActivity())),
    subscribe: changes.subscribe,
    subscribeToRevocation: revocations.subscribe,
    subscribeToEvents: events.subscribe,
    sendRequest: config => session?.sendRequest(config) ?? Promise.reject(NO_CONNECTION_ERROR),
    getNowMs: stores.clock.getNowMs,
    listEmployees: stores.cache.employees.getAll,
    listUnsentItems: queue.listItems,
    syncNow: () => session?.syncNow(),
    retryFailedItems(itemIds) {
      queue.batchChanges(() =>
        tryWrite(() => itemIds.forEach(itemId => queue.setFailureCode(itemId, null))),
      );
      session?.syncNow();
    },
    discardFailedItem(itemId) {
      if (queue.getItem(itemId)?.failureCode) {
        tryWrite(() => queue.removeItem(itemId));
        session?.syncNow();
      }
    },
  };
}
