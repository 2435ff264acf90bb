// The words for an event in the timeline and the report. A title claims only what the app knows.
import type { EventKind, IncidentEvent } from './incident';

export interface EventDescription {
  title: string;
  detail: string;
}

const EVENT_TITLES: Record<Exclude<EventKind, 'neuro_step' | 'treatment'>, string> = {
  call: 'Dialler opened',
  card_step: 'Step marked done',
  cpr_start: 'CPR prompter started',
  cpr_stop: 'CPR prompter stopped',
  doctor_said: 'Doctor said',
  location: 'Position',
  note: 'Note',
  oxygen_start: 'Oxygen started',
  oxygen_stop: 'Oxygen stopped',
  shock: 'Shock given',
};

export function describeEvent({ kind, text, neuroResult }: IncidentEvent): EventDescription {
  // These kinds carry their title as text: "Strength: abnormal", "Adrenaline given".
  if (kind === 'neuro_step' || kind === 'treatment') {
    return { title: text, detail: neuroResult?.note ?? '' };
  }
  return { title: EVENT_TITLES[kind], detail: text };
}
