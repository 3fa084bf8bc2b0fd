import type { AxiosRequestConfig } from 'axios';

import { type ApiError, toApiError } from '../api/apiError';
import { createHttpClient } from '../api/httpClient';
import type { Transport } from '../api/transport';

export const REVOKED_ERROR_CODE = 'terminalRevoked';
export const NO_CONNECTION_ERROR: ApiError = { status: null, code: 'noConnection' };
const UNEXPECTED_RESPONSE_ERROR: ApiError = { status: 200, code: 'unexpectedResponse' };

/** These concern the connection, not the item that was sent. */
const CONNECTION_STATUSES = [401, 408, 429];
const CONTENT_TOO_LARGE_STATUS = 413;

/** Sends a request with the terminal token. Resolves with the body, or rejects with an ApiError. */
export type SendRequest = <T>(config: AxiosRequestConfig) => Promise<T>;

interface TerminalClientOptions {
  serverUrl: string;
  terminalToken: string;
  transport: Transport;
  signal: AbortSignal;
  onRevoked(): void;
}

export function createTerminalClient(options: TerminalClientOptions): SendRequest {
  const httpClient = createHttpClient(options);
  httpClient.defaults.headers.common.Authorization = `Bearer ${options.terminalToken}`;

  return async function sendRequest<T>(config: AxiosRequestConfig): Promise<T> {
    try {
      const { data } = await httpClient.request<T>({ ...config, signal: options.signal });
      // A captive portal answers 200 with a page, which must not count as an acknowledgement.
      if (typeof data !== 'object' || data === null) {
        throw UNEXPECTED_RESPONSE_ERROR;
      }
      return data;
    } catch (error) {
      const apiError = toApiError(error);
      if (apiError.code === REVOKED_ERROR_CODE && !options.signal.aborted) {
        options.onRevoked();
      }
      throw apiError;
    }
  };
}

/** Whether the request's content was refused, so that sending it again cannot succeed. */
export function isRefusal({ status, code }: ApiError): boolean {
  if (status === null || status < 400 || status >= 500 || CONNECTION_STATUSES.includes(status)) {
    return false;
  }
  // A proxy's own 403 or 404 says nothing about the content, but its size limit does.
  return code !== UNEXPECTED_RESPONSE_ERROR.code || status === CONTENT_TOO_LARGE_STATUS;
}

/** Returns the code of a refusal, and rethrows any other error so that the sender retries. */
export function getRefusalCode(error: unknown): string {
  const apiError = toApiError(error);
  if (!isRefusal(apiError)) {
    throw error;
  }
  return apiError.code;
}

/** Resolves with the step's error, so that one failing route does not block the others. */
export async function attemptStep(runStep: () => Promise<void>): Promise<unknown> {
  try {
    await runStep();
    return null;
  } catch (error) {
    if (toApiError(error).code === NO_CONNECTION_ERROR.code) {
      throw error;
    }
    return error;
  }
}

/** An item leaves the queue only when the response names it. */
export function assertAcknowledged(responseId: string | undefined, expectedId: string): void {
  if (responseId !== expectedId) {
    throw UNEXPECTED_RESPONSE_ERROR;
  }
}
