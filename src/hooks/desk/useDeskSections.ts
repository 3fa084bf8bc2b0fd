import { useMemo } from 'react';

import { LIVE_QUERY_OPTIONS } from '../../redux/api/baseApi';
import { useListAllInvitationsQuery, useListAllVisitsQuery } from '../../redux/api/deskApi';
import { type DeskSection, groupDeskEntries } from '../../services/desk/deskSections';
import { useCurrentSite } from '../useSession';
import { useSiteToday } from '../useSiteToday';

interface DeskQuery {
  data: DeskSection[] | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

export function useDeskSections(): DeskQuery {
  const siteId = useCurrentSite().id;
  const today = useSiteToday();
  const visits = useListAllVisitsQuery({ siteId, date: today }, LIVE_QUERY_OPTIONS);
  const invitations = useListAllInvitationsQuery({ siteId }, LIVE_QUERY_OPTIONS);
  const data = useMemo(
    () =>
      visits.currentData && !invitations.isLoading
        ? groupDeskEntries(visits.currentData, invitations.currentData ?? [], today)
        : undefined,
    [invitations.currentData, invitations.isLoading, today, visits.currentData],
  );
  return {
    data,
    error: visits.error ?? invitations.error,
    isFetching: visits.isFetching || invitations.isFetching,
    refetch: () => Promise.all([visits.refetch(), invitations.refetch()]),
  };
}
