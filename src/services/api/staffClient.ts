import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import { toApiError } from './apiError';
import { createHttpClient } from './httpClient';
import type { Transport } from './transport';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface CredentialStore {
  getServerUrl(): string;
  getTokens(): Tokens | null;
  saveTokens(tokens: Tokens): void;
  expireSession(): void;
}

/** Sends requests as the signed-in admin or receptionist. */
export interface StaffClient {
  request<Data>(config: AxiosRequestConfig): Promise<AxiosResponse<Data>>;
}

export function createStaffClient(transport: Transport, credentials: CredentialStore): StaffClient {
  const httpClient = createHttpClient({ transport });
  let pendingRefresh: Promise<void> | null = null;

  function sendRequest<Data>(config: AxiosRequestConfig): Promise<AxiosResponse<Data>> {
    const tokens = credentials.getTokens();
    return httpClient.request<Data>({
      ...config,
      baseURL: credentials.getServerUrl(),
      headers: { ...config.headers, Authorization: tokens && `Bearer ${tokens.accessToken}` },
    });
  }

  async function rotateTokens(refreshToken: string): Promise<void> {
    // A response that arrives after sign-out must not restore or end another session.
    const isCurrentSession = (): boolean => credentials.getTokens()?.refreshToken === refreshToken;
    try {
      const { data } = await sendRequest<Tokens>({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken },
      });
      if (isCurrentSession()) {
        credentials.saveTokens({ accessToken: data.accessToken, refreshToken: data.refreshToken });
      }
    } catch (error) {
      if (toApiError(error).code === 'invalidRefreshToken' && isCurrentSession()) {
        credentials.expireSession();
      }
      throw error;
    }
  }

  async function refreshTokens(): Promise<void> {
    const tokens = credentials.getTokens();
    if (tokens) {
      // Concurrent callers share one request, because a refresh token works once.
      pendingRefresh ??= rotateTokens(tokens.refreshToken).finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
  }

  async function sendWithRefresh<Data>(config: AxiosRequestConfig): Promise<AxiosResponse<Data>> {
    const sentTokens = credentials.getTokens();
    try {
      return await sendRequest<Data>(config);
    } catch (error) {
      if (!sentTokens || toApiError(error).status !== 401) {
        throw error;
      }
      if (credentials.getTokens() === sentTokens) {
        await refreshTokens();
      }
      return sendRequest<Data>(config);
    }
  }

  return { request: sendWithRefresh };
}
