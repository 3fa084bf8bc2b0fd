import { type EmployeePage, generatedApi, type ListEmployeesApiArg } from './generatedApi';

export const { useListEmployeePagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    listEmployeePages: build.infiniteQuery<EmployeePage, ListEmployeesApiArg, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        url: '/employees',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['employees'],
    }),
  }),
});
