import { computeBackoffMs, createSyncLoop, RERUN_DELAY_MS } from './syncLoop';

function createLoop(runTask: () => Promise<void>) {
  return createSyncLoop({ runTask, intervalMs: 60_000, onError: jest.fn() });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test.each([
  [0, [500, 1_000, 8_000, 10_000]],
  [1, [1_000, 2_000, 16_000, 20_000]],
])('with a random value of %i the backoff doubles up to its cap', (randomValue, expectedDelays) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);

  expect([1, 2, 5, 100_000].map(computeBackoffMs)).toEqual(expectedDelays);
});

test('requests during a run cause one more run', async () => {
  const runTask = jest.fn().mockResolvedValue(undefined);
  const loop = createLoop(runTask);

  loop.requestRun();
  loop.requestRun();
  loop.requestRun();
  await jest.advanceTimersByTimeAsync(10 * RERUN_DELAY_MS);

  expect(runTask).toHaveBeenCalledTimes(2);
});

test('a request just after a run waits for the rerun delay', async () => {
  const runTask = jest.fn().mockResolvedValue(undefined);
  const loop = createLoop(runTask);
  loop.requestRun();
  await jest.advanceTimersByTimeAsync(RERUN_DELAY_MS - 1);

  loop.requestRun();

  expect(runTask).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(runTask).toHaveBeenCalledTimes(2);
});

test.each([
  ['requestRun', 1],
  ['forceRun', 2],
] as const)('%s during a backoff leaves the run count at %i', async (methodName, runCount) => {
  const runTask = jest.fn().mockRejectedValue(new Error('Network Error'));
  const loop = createLoop(runTask);
  loop.requestRun();
  await jest.advanceTimersByTimeAsync(0);

  loop[methodName]();

  expect(runTask).toHaveBeenCalledTimes(runCount);
});

test('a loop stopped during a run does not run again', async () => {
  const runTask = jest.fn().mockResolvedValue(undefined);
  const loop = createLoop(runTask);

  loop.requestRun();
  loop.stop();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(runTask).toHaveBeenCalledTimes(1);
});
