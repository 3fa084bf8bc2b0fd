import axios, { type AxiosInstance } from 'axios';

import type { Transport } from './transport';

export const REQUEST_TIMEOUT_MS = 10_000;
/** Imports and exports move megabytes, so they get longer than an ordinary request. */
export const FILE_TRANSFER_TIMEOUT_MS = 300_000;

interface HttpClientOptions {
  /** Omitted when each request sets its own `baseURL`. */
  serverUrl?: string;
  transport: Transport;
}

export function createHttpClient({ serverUrl, transport }: HttpClientOptions): AxiosInstance {
  return axios.create({
    baseURL: serverUrl,
    adapter: transport.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    // The server reads a list as status=a&status=b, without brackets.
    paramsSerializer: { indexes: null },
  });
}
