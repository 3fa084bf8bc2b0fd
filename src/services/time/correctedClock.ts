import type { SystemClock } from '../../device/Device';
import type { KeyValueStore } from '../../device/storage';
import { REQUEST_TIMEOUT_MS } from '../api/httpClient';
import { tryWrite } from '../sync/recordStore';
import { MINUTE_MS } from './durations';

const REFERENCE_KEY = 'clockReference';
const OFFSET_TOLERANCE_MS = 1_000;
/** How far the time may precede the last server time before the wall clock counts as reset. */
const RESET_TOLERANCE_MS = 5 * MINUTE_MS;

interface ClockReference {
  /** The corrected time minus the wall clock. */
  offsetMs: number;
  lastServerEpochMs: number;
}

/** The server's time, carried forward by the monotonic clock. */
export interface CorrectedClock {
  getNowMs(): number;
  /** Whether the time precedes one that the server has reported, as it can after a power cut. */
  isReset(): boolean;
  /** Call when the response arrives. `sentAtMonotonicMs` is when its request started. */
  applyServerTime(serverEpochMs: number, sentAtMonotonicMs: number): void;
  /**
   * Stores the offset from the wall clock, which is the only reference after a restart. While
   * `isReset`, follows the wall clock instead, because the system may have corrected it.
   */
  reconcileWallClock(): void;
}

export function createCorrectedClock(clock: SystemClock, store: KeyValueStore): CorrectedClock {
  const storedJson = store.getString(REFERENCE_KEY);
  let savedReference: ClockReference = storedJson
    ? JSON.parse(storedJson)
    : { offsetMs: 0, lastServerEpochMs: 0 };
  let { lastServerEpochMs } = savedReference;
  let monotonicOriginEpochMs = computeWallClockOrigin();

  function computeWallClockOrigin(): number {
    return clock.getEpochMs() + savedReference.offsetMs - clock.getMonotonicMs();
  }

  function getNowMs(): number {
    return Math.round(monotonicOriginEpochMs + clock.getMonotonicMs());
  }

  function isReset(): boolean {
    return getNowMs() < lastServerEpochMs - RESET_TOLERANCE_MS;
  }

  function saveReference(): void {
    const reference = { offsetMs: getNowMs() - clock.getEpochMs(), lastServerEpochMs };
    const hasChanged =
      Math.abs(reference.offsetMs - savedReference.offsetMs) > OFFSET_TOLERANCE_MS ||
      Math.abs(lastServerEpochMs - savedReference.lastServerEpochMs) > RESET_TOLERANCE_MS;
    if (hasChanged && tryWrite(() => store.set(REFERENCE_KEY, JSON.stringify(reference)))) {
      savedReference = reference;
    }
  }

  return {
    getNowMs,
    isReset,
    applyServerTime(serverEpochMs, sentAtMonotonicMs) {
      const roundTripMs = clock.getMonotonicMs() - sentAtMonotonicMs;
      // Only a suspension of the app outlasts the timeout, and then the server time is stale.
      if (roundTripMs <= REQUEST_TIMEOUT_MS) {
        // The server is assumed to have read its clock halfway through the round trip.
        monotonicOriginEpochMs = serverEpochMs - sentAtMonotonicMs - roundTripMs / 2;
        lastServerEpochMs = serverEpochMs;
        saveReference();
      }
    },
    reconcileWallClock() {
      if (isReset()) {
        monotonicOriginEpochMs = computeWallClockOrigin();
      } else {
        saveReference();
      }
    },
  };
}
