import type { Device } from '../../device/Device';
import type { KeyValueStore } from '../../device/storage';
import type { LatestMarksResponse, PresenceResponse } from '../../redux/api/generatedApi';
import { createRecordStore, tryWrite } from '../sync/recordStore';
import { type CorrectedClock, createCorrectedClock } from '../time/correctedClock';
import type { ChangeContent, RollCallChange } from './rollCallChanges';

const ERASED_DETAILS = { name: null, affiliation: null, hostName: null, phone: null };

type NewChange = ChangeContent & Omit<RollCallChange, 'type' | 'sequenceNumber'>;

/** No write throws: with full storage, a roll call continues from memory. */
export interface RollCallStore {
  clock: CorrectedClock;
  getPresence(siteId: string): PresenceResponse | null;
  savePresence(presence: PresenceResponse): void;
  saveMarks(marks: LatestMarksResponse): void;
  /** Oldest first. */
  listChanges(ownerId: string): RollCallChange[];
  addChange(change: NewChange): void;
  removeChange(change: RollCallChange): void;
  /** Whether a restart would lose a change, because the storage was full. */
  hasVolatileChanges(): boolean;
  /** Erases every name and phone number. Unsent changes stay, with ids only. */
  erasePersonalData(): void;
}

/** Returns a store whose writes do not throw, with the keys whose last write failed. */
function tolerateFullStorage(store: KeyValueStore): KeyValueStore & { failedKeys: Set<string> } {
  const failedKeys = new Set<string>();
  return {
    ...store,
    failedKeys,
    set(key, value) {
      failedKeys.delete(key);
      if (!tryWrite(() => store.set(key, value))) {
        failedKeys.add(key);
      }
    },
    remove(key) {
      failedKeys.delete(key);
      tryWrite(() => store.remove(key));
    },
  };
}

export function openRollCallStore(
  { storage, clock }: Pick<Device, 'storage' | 'clock'>,
  storeIdPrefix: string,
): RollCallStore {
  // The suffix is the format version.
  const cacheStore = tolerateFullStorage(storage.openStore(`${storeIdPrefix}-cache-v1`));
  const changeStore = tolerateFullStorage(storage.openStore(`${storeIdPrefix}-changes-v1`));
  // After a restart, a time stored without its list would make the older list look current.
  const timeStore: KeyValueStore = {
    ...cacheStore,
    set(key, value) {
      if (![...cacheStore.failedKeys].some(failedKey => failedKey.startsWith('presence'))) {
        cacheStore.set(key, value);
      }
    },
  };

  // Separate records, so that a new time or mark does not rewrite the whole list.
  const presences = createRecordStore<Omit<PresenceResponse, 'serverTime'>>(cacheStore, 'presence');
  const serverTimes = createRecordStore<string>(timeStore, 'serverTime');
  const latestMarks = createRecordStore<LatestMarksResponse>(cacheStore, 'marks');
  const changes = createRecordStore<RollCallChange>(changeStore, 'change');
  let lastSequenceNumber = Math.max(0, ...changes.getAll().map(change => change.sequenceNumber));

  function saveChange(change: RollCallChange): void {
    changes.set(String(change.sequenceNumber), change);
  }

  return {
    clock: createCorrectedClock(clock, cacheStore),
    getPresence(siteId) {
      const presence = presences.get(siteId);
      const serverTime = serverTimes.get(siteId);
      if (!presence || !serverTime) {
        return null;
      }
      const latest = latestMarks.get(siteId);
      return presence.rollCall && latest?.revision === presence.revision
        ? { ...presence, serverTime, rollCall: { ...presence.rollCall, marks: latest.marks } }
        : { ...presence, serverTime };
    },
    savePresence({ serverTime, ...presence }) {
      const { siteId, revision, rollCall } = presence;
      presences.set(siteId, presence);
      latestMarks.set(siteId, { siteId, revision, marks: rollCall?.marks ?? [] });
      serverTimes.set(siteId, serverTime);
    },
    saveMarks: marks => latestMarks.set(marks.siteId, marks),
    listChanges: ownerId =>
      changes
        .getAll()
        .filter(change => change.ownerId === ownerId)
        .sort((first, second) => first.sequenceNumber - second.sequenceNumber),
    addChange(change) {
      lastSequenceNumber += 1;
      saveChange({ ...change, sequenceNumber: lastSequenceNumber });
    },
    removeChange: change => changes.remove(String(change.sequenceNumber)),
    hasVolatileChanges: () => changeStore.failedKeys.size > 0,
    erasePersonalData() {
      [presences, serverTimes, latestMarks].forEach(records => records.clear());
      cacheStore.clearAll();
      for (const change of changes.getAll()) {
        if (change.type !== 'mark') {
          const people = change.people.map(person => ({ ...person, ...ERASED_DETAILS }));
          saveChange({ ...change, people });
        }
      }
    },
  };
}
