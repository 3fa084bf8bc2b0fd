import type { SystemClock } from '../../device/Device';
import type { KeyValueStore } from '../../device/storage';
import { tryWrite } from '../sync/recordStore';

const MAX_FAILURE_COUNT = 5;

export interface Locked {
  status: 'locked';
  remainingMs: number;
}

/** Locks a key after five failures. Failures are forgotten `durationMs` after the last one. */
export interface Lockouts {
  /** Null when the key is not locked. */
  getLock(key: string): Locked | null;
  /** Returns the number of attempts left. */
  recordFailure(key: string): number;
  clearFailures(key: string): void;
  /** Stores the time left, from which the countdown resumes after a restart. */
  saveCountdowns(): void;
}

interface LockoutOptions {
  clock: SystemClock;
  store: KeyValueStore;
  storageKey: string;
  durationMs: number;
}

interface StoredCountdown {
  key: string;
  failureCount: number;
  remainingMs: number;
}

/** Uses only the monotonic clock, so that changing the device's date unlocks nothing. */
export function createLockouts({ clock, store, storageKey, durationMs }: LockoutOptions): Lockouts {
  let storedJson = store.getString(storageKey) ?? '[]';
  const storedCountdowns: StoredCountdown[] = JSON.parse(storedJson);
  const countdowns = new Map(
    storedCountdowns.map(({ key, failureCount, remainingMs }) => [
      key,
      { failureCount, endMonotonicMs: clock.getMonotonicMs() + remainingMs },
    ]),
  );

  function getCountdown(key: string): StoredCountdown | null {
    const countdown = countdowns.get(key);
    const remainingMs = (countdown?.endMonotonicMs ?? 0) - clock.getMonotonicMs();
    if (!countdown || remainingMs <= 0) {
      countdowns.delete(key);
      return null;
    }
    return { key, failureCount: countdown.failureCount, remainingMs };
  }

  function saveCountdowns(): void {
    const json = JSON.stringify([...countdowns.keys()].flatMap(key => getCountdown(key) ?? []));
    // With full storage the lockout still holds in memory, and the admin can open the menu.
    if (json !== storedJson && tryWrite(() => store.set(storageKey, json))) {
      storedJson = json;
    }
  }

  return {
    saveCountdowns,
    getLock(key) {
      const countdown = getCountdown(key);
      return countdown && countdown.failureCount >= MAX_FAILURE_COUNT
        ? { status: 'locked', remainingMs: countdown.remainingMs }
        : null;
    },
    recordFailure(key) {
      const failureCount = (getCountdown(key)?.failureCount ?? 0) + 1;
      countdowns.set(key, { failureCount, endMonotonicMs: clock.getMonotonicMs() + durationMs });
      saveCountdowns();
      return MAX_FAILURE_COUNT - failureCount;
    },
    clearFailures(key) {
      countdowns.delete(key);
      saveCountdowns();
    },
  };
}
