import type { KeyValueStore } from '../../device/storage';
import { createRecordStore } from './recordStore';

interface DeltaPage {
  nextCursor: string;
  hasMore: boolean;
  /** Set on the first page of a full sync, which replaces the cached records. */
  fullSyncCount: number | null;
}

interface FeedPosition {
  cursor: string | null;
  /** False until the last page of the full sync is stored. */
  isComplete: boolean;
  /** The share of the full sync that is stored, from 0 to 1. */
  progress: number;
  fullSyncCount: number;
}

const INITIAL_POSITION: FeedPosition = {
  cursor: null,
  isComplete: false,
  progress: 0,
  fullSyncCount: 0,
};

export interface DeltaFeed<Page> {
  getPosition(): FeedPosition;
  applyPage(page: Page): void;
  /** Erases the records and the cursor. */
  eraseAll(): void;
}

interface FeedRecords<Page> {
  /** Returns the number of records in the page. */
  storeRecords(page: Page): number;
  clearRecords(): void;
}

/** The cursor shares the records' store, so that neither can outlive the other. */
export function createDeltaFeed<Page extends DeltaPage>(
  store: KeyValueStore,
  feedId: string,
  records: FeedRecords<Page>,
): DeltaFeed<Page> {
  const positions = createRecordStore<FeedPosition>(store, 'position');

  function getPosition(): FeedPosition {
    return positions.get(feedId) ?? INITIAL_POSITION;
  }

  function eraseAll(): void {
    // Removing a key only appends a tombstone; clearAll also truncates the file.
    store.clearAll();
    positions.clear();
    records.clearRecords();
  }

  return {
    getPosition,
    eraseAll,
    applyPage(page) {
      if (typeof page.fullSyncCount === 'number') {
        eraseAll();
      }
      const recordCount = records.storeRecords(page);
      const previous = getPosition();
      const fullSyncCount = page.fullSyncCount ?? previous.fullSyncCount;
      const isComplete = previous.isComplete || !page.hasMore;
      const progress = previous.progress + recordCount / Math.max(1, fullSyncCount);
      // Written last: after a crash, the page is fetched again.
      positions.set(feedId, {
        cursor: page.nextCursor,
        isComplete,
        progress: isComplete ? 1 : Math.min(1, progress),
        fullSyncCount,
      });
    },
  };
}
