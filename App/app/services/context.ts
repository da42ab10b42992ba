import { createContext, useContext } from 'react';

import type { Services } from '.';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices must be called inside <App>');
  return services;
}
