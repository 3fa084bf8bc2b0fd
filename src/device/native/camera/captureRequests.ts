import type { CapturedFrame } from '../../camera';

export const CAPTURE_TIMEOUT_MS = 5000;

interface CaptureRequests {
  waitForCapture(): Promise<CapturedFrame>;
  resolveAll(capture: CapturedFrame): void;
}

export function createCaptureRequests(): CaptureRequests {
  const resolvers = new Set<(capture: CapturedFrame) => void>();

  return {
    waitForCapture: () =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
          resolvers.delete(resolveRequest);
          reject(new Error(`No frame was captured within ${CAPTURE_TIMEOUT_MS} ms`));
        }, CAPTURE_TIMEOUT_MS);

        function resolveRequest(capture: CapturedFrame): void {
          clearTimeout(timer);
          resolve(capture);
        }
        resolvers.add(resolveRequest);
      }),
    resolveAll(capture) {
      resolvers.forEach(resolveRequest => resolveRequest(capture));
      resolvers.clear();
    },
  };
}
