type Cursor = string | null;

interface PagedQuery {
  infiniteQueryOptions: {
    initialPageParam: Cursor;
    getNextPageParam: (page: { nextCursor: Cursor }) => Cursor;
  };
  query: (request: { queryArg: object; pageParam: Cursor }) => { url: string; params: object };
}

/** The part of an infinite query that follows the `nextCursor` of the list at `url`. */
export function createPagedQuery(url: string): PagedQuery {
  return {
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
    query: ({ queryArg, pageParam }) => ({ url, params: { ...queryArg, cursor: pageParam } }),
  };
}
