// Provides the incident record. The store never changes identity, so logging an event re-renders
// only the components that read incidents.
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';

import { useCallbackNumber } from '@/src/hooks/useCallbackNumber';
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

  // The record takes its own copy of the active plan and of the phone's callback number.
  const activePlan = useActivePlan();
  const [callbackNumber] = useCallbackNumber();
  const openIncident = useStore(incidentStore.incidents, findOpenIncident);
  useEffect(() => {
    if (!openIncident) return;
    const { plan, details } = openIncident;
    if (activePlan && !plan) incidentStore.updateIncident({ plan: activePlan });
    if (callbackNumber && !details.callbackNumber) {
      incidentStore.updateIncident({ details: { ...details, callbackNumber } });
    }
  }, [activePlan, callbackNumber, openIncident, incidentStore]);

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
