import type { KioskCache } from './kioskCache';
import type { SyncQueue } from './syncQueue';
import type { SendRequest } from './terminalClient';

export interface SenderContext {
  siteId: string;
  queue: SyncQueue;
  cache: KioskCache;
  sendRequest: SendRequest;
}
