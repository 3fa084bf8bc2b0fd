import type { ListOptions } from './useListProps';

interface PagedQueryState {
  hasNextPage: boolean;
  isError: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** The list props that load the next page of an infinite query. */
export function getPagingProps(
  query: PagedQueryState,
): Pick<ListOptions, 'onEndReached' | 'isLoadingMore'> {
  // Removing the spinner fires onEndReached again, so a failed page would be requested in a loop.
  const canLoadMore = query.hasNextPage && !query.isFetching && !query.isError;
  return {
    onEndReached: canLoadMore ? () => void query.fetchNextPage() : undefined,
    isLoadingMore: query.isFetchingNextPage,
  };
}
