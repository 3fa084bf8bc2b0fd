import type { AxiosRequestConfig } from 'axios';

import { type ApiError, toApiError } from '../api/apiError';
import type { Transport } from '../api/transport';
import { connectRealtime, type RealtimeEventName } from '../realtime/connectRealtime';
import type { Pairing, TerminalDevice, TerminalStores } from '../terminal/terminalStores';
import type { DeltaFeed, DeltaPage } from './deltaFeed';
import { removeOutdatedRecords } from './kioskCache';
import { sendPendingPunches } from './punchSender';
import type { SenderContext } from './senderContext';
import { createStatusReporter } from './statusReporter';
import { createSyncLoop, type SyncLoop } from './syncLoop';
import {
  createTerminalClient,
  NO_CONNECTION_ERROR,
  REVOKED_ERROR_CODE,
  type SendRequest,
} from './terminalClient';
import { sendPendingVisits } from './visitSender';

/** Also bounds how long a silent server goes unnoticed. */
export const RECORD_INTERVAL_MS = 60_000;
export const TEMPLATE_INTERVAL_MS = 15 * 60_000;

/** A server event, or `connect` when the socket connects or reconnects. */
export type TerminalEventName = RealtimeEventName | 'connect';

export interface SyncActivity {
  isSyncing: boolean;
  /** Why the last attempt failed, or null when it succeeded. */
  syncError: ApiError | null;
  /** The same for the download of templates, which does not affect sending. */
  templateError: ApiError | null;
  lastSyncedAtMs: number | null;
}

export const INITIAL_ACTIVITY: SyncActivity = {
  isSyncing: false,
  syncError: null,
  templateError: null,
  lastSyncedAtMs: null,
};

export interface SyncSession {
  sendRequest: SendRequest;
  getActivity(): SyncActivity;
  /** Call after an enqueue. Respects a backoff. */
  sendQueuedItems(): void;
  /** Sends and refreshes everything at once, even during a backoff. */
  syncNow(): void;
  stop(): void;
}

interface SyncSessionOptions {
  device: TerminalDevice;
  transport: Transport;
  stores: TerminalStores;
  pairing: Pairing;
  onChange(): void;
  onEvent(eventName: TerminalEventName): void;
  onRevoked(): void;
}

/** Resolves with the step's error, so that one failing route does not block the others. */
async function attemptStep(runStep: () => Promise<void>): Promise<unknown> {
  try {
    await runStep();
    return null;
  } catch (error) {
    if (toApiError(error).code === NO_CONNECTION_ERROR.code) {
      throw error;
    }
    return error;
  }
}

/** Keeps one pairing in sync. Records, templates and photos each have a loop of their own. */
export function startSyncSession(options: SyncSessionOptions): SyncSession {
  const { device, transport, stores, pairing, onChange, onEvent, onRevoked } = options;
  const { queue, cache, templates, photos, clock } = stores;
  const siteId = pairing.site.id;
  const abortController = new AbortController();
  const { signal } = abortController;
  const sendRequest = createTerminalClient({ ...pairing, transport, signal, onRevoked });
  const reportStatus = createStatusReporter(options, sendRequest);
  let activity = INITIAL_ACTIVITY;

  function updateActivity(changes: Partial<SyncActivity>): void {
    activity = { ...activity, ...changes };
    onChange();
  }

  function createSenderContext(loop: SyncLoop): SenderContext {
    async function sendItemRequest<T>(config: AxiosRequestConfig): Promise<T> {
      const body = await sendRequest<T>(config);
      loop.resetBackoff();
      return body;
    }
    return { siteId, queue, cache, sendRequest: sendItemRequest };
  }

  async function pullFeed<Page extends DeltaPage>(
    path: string,
    feed: DeltaFeed<Page>,
  ): Promise<Page> {
    let page: Page;
    do {
      const params = { cursor: feed.getPosition().cursor };
      page = await sendRequest<Page>({ url: `/sites/${siteId}/${path}`, params });
      feed.applyPage(page);
      onChange();
    } while (page.hasMore);
    return page;
  }

  async function pullKioskData(): Promise<void> {
    const { site, terminal } = await pullFeed('kiosk-data', cache.feed);
    stores.savePairing({ ...pairing, site, terminal });
  }

  // Sending and refreshing share a loop, so a page can never predate an acknowledged item.
  async function syncRecords(): Promise<void> {
    updateActivity({ isSyncing: true });
    clock.saveOffset();
    stores.pinLockouts.saveCountdowns();
    stores.codeLockouts.saveCountdowns();
    if (activity.lastSyncedAtMs === null) {
      // After a start the clock is unverified, and a long backlog must not delay its correction.
      await attemptStep(() => reportStatus(queue.getCounts(siteId).pendingCount > 0));
    }
    const senderContext = createSenderContext(recordLoop);
    const punchError = await attemptStep(() => sendPendingPunches(senderContext));
    const visitError = await attemptStep(() => sendPendingVisits(senderContext));
    const pullError = await attemptStep(pullKioskData);
    const sendError = punchError ?? visitError;
    await reportStatus(sendError !== null);
    if (sendError ?? pullError) {
      throw sendError ?? pullError;
    }
    removeOutdatedRecords(cache, clock.getNowMs());
    if (activity.syncError) {
      templateLoop.forceRun();
      photoLoop.forceRun();
    }
    updateActivity({ isSyncing: false, syncError: null, lastSyncedAtMs: clock.getNowMs() });
  }

  async function syncTemplates(): Promise<void> {
    await pullFeed('templates', templates.feed);
    // Built now, so that the next employee does not wait for it.
    templates.getIndex();
    updateActivity({ templateError: null });
  }

  async function syncPhotos(): Promise<void> {
    const previousCounts = queue.getCounts(siteId);
    await photos.sendPendingPhotos(createSenderContext(photoLoop));
    if (queue.getCounts(siteId) !== previousCounts) {
      recordLoop.requestRun();
    }
    await photos.deleteUnqueuedFiles();
  }

  const recordLoop = createSyncLoop({
    runTask: syncRecords,
    intervalMs: RECORD_INTERVAL_MS,
    onError: error => updateActivity({ isSyncing: false, syncError: toApiError(error) }),
  });
  const templateLoop = createSyncLoop({
    runTask: syncTemplates,
    intervalMs: TEMPLATE_INTERVAL_MS,
    onError: error => updateActivity({ templateError: toApiError(error) }),
  });
  const photoLoop = createSyncLoop({
    runTask: syncPhotos,
    intervalMs: TEMPLATE_INTERVAL_MS,
    // The record loop finds out whether the server is unreachable, or only the upload failed.
    onError: recordLoop.requestRun,
  });
  const loops = [recordLoop, templateLoop, photoLoop];

  function syncNow(): void {
    loops.forEach(loop => loop.forceRun());
  }

  function handleEvent(eventName: TerminalEventName): void {
    if (eventName === 'connect' || eventName === 'employee:updated') {
      syncNow();
    } else if (eventName !== 'rollCall:updated') {
      recordLoop.requestRun();
    }
    onEvent(eventName);
  }

  const disconnectSocket = connectRealtime({
    serverUrl: pairing.serverUrl,
    transport,
    getToken: () => pairing.terminalToken,
    onEvent: handleEvent,
    onConnect: () => handleEvent('connect'),
    onRefused: errorCode => errorCode === REVOKED_ERROR_CODE && onRevoked(),
  });
  const unsubscribeFromConnectivity = device.connectivity.subscribe(isConnected => {
    if (!isConnected) {
      updateActivity({ syncError: NO_CONNECTION_ERROR });
    }
    // Attempts continue while disconnected: only the server's answer proves a connection.
    syncNow();
  });

  return {
    sendRequest,
    syncNow,
    getActivity: () => activity,
    sendQueuedItems() {
      recordLoop.requestRun();
      photoLoop.requestRun();
    },
    stop() {
      loops.forEach(loop => loop.stop());
      abortController.abort();
      disconnectSocket();
      unsubscribeFromConnectivity();
    },
  };
}
