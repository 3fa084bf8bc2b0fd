import type { SiteResponse } from '../../redux/api/generatedApi';
import { EMPTY_COUNTS } from '../sync/syncQueue';
import { INITIAL_ACTIVITY, type SyncActivity } from '../sync/syncSession';
import type { TerminalStores } from './terminalStores';

/** Templates are most of a first sync's bytes. */
const TEMPLATE_PROGRESS_WEIGHT = 0.9;

export interface TerminalState extends Omit<SyncActivity, 'templateError' | 'photoError'> {
  /** The site with its settings. Like `terminalId` and `label`, null while not paired. */
  site: SiteResponse | null;
  terminalId: string | null;
  label: string | null;
  /** True when there is no network, and when the server does not answer properly. */
  isOffline: boolean;
  /** Unsent items of the paired site. */
  pendingCount: number;
  failedCount: number;
  /** From 0 to 1 until all of the site's data has arrived once; then null. */
  firstSyncProgress: number | null;
}

function getFirstSyncProgress({ cache, templates }: TerminalStores): number | null {
  const kioskPosition = cache.feed.getPosition();
  const templatePosition = templates.feed.getPosition();
  if (kioskPosition.isComplete && templatePosition.isComplete) {
    return null;
  }
  return (
    templatePosition.progress * TEMPLATE_PROGRESS_WEIGHT +
    kioskPosition.progress * (1 - TEMPLATE_PROGRESS_WEIGHT)
  );
}

export function buildTerminalState(
  stores: TerminalStores,
  { templateError, photoError, ...activity }: SyncActivity = INITIAL_ACTIVITY,
): TerminalState {
  const pairing = stores.getPairing();
  const counts = pairing ? stores.queue.getCounts(pairing.site.id) : EMPTY_COUNTS;
  return {
    ...activity,
    syncError: activity.syncError ?? templateError ?? photoError,
    site: pairing?.site ?? null,
    terminalId: pairing?.terminal.id ?? null,
    label: pairing?.terminal.label ?? null,
    // The code `unexpected` is a local fault, such as full storage.
    isOffline: activity.syncError !== null && activity.syncError.code !== 'unexpected',
    pendingCount: counts.pendingCount,
    failedCount: counts.failedCount,
    firstSyncProgress: pairing && getFirstSyncProgress(stores),
  };
}
