import type { InvitationResponse, VisitResponse, VisitStatus } from '../../redux/api/generatedApi';

export type DeskEntry = VisitResponse | InvitationResponse;

export interface DeskSection {
  key: Exclude<VisitStatus, 'verified'> | 'expected' | 'upcoming';
  entries: DeskEntry[];
}

export function isVisit(entry: DeskEntry): entry is VisitResponse {
  return 'visitor' in entry;
}

export function getSearchFields(entry: DeskEntry): (string | null)[] {
  const [name, company] = isVisit(entry)
    ? [entry.visitor.name, entry.visitor.company]
    : [entry.visitorName, entry.company];
  return [name, company, entry.hostName, entry.code];
}

/** `visits` are latest first and `invitations` earliest first, as the server lists them. */
export function groupDeskEntries(
  visits: VisitResponse[],
  invitations: InvitationResponse[],
  today: string,
): DeskSection[] {
  const filterVisits = (status: VisitStatus): VisitResponse[] =>
    visits.filter(visit => visit.status === status);
  const expected = invitations.filter(invitation => invitation.status === 'expected');
  return [
    // Whoever has waited longest comes first.
    { key: 'pending', entries: filterVisits('pending').reverse() },
    { key: 'onSite', entries: filterVisits('onSite').reverse() },
    { key: 'expected', entries: expected.filter(invitation => invitation.date === today) },
    { key: 'checkedOut', entries: filterVisits('checkedOut') },
    { key: 'rejected', entries: filterVisits('rejected') },
    { key: 'expired', entries: filterVisits('expired') },
    { key: 'upcoming', entries: expected.filter(invitation => invitation.date > today) },
  ];
}
