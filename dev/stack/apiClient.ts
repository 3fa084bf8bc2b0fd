import { Agent } from 'node:http';

import axios, { type AxiosError, type AxiosInstance } from 'axios';

/** A client for scripts, whose errors include the server's explanation. */
export function createApiClient(apiUrl: string, token?: string): AxiosInstance {
  const client = axios.create({
    baseURL: apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    // uvicorn can close an idle connection just as it is reused.
    httpAgent: new Agent({ keepAlive: false }),
  });
  client.interceptors.response.use(undefined, ({ config, message, response }: AxiosError) => {
    throw new Error(
      `${config?.method} ${config?.url}: ${message} ${JSON.stringify(response?.data)}`,
    );
  });
  return client;
}
