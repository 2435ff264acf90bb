// What a step's treatment button shows and records, given the incident so far.
import {
  filterEvents,
  type Incident,
  type IncidentEvent,
  type NewEvent,
} from '@/src/incident/incident';

import type { Treatment } from './types';

interface TreatmentState {
  /** Every dose or tourniquet so far, or the latest oxygen start or stop. */
  recordedEvents: IncidentEvent[];
  buttonLabel: string;
  nextEvent: NewEvent;
}

const REPEATABLE_TREATMENTS = {
  tourniquet: { title: 'Tourniquet applied', repeatLabel: 'Another tourniquet applied' },
  adrenaline: { title: 'Adrenaline given', repeatLabel: 'Another dose given' },
};

function getOxygenState(incident: Incident | null): TreatmentState {
  const oxygenEvents = incident ? filterEvents(incident, 'oxygen_start', 'oxygen_stop') : [];
  const recordedEvents = oxygenEvents.slice(-1);
  return recordedEvents[0]?.kind === 'oxygen_start'
    ? { recordedEvents, buttonLabel: 'Log oxygen stop', nextEvent: { kind: 'oxygen_stop' } }
    : { recordedEvents, buttonLabel: 'Oxygen started', nextEvent: { kind: 'oxygen_start' } };
}

export function getTreatmentState(treatment: Treatment, incident: Incident | null): TreatmentState {
  if (treatment === 'oxygen') return getOxygenState(incident);

  const { title, repeatLabel } = REPEATABLE_TREATMENTS[treatment];
  const treatmentEvents = incident ? filterEvents(incident, 'treatment') : [];
  const recordedEvents = treatmentEvents.filter(({ refId }) => refId === treatment);
  return {
    recordedEvents,
    buttonLabel: recordedEvents.length > 0 ? repeatLabel : title,
    nextEvent: { kind: 'treatment', refId: treatment, text: title },
  };
}
