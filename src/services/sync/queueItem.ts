import type { TerminalPunch, VisitCreate } from '../../redux/api/generatedApi';

/** What the list of unsent items shows, and which site an item belongs to. */
export interface ItemSummary {
  /** An item is sent only while the terminal is paired to this site. */
  siteId: string;
  siteName: string;
  timeZone: string;
  personName: string;
  createdAt: string;
}

type ItemContent =
  | { type: 'punch'; punch: TerminalPunch }
  | { type: 'visit'; visit: VisitCreate & { code: string } }
  | { type: 'checkout'; visitId: string }
  /** The item's id is the photo's key. */
  | { type: 'photo' };

export type NewQueueItem = ItemSummary & ItemContent & { id: string };

export type QueueItem = NewQueueItem & {
  /** The enqueue order, which a change of the clock cannot disturb. */
  sequenceNumber: number;
  /** The error code of the refusal, or null while the item is pending. */
  failureCode: string | null;
};

export type QueueItemType = QueueItem['type'];

export type QueueItemOf<T extends QueueItemType> = Extract<QueueItem, { type: T }>;

export function createItemSummary(
  site: { id: string; name: string; timeZone: string },
  personName: string,
  createdAt: string,
): ItemSummary {
  return { siteId: site.id, siteName: site.name, timeZone: site.timeZone, personName, createdAt };
}
