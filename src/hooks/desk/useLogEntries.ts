import { useMemo } from 'react';

import { getPagingProps } from '../../components/lists/pagingProps';
import { useListVisitPagesInfiniteQuery } from '../../redux/api/deskApi';
import {
  type InvitationResponse,
  useListInvitationsQuery,
  type VisitResponse,
} from '../../redux/api/generatedApi';
import type { DateRange } from '../../services/time/dateRanges';
import { useCurrentSite } from '../useSession';

interface LogQuery {
  data: VisitResponse[] | undefined;
  /** The unused invitations that match a search. They follow the last page of visits. */
  invitations: InvitationResponse[];
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
  pagingProps: ReturnType<typeof getPagingProps>;
}

export function useLogEntries(search: string, range: DateRange | null): LogQuery {
  const filter = { siteId: useCurrentSite().id, search, ...range };
  const visits = useListVisitPagesInfiniteQuery(filter);
  const hasSearch = search !== '';
  const invitations = useListInvitationsQuery(
    { ...filter, excludeUsed: true },
    { skip: !hasSearch },
  );
  const data = useMemo(
    () => visits.currentData?.pages.flatMap(page => page.items),
    [visits.currentData],
  );
  return {
    // "No visitors found" must wait for both answers.
    data: invitations.isFetching && !invitations.currentData ? undefined : data,
    invitations: visits.hasNextPage ? [] : (invitations.currentData?.items ?? []),
    error: visits.error ?? invitations.error,
    isFetching: visits.isFetching || invitations.isFetching,
    refetch: () => Promise.all([visits.refetch(), hasSearch ? invitations.refetch() : undefined]),
    pagingProps: getPagingProps(visits),
  };
}
