import type { BaseQueryFn } from '@reduxjs/toolkit/query';

import { type ApiError, toApiError } from '../../services/api/apiError';
import type { Services } from '../../services/createServices';
import { generatedApi } from './generatedApi';
import type {
  InvitationResponse,
  ListInvitationsApiArg,
  ListVisitsApiArg,
  VisitPage,
  VisitResponse,
} from './generatedApi';
import { createPagedQuery } from './pagedQuery';

const MAX_PAGE_SIZE = 1_000;

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

async function fetchAllPages<Item>(
  { extra }: Parameters<BaseQueryFn>[1],
  url: string,
  params: object,
): Promise<{ data: Item[] } | { error: ApiError }> {
  const items: Item[] = [];
  let cursor: string | null = null;
  try {
    do {
      const { data }: { data: Page<Item> } = await (extra as Services).staffClient.request({
        url,
        params: { ...params, cursor, limit: MAX_PAGE_SIZE },
      });
      items.push(...data.items);
      cursor = data.nextCursor;
    } while (cursor !== null);
  } catch (error) {
    return { error: toApiError(error) };
  }
  return { data: items };
}

/** The desk reads every page, because it shows counts. The log reads pages as it scrolls. */
export const { useListAllVisitsQuery, useListAllInvitationsQuery, useListVisitPagesInfiniteQuery } =
  generatedApi.injectEndpoints({
    endpoints: build => ({
      listAllVisits: build.query<VisitResponse[], ListVisitsApiArg>({
        queryFn: (params, api) => fetchAllPages<VisitResponse>(api, '/visits', params),
        providesTags: ['visits'],
      }),
      listAllInvitations: build.query<InvitationResponse[], ListInvitationsApiArg>({
        queryFn: (params, api) => fetchAllPages<InvitationResponse>(api, '/invitations', params),
        providesTags: ['invitations'],
      }),
      listVisitPages: build.infiniteQuery<VisitPage, ListVisitsApiArg, string | null>({
        ...createPagedQuery('/visits'),
        providesTags: ['visits'],
      }),
    }),
  });
