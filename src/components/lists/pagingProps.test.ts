import { getPagingProps } from './pagingProps';

const IDLE_QUERY = {
  hasNextPage: true,
  isError: false,
  isFetching: false,
  isFetchingNextPage: false,
};

test.each([
  [{}, 1],
  [{ isError: true }, 0],
  [{ isFetching: true }, 0],
  [{ hasNextPage: false }, 0],
])('reaching the end with %o requests %i pages', (state, expectedCount) => {
  const fetchNextPage = jest.fn();

  getPagingProps({ ...IDLE_QUERY, ...state, fetchNextPage }).onEndReached?.();

  expect(fetchNextPage).toHaveBeenCalledTimes(expectedCount);
});
