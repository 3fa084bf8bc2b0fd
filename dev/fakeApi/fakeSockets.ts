import type { Socket } from 'socket.io-client';

import type { Transport } from '../../src/services/api/transport';
import type { RealtimeEventName } from '../../src/services/realtime/connectRealtime';

export interface FakeSockets extends Pick<Transport, 'openSocket'> {
  /** Delivers the event to every open socket. */
  emitEvent(eventName: RealtimeEventName, payload?: unknown): void;
}

export function createFakeSockets(): FakeSockets {
  const listeners = new Map<object, (eventName: RealtimeEventName, payload?: unknown) => void>();
  return {
    openSocket() {
      const socket = { active: true } as Socket;
      socket.connect = () => socket;
      socket.on = () => socket;
      socket.onAny = listener => {
        listeners.set(socket, listener);
        return socket;
      };
      socket.disconnect = () => {
        listeners.delete(socket);
        return socket;
      };
      return socket;
    },
    emitEvent: (eventName, payload) => listeners.forEach(listener => listener(eventName, payload)),
  };
}
