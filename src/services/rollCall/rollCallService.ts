import { v4 as createUuid } from 'uuid';

import type { Device } from '../../device/Device';
import type { MarkResponse, PresentPerson } from '../../redux/api/generatedApi';
import { createEmitter } from '../sync/emitter';
import type { TerminalService } from '../terminal/terminalService';
import type { ChangeContent } from './rollCallChanges';
import { buildRollCallState, EMPTY_STATE, type RollCallState } from './rollCallState';
import { openRollCallStore } from './rollCallStore';
import { type RollCallScope, type RollCallSync, startRollCallSync } from './rollCallSync';

/** Every action works offline and is stored when it returns. No function depends on `this`. */
export interface RollCallService extends Pick<RollCallSync, 'syncNow' | 'handleEvent'> {
  /** Keeps the list of `scope` fresh, and sends its owner's changes. */
  startSync(scope: RollCallScope): void;
  stopSync(): void;
  /** Also stops the sync. Unsent marks stay, without names, until their owner is back. */
  erasePersonalData(): void;
  /** Refreshes now, and follows other devices' marks until the returned function is called. */
  watchUpdates(): () => void;
  /** The object is the same until something changes. */
  getState(): RollCallState;
  subscribe(listener: () => void): () => void;
  /** Does nothing while one is running. */
  startRollCall(): void;
  /** Also works after the end, for someone who turns up late. */
  setPersonSafe(person: PresentPerson, isSafe: boolean): void;
  endRollCall(): void;
}

interface RollCallServiceOptions {
  device: Pick<Device, 'storage' | 'clock' | 'connectivity'>;
  terminal: TerminalService;
  storeIdPrefix: string;
}

export function createRollCallService(options: RollCallServiceOptions): RollCallService {
  const { device, terminal, storeIdPrefix } = options;
  const store = openRollCallStore(device, storeIdPrefix);
  const stateChanges = createEmitter();
  let session: { scope: RollCallScope; sync: RollCallSync } | null = null;
  let state: RollCallState | null = null;
  let watcherCount = 0;

  function handleChange(): void {
    state = null;
    stateChanges.emit();
  }

  function getState(): RollCallState {
    state ??= session
      ? buildRollCallState({ ...session, store, terminal, syncError: session.sync.getError() })
      : EMPTY_STATE;
    return state;
  }

  function stopSync(): void {
    session?.sync.stop();
    session = null;
    handleChange();
  }

  function getAuthorship(): { ownerId: string; siteId: string; actorName: string; at: string } {
    if (!session) {
      throw new Error('A roll call action requires startSync, but session is null');
    }
    const { ownerId, siteId, getActorName } = session.scope;
    const at = new Date(store.clock.getNowMs()).toISOString();
    return { ownerId, siteId, at, actorName: getActorName() };
  }

  function recordChanges(partIds: string[], contents: ChangeContent[], startedAt?: string): void {
    const authorship = getAuthorship();
    for (const partId of partIds) {
      const target = { partId, startedAt: startedAt ?? authorship.at };
      contents.forEach(content => store.addChange({ ...content, ...authorship, ...target }));
    }
    handleChange();
    session?.sync.sendChanges();
  }

  function createMark(person: PresentPerson): MarkResponse {
    const { at, actorName } = getAuthorship();
    return { id: createUuid(), personId: person.id, markedAt: at, markedByName: actorName };
  }

  terminal.subscribe(handleChange);

  return {
    startSync(scope) {
      stopSync();
      const isWatched = (): boolean => watcherCount > 0;
      const sync = startRollCallSync({ device, store, scope, isWatched, onChange: handleChange });
      session = { scope, sync };
      handleChange();
    },
    stopSync,
    erasePersonalData() {
      store.erasePersonalData();
      stopSync();
    },
    syncNow: () => session?.sync.syncNow(),
    handleEvent: eventName => session?.sync.handleEvent(eventName),
    watchUpdates() {
      watcherCount += 1;
      handleChange();
      session?.sync.syncNow();
      return () => {
        watcherCount -= 1;
      };
    },
    getState,
    subscribe: stateChanges.subscribe,
    startRollCall() {
      const { people, rollCall } = getState();
      if (!rollCall?.isRunning) {
        const previousId = rollCall?.partIds.at(-1) ?? null;
        recordChanges([createUuid()], [{ type: 'start', previousId, people: people ?? [] }]);
      }
    },
    setPersonSafe(person, isSafe) {
      const { rollCall } = getState();
      if (!rollCall) {
        return;
      }
      // Undoing retracts only the marks seen here, so it never depends on a clock.
      const marks = isSafe
        ? [createMark(person)]
        : rollCall.marks.filter(mark => mark.personId === person.id);
      recordChanges(
        rollCall.partIds.slice(-1),
        marks.map(mark => ({ type: 'mark', mark, personKind: person.kind, isRetracted: !isSafe })),
        rollCall.startedAt,
      );
    },
    endRollCall() {
      const { rollCall } = getState();
      if (rollCall?.isRunning) {
        const { partIds, people, startedAt } = rollCall;
        recordChanges(partIds, [{ type: 'end', people }], startedAt);
      }
    },
  };
}
