import type { Locked, Lockouts } from '../pin/lockouts';

/**
 * Refuses lookups for a minute after five unknown codes. A known code does not reset the count,
 * because a visitor could otherwise alternate guesses with their own code.
 */
export async function throttleLookup<Result extends { status: string }>(
  lockouts: Lockouts,
  lockoutKey: string,
  lookUpCode: () => Promise<Result>,
): Promise<Result | Locked> {
  const lock = lockouts.getLock(lockoutKey);
  if (lock) {
    return lock;
  }
  const result = await lookUpCode();
  if (result.status === 'unknown') {
    lockouts.recordFailure(lockoutKey);
  }
  return lockouts.getLock(lockoutKey) ?? result;
}
