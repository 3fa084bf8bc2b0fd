import { useSyncExternalStore } from 'react';

import type { QueueItem } from '../../services/sync/queueItem';
import { useServices } from '../useServices';

/** The pending and failed items of every site, oldest first. */
export function useUnsentItems(): QueueItem[] {
  const { terminal } = useServices();
  return useSyncExternalStore(terminal.subscribe, terminal.listUnsentItems);
}
