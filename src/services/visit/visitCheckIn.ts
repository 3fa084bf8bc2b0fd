import { v4 as createUuid } from 'uuid';

import type { VisitResponse, VisitCreate } from '../../redux/api/generatedApi';
import { encodeFaceVector, type FaceVector, MODEL_ID } from '../face/faceVector';
import { postLiveRequest } from '../sync/liveRequest';
import { createItemSummary, type ItemSummary } from '../sync/queueItem';
import { tryWrite } from '../sync/recordStore';
import { cacheSentVisit } from '../sync/visitSender';
import type { KioskContext } from '../terminal/kioskContext';
import { listKnownVisits } from './openVisits';
import { createOfflineCode } from './visitCode';

export interface CheckInRequest {
  /** A UUID that the form creates once, so that a repeated submit gives the same visit. */
  visitId: string;
  name: string;
  company: string | null;
  phone: string | null;
  purpose: string;
  hostEmployeeId: string;
  /** The version of the agreement text that was shown. */
  agreementVersion: number;
  /** A JPEG, or null without a camera. */
  photo: Uint8Array | null;
  /** Only with the visitor's consent to face checkout. */
  faceVector: FaceVector | null;
  invitationId: string | null;
}

export type CheckInResult =
  /** When `isOffline`, the desk cannot see the visit yet. */
  | { status: 'checkedIn'; code: string; isOffline: boolean }
  /** `errorCode` is the server's, such as hostRemoved or invitationUsed. Nothing was stored. */
  | { status: 'refused'; errorCode: string }
  | { status: 'storageFull' };

function createVisitBody(request: CheckInRequest, checkInAt: string): VisitCreate {
  const { visitId, name, company, phone, photo, faceVector, ...visitFields } = request;
  return {
    ...visitFields,
    id: visitId,
    checkInAt,
    agreementAcceptedAt: checkInAt,
    visitor: {
      name,
      company,
      phone,
      photoKey: photo && createUuid(),
      faceVector: faceVector && encodeFaceVector(faceVector),
      modelId: faceVector && MODEL_ID,
    },
  };
}

function enqueueVisit(
  context: KioskContext,
  body: VisitCreate,
  summary: ItemSummary,
): CheckInResult {
  const { site, terminal, queue } = context;
  const usedCodes = new Set(listKnownVisits(context, site.id).map(visit => visit.code));
  const code = createOfflineCode(site.codePrefix, terminal.codeSuffix, usedCodes);
  const visit = { ...body, code };
  return tryWrite(() => queue.enqueueItem({ ...summary, id: visit.id, type: 'visit', visit }))
    ? { status: 'checkedIn', code, isOffline: true }
    : { status: 'storageFull' };
}

async function storeVisit(
  context: KioskContext,
  body: VisitCreate,
  summary: ItemSummary,
): Promise<CheckInResult> {
  const result = await postLiveRequest<VisitResponse>(context.session, '/visits', body);
  if (result.status === 'refused') {
    return { status: 'refused', errorCode: result.code };
  }
  if (result.status === 'unavailable' || result.body.id !== body.id) {
    // If the server did store this attempt, the queued one replaces its code.
    return enqueueVisit(context, body, summary);
  }
  tryWrite(() => cacheSentVisit(context.cache, body, result.body));
  return { status: 'checkedIn', code: result.body.code, isOffline: false };
}

async function submitCheckIn(
  context: KioskContext,
  request: CheckInRequest,
): Promise<CheckInResult> {
  const body = createVisitBody(request, new Date(context.clock.getNowMs()).toISOString());
  const summary = createItemSummary(context.site, request.name, body.checkInAt);
  const result = await storeVisit(context, body, summary);
  if (result.status === 'checkedIn' && request.photo && body.visitor.photoKey) {
    context.photos.enqueuePhoto(body.visitor.photoKey, request.photo, summary);
  }
  context.session?.sendQueuedItems();
  return result;
}

export type CheckInVisitor = (request: CheckInRequest) => Promise<CheckInResult>;

/** A repeat of the check-in in progress, or of the last successful one, shares its result. */
export function createVisitorCheckIn(getContext: () => KioskContext): CheckInVisitor {
  let lastAttempt: { visitId: string; result: Promise<CheckInResult> } | null = null;

  return async function checkInVisitor(request) {
    if (lastAttempt?.visitId !== request.visitId) {
      lastAttempt = { visitId: request.visitId, result: submitCheckIn(getContext(), request) };
    }
    const result = await lastAttempt.result;
    if (result.status !== 'checkedIn') {
      lastAttempt = null;
    }
    return result;
  };
}
