import { useCallback, useId, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** In mount order. */
const listenersByViewId = new Map<string, () => void>();

function notifyViews(): void {
  listenersByViewId.forEach(listener => listener());
}

/**
 * True for the most recently mounted view while the app is active. Two sessions cannot share the
 * camera, and iOS reports no interface orientation while the app is inactive, as it still is just
 * after the permission prompt.
 */
export function useCameraOwnership(): boolean {
  const viewId = useId();

  const subscribeToOwner = useCallback(
    (listener: () => void) => {
      const subscription = AppState.addEventListener('change', listener);
      listenersByViewId.set(viewId, listener);
      notifyViews();
      return () => {
        subscription.remove();
        listenersByViewId.delete(viewId);
        notifyViews();
      };
    },
    [viewId],
  );

  return useSyncExternalStore(
    subscribeToOwner,
    () => AppState.currentState === 'active' && [...listenersByViewId.keys()].pop() === viewId,
  );
}
