import type { Device } from '../../device/Device';
import type { KioskTerminal, SiteResponse } from '../../redux/api/generatedApi';
import { createLockouts, type Lockouts } from '../pin/lockouts';
import { createKioskCache, type KioskCache } from '../sync/kioskCache';
import { createPhotoOutbox, type PhotoOutbox } from '../sync/photoOutbox';
import { createRecordStore } from '../sync/recordStore';
import { createSyncQueue, type SyncQueue } from '../sync/syncQueue';
import { createTemplateCache, type TemplateCache } from '../sync/templateCache';
import { type CorrectedClock, createCorrectedClock } from '../time/correctedClock';
import { MINUTE_MS } from '../time/durations';

/**
 * Each store is a separate file, so losing the token or a cache cannot affect the queue. The suffix
 * is the format version: a release that changes a format migrates from the previous id.
 */
export const STORE_IDS = {
  pairing: 'terminal-pairing-v1',
  queue: 'terminal-queue-v1',
  kioskData: 'terminal-kiosk-data-v1',
  templates: 'terminal-templates-v1',
  timing: 'terminal-timing-v1',
};

const PAIRING_ID = 'current';
const PIN_LOCKOUT_MS = 5 * MINUTE_MS;
const CODE_LOCKOUT_MS = 60_000;

export type TerminalDevice = Pick<
  Device,
  'appVersion' | 'storage' | 'files' | 'connectivity' | 'clock'
>;

export interface Pairing {
  serverUrl: string;
  terminalToken: string;
  terminal: KioskTerminal;
  site: SiteResponse;
}

/** Everything that the terminal keeps across a restart. */
export interface TerminalStores {
  queue: SyncQueue;
  photos: PhotoOutbox;
  cache: KioskCache;
  templates: TemplateCache;
  clock: CorrectedClock;
  pinLockouts: Lockouts;
  codeLockouts: Lockouts;
  getPairing(): Pairing | null;
  savePairing(pairing: Pairing): void;
  /** Erases the token, templates, PIN hashes and visitor data. Unsent items stay. */
  eraseSiteData(): void;
}

export function openTerminalStores(
  { storage, files, clock }: TerminalDevice,
  onQueueChange: () => void,
): TerminalStores {
  const pairingStore = storage.openStore(STORE_IDS.pairing);
  const timingStore = storage.openStore(STORE_IDS.timing);
  const pairings = createRecordStore<Pairing>(pairingStore, 'pairing');
  const queue = createSyncQueue(storage.openStore(STORE_IDS.queue), onQueueChange);
  const cache = createKioskCache(storage.openStore(STORE_IDS.kioskData));
  const templates = createTemplateCache(storage.openStore(STORE_IDS.templates));

  function openLockouts(storageKey: string, durationMs: number): Lockouts {
    return createLockouts({ clock, store: timingStore, storageKey, durationMs });
  }

  return {
    queue,
    cache,
    templates,
    photos: createPhotoOutbox(files, queue),
    clock: createCorrectedClock(clock, timingStore),
    pinLockouts: openLockouts('pinLockouts', PIN_LOCKOUT_MS),
    codeLockouts: openLockouts('codeLockouts', CODE_LOCKOUT_MS),
    getPairing: () => pairings.get(PAIRING_ID) ?? null,
    savePairing: pairing => pairings.set(PAIRING_ID, pairing),
    eraseSiteData() {
      templates.feed.eraseAll();
      cache.feed.eraseAll();
      pairingStore.clearAll();
      pairings.clear();
    },
  };
}
