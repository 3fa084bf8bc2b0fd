import { type EmployeePage, generatedApi, type ListEmployeesApiArg } from './generatedApi';
import { createPagedQuery } from './pagedQuery';

export const { useListEmployeePagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    listEmployeePages: build.infiniteQuery<EmployeePage, ListEmployeesApiArg, string | null>({
      ...createPagedQuery('/employees'),
      providesTags: ['employees'],
    }),
  }),
});
