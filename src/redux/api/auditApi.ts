import { type AuditEntryPage, generatedApi, type ListAuditEntriesApiArg } from './generatedApi';
import { createPagedQuery } from './pagedQuery';

export const { useListAuditPagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    listAuditPages: build.infiniteQuery<AuditEntryPage, ListAuditEntriesApiArg, string | null>({
      ...createPagedQuery('/audit-entries'),
      // Any change adds an entry, so the pages are not kept after the screen closes.
      keepUnusedDataFor: 0,
      providesTags: ['audit'],
    }),
  }),
});
