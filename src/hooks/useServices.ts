import { createContext, useContext } from 'react';

import type { Device } from '../device/Device';
import type { Services } from '../services/createServices';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}

export function useDevice(): Device {
  return useServices().device;
}
