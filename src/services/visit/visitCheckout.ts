import { v4 as createUuid } from 'uuid';

import type { KioskVisit } from '../../redux/api/generatedApi';
import { matchFace } from '../face/faceMatcher';
import { type FaceVector, MODEL_ID } from '../face/faceVector';
import { buildTemplateIndex, packTemplates } from '../face/templateIndex';
import type { Locked } from '../pin/lockouts';
import { postLiveRequest } from '../sync/liveRequest';
import { createItemSummary } from '../sync/queueItem';
import { tryWrite } from '../sync/recordStore';
import type { KioskContext } from '../terminal/kioskContext';
import { throttleLookup } from './codeThrottle';
import { listKnownVisits, listOpenVisits } from './openVisits';
import { normalizeCode } from './visitCode';

export type VisitLookupResult =
  | { status: 'found'; visit: KioskVisit }
  /** Checked out, rejected or expired. */
  | { status: 'closed' }
  /** When `isOffline`, the code may belong to a visit that this terminal has not received. */
  | { status: 'unknown'; isOffline: boolean }
  | Locked;

export type CheckoutResult =
  { status: 'checkedOut'; checkOutAt: string } | { status: 'storageFull' };

function listCurrentVisits(context: KioskContext): KioskVisit[] {
  return listOpenVisits(context, context.site.id, context.clock.getNowMs());
}

async function lookUpVisit(context: KioskContext, code: string): Promise<VisitLookupResult> {
  const hasCode = (visit: KioskVisit): boolean => normalizeCode(visit.code) === code;
  const visit = listCurrentVisits(context).find(hasCode);
  if (visit) {
    return { status: 'found', visit };
  }
  if (listKnownVisits(context, context.site.id).some(hasCode)) {
    return { status: 'closed' };
  }
  const result = await postLiveRequest<KioskVisit>(context.session, '/visits/lookup', { code });
  if (result.status === 'answered') {
    return { status: 'found', visit: result.body };
  }
  return result.status === 'refused' && result.code === 'visitClosed'
    ? { status: 'closed' }
    : { status: 'unknown', isOffline: result.status === 'unavailable' };
}

export function findVisitByCode(context: KioskContext, text: string): Promise<VisitLookupResult> {
  return throttleLookup(context.codeLockouts, 'visit', () =>
    lookUpVisit(context, normalizeCode(text)),
  );
}

export function findVisitByFace(context: KioskContext, probe: FaceVector): KioskVisit | null {
  const visits = listCurrentVisits(context);
  const entries = visits.flatMap(({ id, faceVector, modelId }) =>
    faceVector && modelId === MODEL_ID ? { id, templates: packTemplates([faceVector]) } : [],
  );
  const match = matchFace(probe, buildTemplateIndex(entries), context.site.matchThreshold);
  return visits.find(visit => visit.id === match?.id) ?? null;
}

/** The checkout is durable when this returns `checkedOut`. */
export function checkOutVisit(context: KioskContext, visit: KioskVisit): CheckoutResult {
  const checkOutAt = new Date(context.clock.getNowMs()).toISOString();
  const summary = createItemSummary(context.site, visit.visitorName, checkOutAt);
  const item = { ...summary, id: createUuid(), type: 'checkout' as const, visitId: visit.id };
  if (!tryWrite(() => context.queue.enqueueItem(item))) {
    return { status: 'storageFull' };
  }
  context.session?.sendQueuedItems();
  return { status: 'checkedOut', checkOutAt };
}
