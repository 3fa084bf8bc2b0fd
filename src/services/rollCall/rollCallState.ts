import type { PresentPerson, RollCallResponse } from '../../redux/api/generatedApi';
import type { ApiError } from '../api/apiError';
import { applyChanges, mergePeople } from './rollCallChanges';
import type { RollCallStore } from './rollCallStore';
import type { RollCallScope } from './rollCallSync';
import { applyTerminalRecords, type TerminalRecords } from './terminalPresence';

export interface RollCallState {
  /** Who is in the building, or null while this device knows nothing. */
  people: PresentPerson[] | null;
  /** When the server built the list. */
  syncedAt: string | null;
  /** The corrected time at which this state was built. Every sync attempt rebuilds it. */
  nowMs: number;
  laggingTerminalLabels: string[];
  /** The latest roll call, running or ended, with this device's unsent changes. */
  rollCall: RollCallResponse | null;
  hasUnsentChanges: boolean;
  isStorageFull: boolean;
  syncError: ApiError | null;
}

export const EMPTY_STATE: RollCallState = {
  people: null,
  syncedAt: null,
  nowMs: 0,
  laggingTerminalLabels: [],
  rollCall: null,
  hasUnsentChanges: false,
  isStorageFull: false,
  syncError: null,
};

interface StateSources {
  store: RollCallStore;
  scope: Pick<RollCallScope, 'siteId' | 'ownerId'>;
  terminal: TerminalRecords;
  syncError: ApiError | null;
}

export function buildRollCallState(sources: StateSources): RollCallState {
  const { store, scope, terminal, syncError } = sources;
  const nowMs = store.clock.getNowMs();
  const presence = store.getPresence(scope.siteId);
  const changes = store.listChanges(scope.ownerId).filter(({ siteId }) => siteId === scope.siteId);
  const { site } = terminal.getState();
  const people =
    site?.id === scope.siteId
      ? applyTerminalRecords({ terminal, site, presence, nowMs })
      : (presence?.people ?? []);
  const rollCall = applyChanges(presence?.rollCall ?? null, changes, nowMs);
  return {
    people: presence || people.length > 0 ? people : null,
    syncedAt: presence?.serverTime ?? null,
    nowMs,
    laggingTerminalLabels: presence?.laggingTerminalLabels ?? [],
    rollCall: rollCall?.isRunning
      ? { ...rollCall, people: mergePeople(rollCall.people, people) }
      : rollCall,
    hasUnsentChanges: changes.length > 0,
    isStorageFull: store.hasVolatileChanges(),
    syncError,
  };
}
