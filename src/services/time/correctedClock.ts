import type { SystemClock } from '../../device/Device';
import type { KeyValueStore } from '../../device/storage';
import { tryWrite } from '../sync/recordStore';

const OFFSET_KEY = 'clockOffsetMs';
const OFFSET_TOLERANCE_MS = 1_000;

/** The server's time, carried forward by the monotonic clock. */
export interface CorrectedClock {
  getNowMs(): number;
  /** Call when the response arrives. `sentAtMonotonicMs` is when its request started. */
  applyServerTime(serverEpochMs: number, sentAtMonotonicMs: number): void;
  /** Stores the offset from the wall clock, which is the only reference after a restart. */
  saveOffset(): void;
}

export function createCorrectedClock(clock: SystemClock, store: KeyValueStore): CorrectedClock {
  let savedOffsetMs = Number(store.getString(OFFSET_KEY) ?? 0);
  let monotonicOriginEpochMs = clock.getEpochMs() + savedOffsetMs - clock.getMonotonicMs();

  function getNowMs(): number {
    return Math.round(monotonicOriginEpochMs + clock.getMonotonicMs());
  }

  function saveOffset(): void {
    const offsetMs = getNowMs() - clock.getEpochMs();
    const hasChanged = Math.abs(offsetMs - savedOffsetMs) > OFFSET_TOLERANCE_MS;
    if (hasChanged && tryWrite(() => store.set(OFFSET_KEY, String(offsetMs)))) {
      savedOffsetMs = offsetMs;
    }
  }

  return {
    getNowMs,
    saveOffset,
    applyServerTime(serverEpochMs, sentAtMonotonicMs) {
      // The server is assumed to have read its clock halfway through the round trip.
      monotonicOriginEpochMs = serverEpochMs - (sentAtMonotonicMs + clock.getMonotonicMs()) / 2;
      saveOffset();
    },
  };
}
