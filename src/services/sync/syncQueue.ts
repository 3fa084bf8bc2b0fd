import type { KeyValueStore } from '../../device/storage';
import type { NewQueueItem, QueueItem, QueueItemOf, QueueItemType } from './queueItem';
import { createRecordStore } from './recordStore';

interface QueueCounts {
  pendingCount: number;
  failedCount: number;
  /** Failed items other than photos. */
  failedRecordCount: number;
}

export const EMPTY_COUNTS: QueueCounts = { pendingCount: 0, failedCount: 0, failedRecordCount: 0 };

/** The durable list of unsent items. Every write throws when the storage is full. */
export interface SyncQueue {
  /** The item is stored when this returns. The cost does not depend on the queue's length. */
  enqueueItem(item: NewQueueItem): void;
  removeItem(id: string): void;
  /** A null `failureCode` makes the item pending again. */
  setFailureCode(id: string, failureCode: string | null): void;
  /** Replaces the queued item with the same id, if there is one. */
  updateItem(item: QueueItem): void;
  /** Announces the changes once, because a listener can read the whole queue. */
  batchChanges(applyChanges: () => void): void;
  getItem(id: string): QueueItem | undefined;
  /** The items of every site, oldest first. The array is the same until the queue changes. */
  listItems(): QueueItem[];
  /** Oldest first. */
  listPendingItems<T extends QueueItemType>(siteId: string, types: T[]): QueueItemOf<T>[];
  listPendingPunches(employeeId: string): QueueItemOf<'punch'>[];
  getCounts(siteId: string): QueueCounts;
}

export function createSyncQueue(store: KeyValueStore, onChange: () => void): SyncQueue {
  const items = createRecordStore<QueueItem>(store, 'item');
  const countsBySiteId = new Map<string, QueueCounts>();
  const pendingPunchesByEmployeeId = new Map<string, Set<QueueItemOf<'punch'>>>();
  let sortedItems: QueueItem[] | null = null;
  let lastSequenceNumber = 0;
  let isBatching = false;

  function announceChange(): void {
    if (!isBatching) {
      onChange();
    }
  }

  function getCounts(siteId: string): QueueCounts {
    return countsBySiteId.get(siteId) ?? EMPTY_COUNTS;
  }

  function updateIndexes(item: QueueItem, delta: 1 | -1): void {
    const isPending = item.failureCode === null;
    const failedDelta = isPending ? 0 : delta;
    const counts = getCounts(item.siteId);
    sortedItems = null;
    countsBySiteId.set(item.siteId, {
      pendingCount: counts.pendingCount + (isPending ? delta : 0),
      failedCount: counts.failedCount + failedDelta,
      failedRecordCount: counts.failedRecordCount + (item.type === 'photo' ? 0 : failedDelta),
    });
    if (item.type === 'punch' && isPending) {
      const punches = pendingPunchesByEmployeeId.get(item.punch.employeeId) ?? new Set();
      pendingPunchesByEmployeeId.set(item.punch.employeeId, punches);
      if (delta === 1) {
        punches.add(item);
      } else {
        punches.delete(item);
      }
    }
  }

  function listItems(): QueueItem[] {
    sortedItems ??= [...items.getAll()].sort(
      (first, second) => first.sequenceNumber - second.sequenceNumber,
    );
    return sortedItems;
  }

  function updateItem(updatedItem: QueueItem): void {
    const item = items.get(updatedItem.id);
    if (item && JSON.stringify(item) !== JSON.stringify(updatedItem)) {
      items.set(item.id, updatedItem);
      updateIndexes(item, -1);
      updateIndexes(updatedItem, 1);
      announceChange();
    }
  }

  for (const item of items.getAll()) {
    updateIndexes(item, 1);
    lastSequenceNumber = Math.max(lastSequenceNumber, item.sequenceNumber);
  }

  return {
    enqueueItem(newItem) {
      lastSequenceNumber += 1;
      const item = { ...newItem, sequenceNumber: lastSequenceNumber, failureCode: null };
      items.set(item.id, item);
      updateIndexes(item, 1);
      announceChange();
    },
    removeItem(id) {
      const item = items.get(id);
      if (item) {
        items.remove(id);
        updateIndexes(item, -1);
        announceChange();
      }
    },
    setFailureCode(id, failureCode) {
      const item = items.get(id);
      if (item) {
        updateItem({ ...item, failureCode });
      }
    },
    updateItem,
    batchChanges(applyChanges) {
      isBatching = true;
      try {
        applyChanges();
      } finally {
        isBatching = false;
        onChange();
      }
    },
    getItem: items.get,
    listItems,
    listPendingItems: <T extends QueueItemType>(siteId: string, types: T[]) =>
      listItems().filter(
        (item): item is QueueItemOf<T> =>
          item.siteId === siteId &&
          item.failureCode === null &&
          types.some(type => type === item.type),
      ),
    listPendingPunches: employeeId => [...(pendingPunchesByEmployeeId.get(employeeId) ?? [])],
    getCounts,
  };
}
