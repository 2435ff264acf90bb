// The record of one emergency: who it concerns, and everything that happened, in order.
import type { ActionPlan } from '@/src/plans/actionPlan';
import type { Timestamp } from '@/src/time/timestamp';

import type { CasualtyDetails } from './casualtyDetails';

export type EventKind =
  | 'call'
  | 'card_step'
  | 'cpr_start'
  | 'cpr_stop'
  | 'doctor_said'
  | 'location'
  | 'neuro_step'
  | 'note'
  | 'oxygen_start'
  | 'oxygen_stop'
  | 'shock'
  | 'treatment';

export interface NeuroResult {
  stepKey: string;
  result: 'normal' | 'abnormal' | 'not_done';
  /** Includes the side and limb of an abnormal finding. */
  note: string | null;
}

export interface NewEvent {
  kind: EventKind;
  /** The detail under the kind's title in the timeline; see describeEvent. */
  text?: string;
  /** `call`: 'emergency' or 'hotline'. `card_step`: 'cardKey/stepKey'. `treatment`: its name. */
  refId?: string;
  neuroResult?: NeuroResult;
}

export interface IncidentEvent extends NewEvent {
  id: string;
  /** Orders the timeline, because `at` goes backwards when the phone's clock is set back. */
  sequence: number;
  at: Timestamp;
  text: string;
}

export interface EditableIncidentFields {
  /** Whether the casualty has been diving; null until someone says. */
  diverInvolved: boolean | null;
  casualtyLabel: string | null;
  locationText: string | null;
  /** A copy, so that later edits to the plan leave the record unchanged. */
  plan: ActionPlan | null;
  details: CasualtyDetails;
  /** When the user last confirmed that an idle incident is still about the same casualty. */
  continuedAtMs: number | null;
}

export interface Incident extends EditableIncidentFields {
  id: string;
  startedAt: Timestamp;
  closedAt: Timestamp | null;
  events: IncidentEvent[];
}

// These kinds follow from earlier actions or from reading, so alone they are no emergency.
const PASSIVE_EVENT_KINDS: EventKind[] = ['card_step', 'cpr_stop', 'location', 'oxygen_stop'];

export function canOpenIncident(kind: EventKind): boolean {
  return !PASSIVE_EVENT_KINDS.includes(kind);
}

export function createIncident(id: string, startedAt: Timestamp): Incident {
  return {
    id,
    startedAt,
    closedAt: null,
    continuedAtMs: null,
    diverInvolved: null,
    casualtyLabel: null,
    locationText: null,
    plan: null,
    details: {},
    events: [],
  };
}

export function findOpenIncident(incidents: Incident[]): Incident | null {
  return incidents.find((incident) => incident.closedAt === null) ?? null;
}

export function filterEvents(incident: Incident, ...kinds: EventKind[]): IncidentEvent[] {
  return incident.events.filter((event) => kinds.includes(event.kind));
}

export function getNextSequence(incident: Incident): number {
  return (incident.events.at(-1)?.sequence ?? 0) + 1;
}

/** The incident's exam results with their times, oldest first. */
export function listNeuroResults(incident: Incident): (NeuroResult & { at: Timestamp })[] {
  return incident.events.flatMap(({ neuroResult, at }) =>
    neuroResult ? [{ ...neuroResult, at }] : [],
  );
}
