import { REQUEST_TIMEOUT_MS } from '../../services/api/httpClient';

type Cursor = string | null;

interface PagedQuery {
  infiniteQueryOptions: {
    initialPageParam: Cursor;
    getNextPageParam: (page: { nextCursor: Cursor }) => Cursor;
  };
  query: (request: { queryArg: object; pageParam: Cursor }) => {
    url: string;
    params: object;
    timeout: number;
  };
}

/** The part of an infinite query that follows the `nextCursor` of the list at `url`. */
export function createPagedQuery(url: string, timeoutMs = REQUEST_TIMEOUT_MS): PagedQuery {
  return {
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
    query: ({ queryArg, pageParam }) => ({
      url,
      params: { ...queryArg, cursor: pageParam },
      timeout: timeoutMs,
    }),
  };
}
