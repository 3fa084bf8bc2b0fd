import { useEffect, useSyncExternalStore } from 'react';

import type { RollCallService } from '../../services/rollCall/rollCallService';
import type { RollCallState } from '../../services/rollCall/rollCallState';

/** Follows other devices' marks for as long as the component is mounted. */
export function useRollCallState(service: RollCallService): RollCallState {
  useEffect(() => service.watchUpdates(), [service]);
  return useSyncExternalStore(service.subscribe, service.getState);
}

export function useIsRollCallRunning(service: RollCallService): boolean {
  return useSyncExternalStore(
    service.subscribe,
    () => service.getState().rollCall?.isRunning ?? false,
  );
}
