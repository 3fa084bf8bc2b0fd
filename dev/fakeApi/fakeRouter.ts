import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { match } from 'path-to-regexp';

import type { Transport } from '../../src/services/api/transport';
import { createFakeSockets, type FakeSockets } from './fakeSockets';

interface FakeRequest<Body = unknown> {
  /** The pattern that matched, such as `GET /sites/:id`. */
  route: string;
  pathParams: Record<string, string>;
  query: Record<string, string | undefined>;
  body: Body;
}

type RouteHandler<Response, Body> = (request: FakeRequest<Body>) => Response | Promise<Response>;

/** Thrown by a handler to send an error response. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly field?: string,
  ) {
    super(`status=${status}, code=${code}`);
  }
}

export function getRow<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find(candidate => candidate.id === id);
  if (!row) {
    throw new FakeApiError(404, 'notFound');
  }
  return row;
}

export interface FakeRouter extends Pick<FakeSockets, 'emitEvent'> {
  transport: Transport;
  /** Replaces any earlier handler of `route`. */
  setRoute<Response, Body = unknown>(route: string, handler: RouteHandler<Response, Body>): void;
  failRoute(route: string, error: FakeApiError): void;
  listRequests(route: string): FakeRequest[];
  setReachable(isReachable: boolean): void;
}

export function createFakeRouter(): FakeRouter {
  const handlers = new Map<string, RouteHandler<unknown, never>>();
  const requests: FakeRequest[] = [];
  const { openSocket, emitEvent } = createFakeSockets();
  let isReachable = true;

  function runHandler(config: InternalAxiosRequestConfig): unknown {
    const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
    const routes = handlers.has(requestLine) ? [requestLine] : [...handlers.keys()];
    for (const route of routes) {
      const result = match<Record<string, string>>(route)(requestLine);
      if (result) {
        const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
        const request = { route, pathParams: result.params, query: config.params ?? {}, body };
        requests.push(request);
        return handlers.get(route)?.(request as FakeRequest<never>);
      }
    }
    throw new FakeApiError(404, 'notFound');
  }

  async function sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      const data = await runHandler(config);
      // The copy keeps the store from freezing the fake's own rows.
      const copy = data instanceof ArrayBuffer ? data : JSON.parse(JSON.stringify(data ?? null));
      return { ...response, data: copy };
    } catch (error) {
      if (!(error instanceof FakeApiError)) {
        throw error;
      }
      const { status, code, field } = error;
      const errorResponse = { ...response, status, data: { code, field } };
      throw new AxiosError(error.message, undefined, config, undefined, errorResponse);
    }
  }

  return {
    transport: { httpAdapter: sendRequest, openSocket },
    emitEvent,
    setRoute: (route, handler) => void handlers.set(route, handler),
    failRoute: (route, error) => void handlers.set(route, () => Promise.reject(error)),
    listRequests: route => requests.filter(request => request.route === route),
    setReachable(value) {
      isReachable = value;
    },
  };
}
