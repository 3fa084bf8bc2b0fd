import { REQUEST_TIMEOUT_MS } from '../api/httpClient';
import type { Transport } from '../api/transport';

export const REFUSAL_RETRY_DELAY_MS = 2_000;

export type RealtimeEventName =
  | 'visit:created'
  | 'visit:updated'
  | 'punch:created'
  | 'punch:updated'
  | 'employee:updated'
  | 'site:updated'
  | 'terminal:updated'
  | 'invitation:updated'
  | 'rollCall:updated';

interface RealtimeOptions {
  serverUrl: string;
  transport: Transport;
  /** Read at every connection attempt, so a refreshed token is used. */
  getToken(): string | null;
  onEvent(eventName: RealtimeEventName, payload: unknown): void;
  /** Also called on each reconnection. Events were lost meanwhile, so the caller refetches. */
  onConnect(): void;
  /** The server refused the token with this error code. Another attempt follows. */
  onRefused(errorCode: string): void;
}

/** Keeps a socket connected until the returned function is called. */
export function connectRealtime(options: RealtimeOptions): () => void {
  // socket.io reads a path in the URL as a namespace, so a proxy's prefix is passed separately.
  const origin = options.serverUrl.split('/', 3).join('/');
  const socket = options.transport.openSocket(origin, {
    path: `${options.serverUrl.slice(origin.length)}/socket.io`,
    // Polling needs every request to reach the same server process.
    transports: ['websocket'],
    forceNew: true,
    timeout: REQUEST_TIMEOUT_MS,
    auth: sendAuth => sendAuth({ token: options.getToken() }),
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // socket.io retries a network failure itself, but not a refusal or a server-side disconnect.
  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
  }

  socket.onAny(options.onEvent);
  socket.on('connect', options.onConnect);
  socket.on('connect_error', error => {
    if (!socket.active) {
      scheduleRetry();
      options.onRefused(error.message);
    }
  });
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      scheduleRetry();
    }
  });

  return () => {
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}
