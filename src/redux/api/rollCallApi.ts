import { generatedApi, type ListRollCallsApiArg, type RollCallPage } from './generatedApi';
import { createPagedQuery } from './pagedQuery';

export const { useListRollCallPagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    listRollCallPages: build.infiniteQuery<RollCallPage, ListRollCallsApiArg, string | null>({
      ...createPagedQuery('/roll-calls'),
      providesTags: ['rollCalls'],
    }),
  }),
});
