import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { networkTransport, type Transport } from '../../src/services/api/transport';

const FAULT_NAMES = [
  'droppedRequest',
  'lostResponse',
  'errorBeforeCommit',
  'errorAfterCommit',
  'timeoutWithLateDelivery',
] as const;
/** The share of requests that each fault affects. */
const FAULT_RATE = 0.04;
export const MAX_DELIVERY_DELAY_MS = 3_000;

/** Returns a generator of numbers in [0, 1) that depends only on `seed`. */
export function createRandomGenerator(seed: string) {
  let drawCount = 0;
  return () =>
    createHash('sha256').update(`${seed}:${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
}

function createStatusError(config: InternalAxiosRequestConfig, status: number) {
  const response = { status, statusText: '', headers: {}, config, data: '' };
  return new AxiosError(`status=${status}`, undefined, config, undefined, response);
}

export function createFaultyTransport(
  isConnected: () => boolean,
  getRandom: () => number,
  countFault: (faultName: string) => void,
): Transport {
  const { httpAdapter, openSocket } = networkTransport;

  async function sendRequest(config: InternalAxiosRequestConfig) {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (!isConnected()) {
      throw networkError;
    }
    const faultName = FAULT_NAMES.at(Math.floor(getRandom() / FAULT_RATE));
    if (!faultName) {
      return httpAdapter(config);
    }
    countFault(faultName);
    if (faultName === 'lostResponse' || faultName === 'errorAfterCommit') {
      await httpAdapter(config);
    }
    if (faultName === 'timeoutWithLateDelivery') {
      // The request can reach the server after its own retry.
      const delivery = sleep(getRandom() * MAX_DELIVERY_DELAY_MS).then(() => httpAdapter(config));
      void Promise.allSettled([delivery]);
      throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
    }
    throw faultName === 'errorBeforeCommit' || faultName === 'errorAfterCommit'
      ? createStatusError(config, 502)
      : networkError;
  }

  return { httpAdapter: sendRequest, openSocket };
}
