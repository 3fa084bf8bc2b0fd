import type { Connectivity } from '../../src/device/Device';

interface SwitchableConnectivity extends Connectivity {
  setConnected(isConnected: boolean): void;
}

export function createSwitchableConnectivity(isInitiallyConnected = true): SwitchableConnectivity {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = isInitiallyConnected;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach(listener => listener(value));
    },
  };
}
