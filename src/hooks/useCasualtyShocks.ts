// The shocks logged for the present casualty, oldest first.
import { useOpenIncident } from '@/src/context/IncidentContext';
import { useServices } from '@/src/context/ServicesContext';
import { findIdleGap } from '@/src/incident/findIdleGap';
import type { IncidentEvent } from '@/src/incident/incident';

export function useCasualtyShocks(): IncidentEvent[] {
  const { clock } = useServices();
  const incident = useOpenIncident();
  if (!incident) return [];
  // Events before an idle gap may be someone else's, and CPR leaves no time to ask.
  const events =
    findIdleGap(incident, clock.getTimestamp().epochMs)?.laterEvents ?? incident.events;
  return events.filter(({ kind }) => kind === 'shock');
}
