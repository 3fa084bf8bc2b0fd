import type {
  ErasurePreview,
  ErasureResult,
  HostPage,
  InvitationCreate,
  InvitationPage,
  InvitationResponse,
  VisitorResponse,
  VisitPage,
  VisitRejection,
  VisitResponse,
  VisitVerification,
} from '../../src/redux/api/generatedApi';
import { type FakeRouter, getRow } from './fakeRouter';

export const FAKE_DESK_TIME = '2026-03-02T09:00:00Z';
export const FAKE_HOST = { id: 'employee-1', name: 'Amara Okafor', department: 'Design' };

export interface DeskRows {
  visits: VisitResponse[];
  invitations: InvitationResponse[];
}

export function createFakeVisit(name: string, fields: Partial<VisitResponse> = {}): VisitResponse {
  const visitor: VisitorResponse = {
    id: `visitor-${name}`,
    name,
    company: 'Brightside Ltd',
    phone: null,
    photoKey: null,
    erasedAt: null,
  };
  return {
    id: `visit-${name}`,
    siteId: 'site-1',
    visitorId: visitor.id,
    visitor,
    hostEmployeeId: FAKE_HOST.id,
    hostName: FAKE_HOST.name,
    purpose: 'Meeting',
    code: 'HAR4827',
    status: 'pending',
    invitedAt: null,
    invitedByName: null,
    terminalLabel: 'Lobby tablet',
    agreementAcceptedAt: '2026-03-02T08:56:00Z',
    agreementVersion: 1,
    checkInAt: '2026-03-02T08:56:00Z',
    expiresAt: '2026-03-02T23:59:00Z',
    verifiedAt: null,
    verifiedBy: null,
    verifiedByName: null,
    idType: null,
    idLast4: null,
    rejectedAt: null,
    rejectedByName: null,
    rejectReason: null,
    checkOutAt: null,
    checkedOutByName: null,
    ...fields,
  };
}

export function createFakeInvitation(
  visitorName: string,
  fields: Partial<InvitationResponse> = {},
): InvitationResponse {
  return {
    id: `invitation-${visitorName}`,
    siteId: 'site-1',
    code: 'K7QM-2XRD',
    status: 'expected',
    date: '2026-03-02',
    scheduledAt: '2026-03-02T14:30:00Z',
    visitorName,
    company: null,
    email: 'guest@example.com',
    hostEmployeeId: FAKE_HOST.id,
    hostName: FAKE_HOST.name,
    purpose: 'Interview',
    createdByName: 'Rosa Diaz',
    emailedAt: FAKE_DESK_TIME,
    ...fields,
  };
}

/** Serves and changes the rows in place. The lists ignore their filters. */
export function addDeskRoutes({ setRoute }: FakeRouter, { visits, invitations }: DeskRows): void {
  function updateVisit(id: string, fields: Partial<VisitResponse>): VisitResponse {
    return Object.assign(getRow(visits, id), fields);
  }

  setRoute<VisitPage>('GET /visits', () => ({ items: visits, nextCursor: null }));
  setRoute<VisitResponse>('GET /visits/:id', ({ pathParams }) => getRow(visits, pathParams.id));
  setRoute('GET /visits/export', () => new ArrayBuffer(0));
  setRoute<VisitResponse, VisitVerification>('POST /visits/:id/verify', ({ pathParams, body }) =>
    updateVisit(pathParams.id, { ...body, status: 'onSite', verifiedAt: FAKE_DESK_TIME }),
  );
  setRoute<VisitResponse, VisitRejection>('POST /visits/:id/reject', ({ pathParams, body }) =>
    updateVisit(pathParams.id, { status: 'rejected', rejectReason: body.reason }),
  );
  setRoute<VisitResponse>('POST /visits/:id/checkout', ({ pathParams }) =>
    updateVisit(pathParams.id, { status: 'checkedOut', checkOutAt: FAKE_DESK_TIME }),
  );
  setRoute<ErasurePreview>('GET /visits/:id/erasure', () => ({ otherVisitCount: 0 }));
  setRoute<ErasureResult>('POST /visits/:id/erasure', ({ pathParams }) => {
    Object.assign(getRow(visits, pathParams.id).visitor, { name: null, erasedAt: FAKE_DESK_TIME });
    return { erasedVisitCount: 1 };
  });

  setRoute<HostPage>('GET /hosts', () => ({ items: [FAKE_HOST], nextCursor: null }));
  setRoute<InvitationPage>('GET /invitations', () => ({ items: invitations, nextCursor: null }));
  setRoute<InvitationResponse, InvitationCreate>('POST /invitations', ({ body }) => {
    const invitation = createFakeInvitation(body.visitorName, body);
    invitations.push(invitation);
    return invitation;
  });
  setRoute<InvitationResponse>('POST /invitations/:id/resend', ({ pathParams }) =>
    getRow(invitations, pathParams.id),
  );
  setRoute<InvitationResponse>('POST /invitations/:id/cancel', ({ pathParams }) =>
    Object.assign(getRow(invitations, pathParams.id), { status: 'cancelled' }),
  );
  setRoute('POST /invitations/:id/erasure', ({ pathParams }) => {
    invitations.splice(invitations.indexOf(getRow(invitations, pathParams.id)), 1);
    return null;
  });
}
