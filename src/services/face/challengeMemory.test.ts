import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { HOUR_MS } from '../time/durations';
import { createChallengeMemory } from './challengeMemory';

const FAILURE_EPOCH_MS = Date.UTC(2026, 0, 12, 9);

function createClock(epochMs: number, monotonicMs: number) {
  return { getEpochMs: () => epochMs, getMonotonicMs: () => monotonicMs };
}

test.each([
  ['a restart', createClock(FAILURE_EPOCH_MS + 60_000, 0), true],
  ['a clock set forward', createClock(FAILURE_EPOCH_MS + HOUR_MS, HOUR_MS + 60_000), true],
  ['a clock set back', createClock(FAILURE_EPOCH_MS - HOUR_MS, HOUR_MS + 60_000), true],
  ['a restart an hour later', createClock(FAILURE_EPOCH_MS + HOUR_MS, 0), false],
])('keeps the 10-minute period across %s', (_title, laterClock, expected) => {
  const storage = createMemoryStorage();
  createChallengeMemory(storage, createClock(FAILURE_EPOCH_MS, HOUR_MS)).recordPassiveFailure('a');

  expect(createChallengeMemory(storage, laterClock).isChallengeRequired('a')).toBe(expected);
});
