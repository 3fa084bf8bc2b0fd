import type { VisitResponse } from '../../redux/api/generatedApi';

export type VisitEventType =
  'invited' | 'checkedIn' | 'verified' | 'rejected' | 'checkedOut' | 'expired' | 'erased';

interface VisitEvent {
  type: VisitEventType;
  at: string;
}

export function isVisitOpen({ status }: VisitResponse): boolean {
  return status === 'pending' || status === 'onSite';
}

export function listVisitEvents(visit: VisitResponse): VisitEvent[] {
  const instants: [VisitEventType, string | null][] = [
    ['invited', visit.invitedAt],
    ['checkedIn', visit.checkInAt],
    ['verified', visit.verifiedAt],
    ['rejected', visit.rejectedAt],
    ['checkedOut', visit.checkOutAt],
    ['expired', visit.status === 'expired' ? visit.expiresAt : null],
    ['erased', visit.visitor.erasedAt],
  ];
  return instants.flatMap(([type, at]) => (at === null ? [] : { type, at }));
}
