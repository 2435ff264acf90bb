// Builds the update to an incident that stores one of the script's values.
import type { CasualtyDetails, LastDive } from '@/src/incident/casualtyDetails';
import { findIdleGap } from '@/src/incident/findIdleGap';
import type { EditableIncidentFields, Incident } from '@/src/incident/incident';

export type IncidentChanges = Partial<EditableIncidentFields>;

export const MAX_DETAIL_LENGTH = 500;

export function changeDetails({ details }: Incident, changes: CasualtyDetails): IncidentChanges {
  return { details: { ...details, ...changes } };
}

export function changeLastDive(incident: Incident, changes: LastDive): IncidentChanges {
  return changeDetails(incident, { lastDive: { ...incident.details.lastDive, ...changes } });
}

/** What also holds for a second casualty. An idle incident may be from another place or boat. */
export function copySceneDetails(incident: Incident, nowMs: number): IncidentChanges {
  if (findIdleGap(incident, nowMs)) return {};
  const { callerName, vessel, peopleOnBoardCount } = incident.details;
  return {
    locationText: incident.locationText,
    details: { callerName, vessel, peopleOnBoardCount },
  };
}
