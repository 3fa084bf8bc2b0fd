import { AxiosError } from 'axios';
import { WebSocket as WebSocketTransport } from 'socket.io-client';

import type { Connectivity } from '../../src/device/Device';
import { networkTransport, type Transport } from '../../src/services/api/transport';

/** The real transport, which fails as a disconnected device does while `connectivity` is off. */
export function createSwitchableTransport(connectivity: Connectivity): Transport {
  const openSockets = new Set<WebSocketTransport>();
  let isOnline = true;
  connectivity.subscribe(isConnected => {
    isOnline = isConnected;
    if (!isOnline) {
      openSockets.forEach(socket => socket.close());
      openSockets.clear();
    }
  });

  class SwitchableWebSocket extends WebSocketTransport {
    doOpen(): this {
      if (!isOnline) {
        setTimeout(() => this.onError('The preview network is off', undefined));
        return this;
      }
      openSockets.add(this);
      return super.doOpen();
    }
  }

  return {
    httpAdapter: config =>
      isOnline
        ? networkTransport.httpAdapter(config)
        : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
    openSocket: (url, options) =>
      networkTransport.openSocket(url, { ...options, transports: [SwitchableWebSocket] }),
  };
}
