import axios, { type AxiosAdapter } from 'axios';
import { io, type ManagerOptions, type Socket, type SocketOptions } from 'socket.io-client';

type RealtimeSocket = Pick<Socket, 'active' | 'connect' | 'disconnect' | 'on' | 'onAny'>;

/** Carries requests and live events between the app and its server. */
export interface Transport {
  httpAdapter: AxiosAdapter;
  openSocket(url: string, options: Partial<ManagerOptions & SocketOptions>): RealtimeSocket;
}

export const networkTransport: Transport = {
  httpAdapter: axios.getAdapter(axios.defaults.adapter),
  openSocket: io,
};
