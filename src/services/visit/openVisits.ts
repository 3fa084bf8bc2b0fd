import moment from 'moment-timezone';

import type { KioskVisit, VisitCreate } from '../../redux/api/generatedApi';
import type { KioskCache } from '../sync/kioskCache';
import type { QueueItemOf } from '../sync/queueItem';
import type { SyncQueue } from '../sync/syncQueue';

const ERASED_VECTOR = { faceVector: null, modelId: null };

interface VisitStores {
  cache: KioskCache;
  queue: SyncQueue;
}

export function toKioskVisit(
  { id, visitor, checkInAt }: VisitCreate,
  { code, expiresAt }: Pick<KioskVisit, 'code' | 'expiresAt'>,
): KioskVisit {
  const { name, faceVector = null, modelId = null } = visitor;
  return { id, code, visitorName: name, checkInAt, expiresAt, faceVector, modelId };
}

/** The first 23:59 in site time after check-in, for a visit that the server has not seen. */
function computeExpiry({ visit, timeZone }: QueueItemOf<'visit'>): string {
  const lastDay = moment.tz(visit.checkInAt, timeZone).add(1, 'minute');
  return lastDay.endOf('day').startOf('minute').toISOString();
}

/** The synced visits and this terminal's unsent ones, whether or not they are still open. */
export function listKnownVisits({ cache, queue }: VisitStores, siteId: string): KioskVisit[] {
  const visitsById = new Map(cache.openVisits.getAll().map(visit => [visit.id, visit]));
  for (const item of queue.listItems()) {
    // After a timed-out check-in the cache can hold the server's code, which the visitor never saw.
    if (item.type === 'visit' && item.siteId === siteId) {
      const expiresAt = computeExpiry(item);
      visitsById.set(item.id, toKioskVisit(item.visit, { code: item.visit.code, expiresAt }));
    }
  }
  return [...visitsById.values()];
}

function createOpenFilter(
  queue: SyncQueue,
  nowMs: number,
): (visit: Pick<KioskVisit, 'id' | 'expiresAt'>) => boolean {
  const checkedOutIds = new Set(
    queue.listItems().flatMap(item => (item.type === 'checkout' ? item.visitId : [])),
  );
  return visit => !checkedOutIds.has(visit.id) && nowMs < Date.parse(visit.expiresAt);
}

export function listOpenVisits(stores: VisitStores, siteId: string, nowMs: number): KioskVisit[] {
  return listKnownVisits(stores, siteId).filter(createOpenFilter(stores.queue, nowMs));
}

/** A visitor's consent ends with the visit, also while the server cannot be reached. */
export function eraseClosedVisitVectors({ cache, queue }: VisitStores, nowMs: number): void {
  const isOpen = createOpenFilter(queue, nowMs);
  for (const visit of cache.openVisits.getAll()) {
    if (visit.faceVector && !isOpen(visit)) {
      cache.openVisits.set(visit.id, { ...visit, ...ERASED_VECTOR });
    }
  }
  for (const item of queue.listItems().filter(candidate => candidate.type === 'visit')) {
    const { id, visit } = item;
    if (visit.visitor.faceVector && !isOpen({ id, expiresAt: computeExpiry(item) })) {
      const visitor = { ...visit.visitor, ...ERASED_VECTOR };
      queue.updateItem({ ...item, visit: { ...visit, visitor } });
    }
  }
}
