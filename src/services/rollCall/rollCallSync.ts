import type { AxiosRequestConfig } from 'axios';

import type { Device } from '../../device/Device';
import type {
  LatestMarksResponse,
  PresenceResponse,
  RollCallReceipt,
} from '../../redux/api/generatedApi';
import { type ApiError, toApiError } from '../api/apiError';
import { createSyncLoop } from '../sync/syncLoop';
import type { TerminalEventName } from '../sync/syncSession';
import {
  assertAcknowledged,
  attemptStep,
  NO_CONNECTION_ERROR,
  type SendRequest,
} from '../sync/terminalClient';
import { buildUpdate, type RollCallChange } from './rollCallChanges';
import type { RollCallStore } from './rollCallStore';

/** Receptionists receive no punch events, so this bounds the age of their list. */
export const PRESENCE_INTERVAL_MS = 30_000;
/** The shortest time between two reads of the list that events cause. */
export const BACKGROUND_THROTTLE_MS = 10_000;
const WATCHED_THROTTLE_MS = 2_000;
/** Shares marks while the socket is down. */
const WATCHED_POLL_INTERVAL_MS = 5_000;
/** The server's limit of marks in one request. */
export const MAX_BATCH_SIZE = 1_000;

const IGNORED_EVENTS: TerminalEventName[] = ['terminal:updated', 'invitation:updated'];

/** Whose roll call this is, and how it reaches the server. */
export interface RollCallScope {
  siteId: string;
  /** A change is sent only by its owner, because the server records the sender as its author. */
  ownerId: string;
  getActorName(): string;
  sendRequest: SendRequest;
}

export interface RollCallSync {
  /** Why the last attempt failed, or null. */
  getError(): ApiError | null;
  /** Call after a change. Respects a backoff. */
  sendChanges(): void;
  /** Sends and refreshes at once, even during a backoff. */
  syncNow(): void;
  handleEvent(eventName: TerminalEventName): void;
  stop(): void;
}

interface RollCallSyncOptions {
  device: Pick<Device, 'clock' | 'connectivity'>;
  store: RollCallStore;
  scope: RollCallScope;
  isWatched(): boolean;
  onChange(): void;
}

export function startRollCallSync(options: RollCallSyncOptions): RollCallSync {
  const { device, store, scope, isWatched, onChange } = options;
  const { siteId, ownerId } = scope;
  let syncError: ApiError | null = null;
  let presenceReadAtMs = -Infinity;
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const body = await scope.sendRequest<Body>(config);
    // A response that arrives after sign-out must not restore the erased list.
    if (isStopped) {
      throw NO_CONNECTION_ERROR;
    }
    return body;
  }

  async function pullPresence(): Promise<void> {
    clearTimeout(throttleTimer);
    const sentAtMs = device.clock.getMonotonicMs();
    presenceReadAtMs = sentAtMs;
    const presence = await sendRequest<PresenceResponse>({ url: `/sites/${siteId}/presence` });
    assertAcknowledged(presence.siteId, siteId);
    store.clock.applyServerTime(Date.parse(presence.serverTime), sentAtMs);
    store.savePresence(presence);
  }

  async function pullLatestState(): Promise<void> {
    if (device.clock.getMonotonicMs() - presenceReadAtMs < PRESENCE_INTERVAL_MS) {
      const url = `/sites/${siteId}/roll-call-marks`;
      const latestMarks = await sendRequest<LatestMarksResponse>({ url });
      assertAcknowledged(latestMarks.siteId, siteId);
      if (latestMarks.revision === store.getPresence(siteId)?.revision) {
        store.saveMarks(latestMarks);
        return;
      }
    }
    await pullPresence();
  }

  async function pushChanges(partId: string, changes: RollCallChange[]): Promise<void> {
    const receipt = await sendRequest<RollCallReceipt>({
      method: 'PUT',
      url: `/roll-calls/${partId}`,
      data: buildUpdate(changes, new Date(store.clock.getNowMs()).toISOString()),
    });
    assertAcknowledged(receipt.id, partId);
  }

  async function syncRollCall(): Promise<void> {
    const changes = store.listChanges(ownerId);
    const sentChanges: RollCallChange[] = [];
    let pushError: unknown = null;
    for (const partId of new Set(changes.map(change => change.partId))) {
      const batch = changes.filter(change => change.partId === partId).slice(0, MAX_BATCH_SIZE);
      const error = await attemptStep(() => pushChanges(partId, batch));
      pushError ??= error;
      if (!error) {
        sentChanges.push(...batch);
      }
    }
    await pullLatestState();
    // Only now does the stored state include them; an earlier removal would undo marks on screen.
    sentChanges.forEach(store.removeChange);
    if (pushError) {
      throw pushError;
    }
    if (sentChanges.length < changes.length) {
      loop.requestRun();
    }
    syncError = null;
    onChange();
  }

  const loop = createSyncLoop({
    runTask: syncRollCall,
    intervalMs: PRESENCE_INTERVAL_MS,
    onError(error) {
      presenceReadAtMs = -Infinity;
      syncError = toApiError(error);
      onChange();
    },
  });

  function syncNow(): void {
    presenceReadAtMs = -Infinity;
    loop.forceRun();
  }

  function scheduleRefresh(): void {
    const throttleMs = isWatched() ? WATCHED_THROTTLE_MS : BACKGROUND_THROTTLE_MS;
    const delayMs = Math.max(0, presenceReadAtMs + throttleMs - device.clock.getMonotonicMs());
    clearTimeout(throttleTimer);
    throttleTimer = setTimeout(() => {
      presenceReadAtMs = -Infinity;
      loop.requestRun();
    }, delayMs);
  }

  function handleEvent(eventName: TerminalEventName): void {
    // A start must show at once; the marks that follow matter only to an open screen.
    const isUrgent = isWatched() || !store.getPresence(siteId)?.rollCall?.isRunning;
    if (eventName === 'connect') {
      syncNow();
    } else if (eventName === 'rollCall:updated' && isUrgent) {
      loop.requestRun();
    } else if (!IGNORED_EVENTS.includes(eventName)) {
      scheduleRefresh();
    }
  }

  const pollTimer = setInterval(() => isWatched() && loop.forceRun(), WATCHED_POLL_INTERVAL_MS);
  const unsubscribeFromConnectivity = device.connectivity.subscribe(syncNow);

  return {
    getError: () => syncError,
    sendChanges: loop.requestRun,
    syncNow,
    handleEvent,
    stop() {
      isStopped = true;
      loop.stop();
      clearTimeout(throttleTimer);
      clearInterval(pollTimer);
      unsubscribeFromConnectivity();
    },
  };
}
