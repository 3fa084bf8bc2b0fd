import type { Page } from '@playwright/test';

declare global {
  interface Window {
    setTimePaused(isPaused: boolean): void;
  }
}

/**
 * Lets a test hold a timed state on screen by pausing the monotonic clock and long timers.
 * Playwright's own clock would also stop animation frames, and with them the layout.
 */
export function installPausableTime(page: Page) {
  return page.evaluate(() => {
    const getRealNow = performance.now.bind(performance);
    const setRealTimeout = window.setTimeout.bind(window);
    const deferredCallbacks: (() => void)[] = [];
    let pausedAtMs: number | null = null;
    let totalPausedMs = 0;

    performance.now = () => (pausedAtMs ?? getRealNow()) - totalPausedMs;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs = 0) =>
        setRealTimeout(
          () =>
            pausedAtMs !== null && delayMs >= 1000 ? deferredCallbacks.push(callback) : callback(),
          delayMs,
        ),
    });
    window.setTimePaused = isPaused => {
      totalPausedMs += pausedAtMs === null ? 0 : getRealNow() - pausedAtMs;
      pausedAtMs = isPaused ? getRealNow() : null;
      deferredCallbacks.splice(0).forEach(callback => callback());
    };
  });
}

export async function runWithTimePaused(page: Page, action: () => Promise<void>) {
  await page.evaluate(() => window.setTimePaused(true));
  await action();
  await page.evaluate(() => window.setTimePaused(false));
}
