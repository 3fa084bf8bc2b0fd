interface Query {
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** The two requests behind a report: its summary figures and its paged rows. */
export interface ReportQueries<Summary> {
  summaryQuery: Query & { currentData?: Summary };
  pagesQuery: Query & {
    isError: boolean;
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => unknown;
  };
}
