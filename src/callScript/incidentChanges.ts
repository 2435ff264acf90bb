// Builds the update to an incident that stores one of the script's values.
import type { CasualtyDetails, LastDive } from '@/src/incident/casualtyDetails';
import type { EditableIncidentFields, Incident } from '@/src/incident/incident';

export type IncidentChanges = Partial<EditableIncidentFields>;

export const MAX_DETAIL_LENGTH = 500;

export function changeDetails({ details }: Incident, changes: CasualtyDetails): IncidentChanges {
  return { details: { ...details, ...changes } };
}

export function changeLastDive(incident: Incident, changes: LastDive): IncidentChanges {
  return changeDetails(incident, { lastDive: { ...incident.details.lastDive, ...changes } });
}
