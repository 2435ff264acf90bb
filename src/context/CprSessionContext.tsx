// Provides the CPR prompter above the navigator, so that a session outlives its screen.
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';

import { CprPrompter, type CprSession } from '@/src/cpr/CprPrompter';
import type { CprPhase } from '@/src/cpr/timeline';
import { useStore } from '@/src/hooks/useStore';
import { filterEvents } from '@/src/incident/incident';

import { useIncidentStore, useOpenIncident } from './IncidentContext';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const CprSessionContext = createContext<CprPrompter | null>(null);

export function CprSessionProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const incidentStore = useIncidentStore();
  const [prompter] = useState(
    () => new CprPrompter(services, (event) => incidentStore.logEvent(event)),
  );
  useEffect(() => () => prompter.discardSession(), [prompter]);

  // "Different person?" replaces the incident while the beat continues.
  const incident = useOpenIncident();
  useEffect(() => {
    if (!incident || filterEvents(incident, 'cpr_start').length === 0) prompter.logContinuation();
  }, [incident, prompter]);

  return <CprSessionContext value={prompter}>{children}</CprSessionContext>;
}

export function useCprPrompter(): CprPrompter {
  return useRequiredContext(CprSessionContext);
}

/** Null while CPR is stopped. Unchanged by a beat. */
export function useCprSession(): CprSession | null {
  return useStore(useCprPrompter().session);
}

export function useCprPhase(): CprPhase | null {
  return useStore(useCprPrompter().beat, (beat) => beat?.phase ?? null);
}
