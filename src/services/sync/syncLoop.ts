const INITIAL_BACKOFF_MS = 1_000;
/** With the 10 s request timeout, an attempt starts within 30 s of the server's return. */
const MAX_BACKOFF_MS = 20_000;
/** Limits the request rate while events arrive continuously. */
export const RERUN_DELAY_MS = 300;

export interface SyncLoop {
  /** Runs the task now, or after the run in progress. Does not shorten a backoff. */
  requestRun(): void;
  /** As `requestRun`, but also ends a backoff. */
  forceRun(): void;
  /** Call when a run makes progress, so that a lossy link is retried at the shortest delay. */
  resetBackoff(): void;
  stop(): void;
}

interface SyncLoopOptions {
  runTask(): Promise<void>;
  /** The delay after a successful run. */
  intervalMs: number;
  onError(error: unknown): void;
}

/** Exponential, with jitter so that a site's terminals do not all retry at the same instant. */
export function computeBackoffMs(failureCount: number): number {
  const limitMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1));
  return (limitMs * (1 + Math.random())) / 2;
}

/** Repeats a task from the first request on. Runs never overlap. */
export function createSyncLoop({ runTask, intervalMs, onError }: SyncLoopOptions): SyncLoop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRunning = false;
  let isStopped = false;
  let isRerunRequested = false;
  let isInRerunDelay = false;

  async function runOnce(): Promise<void> {
    clearTimeout(timer);
    isRunning = true;
    isInRerunDelay = false;
    isRerunRequested = false;
    try {
      await runTask();
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      if (!isStopped) {
        onError(error);
      }
    }
    isRunning = false;
    if (!isStopped) {
      isInRerunDelay = failureCount === 0;
      timer = isInRerunDelay
        ? setTimeout(endRerunDelay, RERUN_DELAY_MS)
        : setTimeout(runOnce, computeBackoffMs(failureCount));
    }
  }

  function endRerunDelay(): void {
    isInRerunDelay = false;
    if (isRerunRequested) {
      void runOnce();
    } else {
      timer = setTimeout(runOnce, intervalMs - RERUN_DELAY_MS);
    }
  }

  function requestRun(): void {
    if (isRunning || isInRerunDelay) {
      isRerunRequested = true;
    } else if (failureCount === 0 && !isStopped) {
      void runOnce();
    }
  }

  return {
    requestRun,
    forceRun() {
      failureCount = 0;
      isInRerunDelay = false;
      requestRun();
    },
    resetBackoff() {
      failureCount = 0;
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
