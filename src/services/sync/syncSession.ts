import type { AxiosRequestConfig } from 'axios';

import type { TemplatePage } from '../../redux/api/generatedApi';
import { type ApiError, toApiError } from '../api/apiError';
import type { Transport } from '../api/transport';
import { connectRealtime, type RealtimeEventName } from '../realtime/connectRealtime';
import { MINUTE_MS } from '../time/durations';
import { eraseClosedVisitVectors } from '../visit/openVisits';
import { type EmployeePunch, removeOutdatedRecords } from './kioskCache';
import { createKioskRefresher, REFRESH_INTERVAL_MS } from './kioskRefresher';
import { sendPendingPunches } from './punchSender';
import { tryWrite } from './recordStore';
import type { SenderContext } from './senderContext';
import type { SessionContext } from './sessionContext';
import { createStatusReporter } from './statusReporter';
import { createSyncLoop, type SyncLoop } from './syncLoop';
import {
  attemptStep,
  createTerminalClient,
  NO_CONNECTION_ERROR,
  REVOKED_ERROR_CODE,
  type SendRequest,
} from './terminalClient';
import { sendPendingVisits } from './visitSender';

const TEMPLATE_INTERVAL_MS = 15 * MINUTE_MS;

interface EventPayload {
  ids?: string[];
  punches?: EmployeePunch[];
}

/** A server event, or `connect` when the socket connects or reconnects. */
export type TerminalEventName = RealtimeEventName | 'connect';

export interface SyncActivity {
  isSyncing: boolean;
  /** Why the last attempt failed, or null when it succeeded. */
  syncError: ApiError | null;
  /** The same for the download of templates, which does not affect sending. */
  templateError: ApiError | null;
  /** The server's answer to the last photo upload, if it was an error. */
  photoError: ApiError | null;
  lastSyncedAtMs: number | null;
}

export const INITIAL_ACTIVITY: SyncActivity = {
  isSyncing: false,
  syncError: null,
  templateError: null,
  photoError: null,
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

interface SyncSessionOptions extends Omit<SessionContext, 'sendRequest'> {
  transport: Transport;
  onChange(): void;
  onEvent(eventName: TerminalEventName): void;
  onRevoked(): void;
}

/** Keeps one pairing in sync. Records, templates and photos each have a loop of their own. */
export function startSyncSession(options: SyncSessionOptions): SyncSession {
  const { device, transport, stores, pairing, onChange, onEvent, onRevoked } = options;
  const { queue, cache, templates, photos, clock } = stores;
  const siteId = pairing.site.id;
  const abortController = new AbortController();
  const { signal } = abortController;
  const sendRequest = createTerminalClient({ ...pairing, transport, signal, onRevoked });
  const reportStatus = createStatusReporter({ ...options, sendRequest });
  const refresher = createKioskRefresher({ ...options, sendRequest });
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

  async function pullKioskData(): Promise<void> {
    if (await refresher.pullDuePage()) {
      recordLoop.requestRun();
    }
  }

  function refreshKioskData(): void {
    refresher.markStale();
    recordLoop.requestRun();
  }

  // Sending and refreshing share a loop, so a page can never predate an acknowledged item.
  async function syncRecords(): Promise<void> {
    updateActivity({ isSyncing: true });
    clock.reconcileWallClock();
    tryWrite(() => eraseClosedVisitVectors(stores, clock.getNowMs()));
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
    let page: TemplatePage;
    do {
      const params = { cursor: templates.feed.getPosition().cursor };
      page = await sendRequest({ url: `/sites/${siteId}/templates`, params });
      templates.feed.applyPage(page);
      templateLoop.resetBackoff();
      updateActivity({ templateError: null });
    } while (page.hasMore);
    // Built now, so that the next employee does not wait for it.
    templates.getIndex();
  }

  async function syncPhotos(): Promise<void> {
    await photos.sendPendingPhotos(createSenderContext(photoLoop));
    if (activity.photoError) {
      updateActivity({ photoError: null });
    }
    await photos.deleteUnqueuedFiles();
  }

  const recordLoop = createSyncLoop({
    runTask: syncRecords,
    intervalMs: REFRESH_INTERVAL_MS,
    onError(error) {
      refresher.markStale();
      updateActivity({ isSyncing: false, syncError: toApiError(error) });
    },
  });
  const templateLoop = createSyncLoop({
    runTask: syncTemplates,
    intervalMs: TEMPLATE_INTERVAL_MS,
    onError: error => updateActivity({ templateError: toApiError(error) }),
  });
  const photoLoop = createSyncLoop({
    runTask: syncPhotos,
    intervalMs: TEMPLATE_INTERVAL_MS,
    onError(error) {
      const apiError = toApiError(error);
      updateActivity({ photoError: apiError.status === null ? null : apiError });
      // The record loop finds out whether the server is unreachable, or only the upload failed.
      refreshKioskData();
    },
  });
  const loops = [recordLoop, templateLoop, photoLoop];

  function syncNow(): void {
    refresher.markStale();
    loops.forEach(loop => loop.forceRun());
  }

  function handleEvent(eventName: TerminalEventName, payload: unknown = {}): void {
    const { ids = [], punches } = payload as EventPayload;
    const isOtherTerminal = eventName === 'terminal:updated' && !ids.includes(pairing.terminal.id);
    if (eventName === 'connect' || eventName === 'employee:updated') {
      syncNow();
    } else if (punches?.length === ids.length) {
      // A refresh by every terminal for every punch would overload the server in a rush.
      refresher.receivePunches(punches);
    } else if (eventName !== 'rollCall:updated' && !isOtherTerminal) {
      refreshKioskData();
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
