import type { VisitResponse, VisitCreate } from '../../redux/api/generatedApi';
import { toKioskVisit } from '../visit/openVisits';
import type { KioskCache } from './kioskCache';
import type { QueueItemOf } from './queueItem';
import { tryWrite } from './recordStore';
import type { SenderContext } from './senderContext';
import { assertAcknowledged, getRefusalCode } from './terminalClient';

/** Keeps the effects of a sent visit in the cache until the next refresh includes them. */
export function cacheSentVisit(
  cache: KioskCache,
  request: VisitCreate,
  visit: VisitResponse,
): void {
  if (visit.status === 'pending' || visit.status === 'onSite') {
    cache.openVisits.set(visit.id, toKioskVisit(request, visit));
  }
  const invitation = request.invitationId && cache.invitations.get(request.invitationId);
  if (invitation) {
    cache.invitations.set(invitation.id, { ...invitation, status: 'used' });
  }
}

async function sendVisit(context: SenderContext, item: QueueItemOf<'visit'>): Promise<void> {
  const visit = await context.sendRequest<VisitResponse>({
    method: 'POST',
    url: '/visits',
    data: item.visit,
  });
  assertAcknowledged(visit.id, item.id);
  tryWrite(() => {
    cacheSentVisit(context.cache, item.visit, visit);
    context.queue.removeItem(item.id);
  });
}

async function sendCheckout(context: SenderContext, item: QueueItemOf<'checkout'>): Promise<void> {
  const visit = await context.sendRequest<VisitResponse>({
    method: 'POST',
    url: `/visits/${item.visitId}/checkout`,
    data: { checkOutAt: item.createdAt },
  });
  assertAcknowledged(visit.id, item.visitId);
  tryWrite(() => {
    context.cache.openVisits.remove(item.visitId);
    context.queue.removeItem(item.id);
  });
}

/**
 * Sends check-ins and checkouts in queue order, so a checkout follows its check-in. With full
 * storage a sent item stays queued, and those behind it are still sent.
 */
export async function sendPendingVisits(context: SenderContext): Promise<void> {
  for (const item of context.queue.listPendingItems(context.siteId, ['visit', 'checkout'])) {
    try {
      await (item.type === 'visit' ? sendVisit(context, item) : sendCheckout(context, item));
    } catch (error) {
      const refusalCode = getRefusalCode(error);
      tryWrite(() => context.queue.setFailureCode(item.id, refusalCode));
    }
  }
}
