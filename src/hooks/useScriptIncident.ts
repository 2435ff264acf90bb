// The incident that the script reads from and writes to, whether or not one is open yet.
import type { IncidentChanges } from '@/src/callScript/incidentChanges';
import { useIncidentStore, useOpenIncident } from '@/src/context/IncidentContext';
import { useActivePlan } from '@/src/context/PlansContext';
import { useServices } from '@/src/context/ServicesContext';
import { createIncident, type Incident } from '@/src/incident/incident';

import { useCallbackNumber } from './useCallbackNumber';

interface ScriptIncident {
  /** With none open, an empty incident that is not stored. */
  incident: Incident;
  /** Opens an incident if none is open. */
  saveChanges: (changes: IncidentChanges) => void;
}

export function useScriptIncident(): ScriptIncident {
  const { clock } = useServices();
  const incidentStore = useIncidentStore();
  const plan = useActivePlan();
  const [callbackNumber, storeCallbackNumber] = useCallbackNumber();
  const incident = useOpenIncident() ?? createIncident('', clock.getTimestamp());

  function saveChanges(changes: IncidentChanges): void {
    incidentStore.updateIncident(changes);
    if (changes.details && changes.details.callbackNumber !== callbackNumber) {
      storeCallbackNumber(changes.details.callbackNumber);
    }
  }

  return {
    // The record keeps the plan of its start, but a call must name the boat that is in use now.
    incident: { ...incident, plan, details: { callbackNumber, ...incident.details } },
    saveChanges,
  };
}
