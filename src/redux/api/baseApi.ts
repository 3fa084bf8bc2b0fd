import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';

import { type ApiError, toApiError } from '../../services/api/apiError';
import type { Services } from '../../services/createServices';

interface ApiRequest extends Omit<AxiosRequestConfig, 'data'> {
  body?: unknown;
}

/** Events are lost while the server's Redis is down, so live screens also poll slowly. */
export const LIVE_QUERY_OPTIONS = { pollingInterval: 60_000 };

const sendApiRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, ...config },
  { extra },
) => {
  try {
    const response = await (extra as Services).staffClient.request({ ...config, data: body });
    return { data: response.data };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

export const baseApi = createApi({
  baseQuery: sendApiRequest,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
