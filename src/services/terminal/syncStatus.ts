import type { ApiError } from '../api/apiError';
import type { TerminalState } from './terminalState';

type SyncFault = 'offline' | 'unauthorized' | 'serverError' | 'deviceError';

type SyncStatus = 'synced' | 'syncing' | 'failedItems' | SyncFault;

function classifySyncError({ status, code }: ApiError): SyncFault {
  if (status === null) {
    return code === 'noConnection' ? 'offline' : 'deviceError';
  }
  return status === 401 ? 'unauthorized' : 'serverError';
}

/** The one status that the admin most needs to know about. */
export function getSyncStatus(state: TerminalState): SyncStatus {
  if (state.syncError) {
    return classifySyncError(state.syncError);
  }
  if (state.pendingCount > 0 || state.firstSyncProgress !== null || state.lastSyncedAtMs === null) {
    return 'syncing';
  }
  return state.failedCount > 0 ? 'failedItems' : 'synced';
}
