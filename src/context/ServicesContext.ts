// Gives components the services that the entry point handed to App.
import { createContext } from 'react';

import type { AppServices } from '@/src/services/AppServices';

import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext);
}
