import { connectRealtime, type RealtimeEventName } from '../../services/realtime/connectRealtime';
import type { AppThunk } from '../rootReducer';
import { addTagTypes, generatedApi } from './generatedApi';

type ApiTag = (typeof addTagTypes)[number];

/** A morning rush sends many events a second; each interval causes at most one refetch. */
const REFETCH_INTERVAL_MS = 1_000;

const TAGS_BY_EVENT: Record<RealtimeEventName, ApiTag[]> = {
  'visit:created': ['visits', 'invitations'],
  'visit:updated': ['visits'],
  'punch:created': ['punches', 'employees'],
  'punch:updated': ['punches', 'employees', 'timesheets'],
  'employee:updated': ['employees', 'punches', 'timesheets'],
  'site:updated': ['sites', 'punches', 'timesheets'],
  'terminal:updated': ['terminals'],
  'invitation:updated': ['invitations'],
  'rollCall:updated': ['rollCalls'],
};

/** Refetches what the server reports as changed, until the returned function is called. */
export function startLiveUpdates(): AppThunk<() => void> {
  return (dispatch, getState, { transport, staffRollCall }) => {
    const staleTags = new Set<ApiTag>();
    let throttleTimer: ReturnType<typeof setTimeout> | undefined;

    function refetchStaleTags(): void {
      throttleTimer = undefined;
      if (staleTags.size > 0) {
        dispatch(generatedApi.util.invalidateTags([...staleTags]));
        staleTags.clear();
        throttleTimer = setTimeout(refetchStaleTags, REFETCH_INTERVAL_MS);
      }
    }

    function markStale(tags: readonly ApiTag[]): void {
      tags.forEach(tag => staleTags.add(tag));
      if (throttleTimer === undefined) {
        refetchStaleTags();
      }
    }

    const disconnect = connectRealtime({
      serverUrl: getState().session.serverUrl,
      transport,
      getToken: () => getState().session.tokens?.accessToken ?? null,
      onEvent(eventName) {
        markStale(TAGS_BY_EVENT[eventName] ?? []);
        staffRollCall.handleEvent(eventName);
      },
      onConnect() {
        markStale(addTagTypes);
        staffRollCall.syncNow();
      },
      // An authenticated request refreshes an expired token, or ends a revoked session.
      onRefused: () =>
        dispatch(
          generatedApi.endpoints.getCurrentUser.initiate(undefined, {
            subscribe: false,
            forceRefetch: true,
          }),
        ),
    });

    return () => {
      clearTimeout(throttleTimer);
      disconnect();
    };
  };
}
