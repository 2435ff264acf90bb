// Provides the incident record. The store never changes identity, so logging an event re-renders
// only the components that read incidents.
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';

import { useStore } from '@/src/hooks/useStore';
import { findOpenIncident, type Incident } from '@/src/incident/incident';
import { IncidentStore } from '@/src/storage/IncidentStore';

import { useActivePlan } from './PlansContext';
import { useServices } from './ServicesContext';
import { useStorage } from './StorageContext';
import { useRequiredContext } from './useRequiredContext';

const IncidentContext = createContext<IncidentStore | null>(null);

export function IncidentProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const { database, writeQueue } = useStorage();
  const [incidentStore] = useState(() => new IncidentStore(database, writeQueue, services));
  useEffect(() => void incidentStore.loadIncidents(), [incidentStore]);

  const activePlan = useActivePlan();
  const openIncident = useStore(incidentStore.incidents, findOpenIncident);
  useEffect(() => {
    if (activePlan && openIncident?.plan === null)
      incidentStore.updateIncident({ plan: activePlan });
  }, [activePlan, openIncident, incidentStore]);

  return <IncidentContext value={incidentStore}>{children}</IncidentContext>;
}

export function useIncidentStore(): IncidentStore {
  return useRequiredContext(IncidentContext);
}

export function useOpenIncident(): Incident | null {
  return useStore(useIncidentStore().incidents, findOpenIncident);
}

export function useIncident(incidentId: string): Incident | null {
  return useStore(
    useIncidentStore().incidents,
    (incidents) => incidents.find(({ id }) => id === incidentId) ?? null,
  );
}
