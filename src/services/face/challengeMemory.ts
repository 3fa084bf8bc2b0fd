import type { SystemClock } from '../../device/Device';
import type { Storage } from '../../device/storage';
import { tryWrite } from '../sync/recordStore';
import { MINUTE_MS } from '../time/durations';

/** The suffix is the format version. */
const STORE_ID = 'liveness-failures-v1';
const CHALLENGE_PERIOD_MS = 10 * MINUTE_MS;

interface FailureTime {
  epochMs: number;
  monotonicMs: number;
}

/** Remembers who failed the passive check, so that showing a print repeatedly gains nothing. */
interface ChallengeMemory {
  recordPassiveFailure(employeeId: string): void;
  isChallengeRequired(employeeId: string): boolean;
}

export function createChallengeMemory(storage: Storage, clock: SystemClock): ChallengeMemory {
  const store = storage.openStore(STORE_ID);

  function isChallengeRequired(employeeId: string): boolean {
    const json = store.getString(employeeId);
    if (json === undefined) {
      return false;
    }
    const failure: FailureTime = JSON.parse(json);
    // The wall clock survives a restart, and the monotonic clock a change of the wall clock.
    return [
      clock.getEpochMs() - failure.epochMs,
      clock.getMonotonicMs() - failure.monotonicMs,
    ].some(elapsedMs => elapsedMs >= 0 && elapsedMs < CHALLENGE_PERIOD_MS);
  }

  return {
    isChallengeRequired,
    recordPassiveFailure(employeeId) {
      const expiredIds = store.getAllKeys().filter(id => !isChallengeRequired(id));
      const failure: FailureTime = {
        epochMs: clock.getEpochMs(),
        monotonicMs: clock.getMonotonicMs(),
      };
      // With full storage the challenge still runs, and the punch then reports that it is not saved.
      tryWrite(() => {
        expiredIds.forEach(id => store.remove(id));
        store.set(employeeId, JSON.stringify(failure));
      });
    },
  };
}
