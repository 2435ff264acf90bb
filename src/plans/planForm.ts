// The labels, limits and order of a plan's fields, shared by the app's editor and the web page.
import type { PlanFields } from './actionPlan';

export type PlanFieldName = keyof PlanFields;

/** A form's text exactly as typed. */
export type PlanDraft = Record<PlanFieldName, string>;

interface PlanFieldDefinition {
  label: string;
  kind: 'line' | 'paragraph' | 'region' | 'phone' | 'callSign' | 'mmsi';
  placeholder?: string;
  isRequired?: boolean;
}

/** In UTF-16 code units. Their sum bounds the QR version: see docs/action-plans.md. */
export const MAX_TEXT_LENGTHS = {
  name: 40,
  siteOrVessel: 40,
  radioChannel: 20,
  oxygenLocation: 60,
  kitLocation: 60,
  aedLocation: 60,
  nearestChamber: 100,
  evacRoute: 160,
} as const;

export const MAX_PARAGRAPH_LINE_COUNT = 5;

export const PLAN_FIELDS: Record<PlanFieldName, PlanFieldDefinition> = {
  name: { label: 'Plan name', kind: 'line', placeholder: 'e.g. North reefs', isRequired: true },
  siteOrVessel: {
    label: 'Boat or site',
    kind: 'line',
    placeholder: 'The name you say on the radio',
    isRequired: true,
  },
  regionCode: { label: 'Region', kind: 'region', placeholder: 'Choose a region', isRequired: true },
  localNumber: { label: 'Local emergency number', kind: 'phone', isRequired: true },
  hotlineNumber: { label: 'Dive hotline number', kind: 'phone', isRequired: true },
  oxygenLocation: { label: 'Oxygen', kind: 'line', placeholder: 'e.g. Green case, port bench' },
  kitLocation: { label: 'First-aid kit', kind: 'line', placeholder: 'e.g. Wheelhouse shelf' },
  aedLocation: { label: 'Defibrillator (AED)', kind: 'line', placeholder: 'e.g. Saloon wall' },
  nearestChamber: {
    label: 'Nearest chamber',
    kind: 'paragraph',
    placeholder: 'Name, town and phone number',
  },
  evacRoute: {
    label: 'Evacuation route',
    kind: 'paragraph',
    placeholder: 'Where to land, how long it takes, where the ambulance meets you',
  },
  callSign: { label: 'Call sign', kind: 'callSign' },
  mmsi: { label: 'MMSI', kind: 'mmsi', placeholder: '9 digits' },
  radioChannel: { label: 'Working channel', kind: 'line', placeholder: 'e.g. 72' },
};

export const PLAN_SECTIONS: { title: string; hint: string; fieldNames: PlanFieldName[] }[] = [
  {
    title: 'Where you dive',
    hint: 'One plan for each boat or site.',
    fieldNames: ['name', 'siteOrVessel', 'regionCode'],
  },
  {
    title: 'Who to call',
    hint: 'The region fills these in. Change them if yours differ.',
    fieldNames: ['localNumber', 'hotlineNumber'],
  },
  {
    title: 'Where things are',
    hint: 'Write for someone who has never been aboard.',
    fieldNames: ['oxygenLocation', 'kitLocation', 'aedLocation'],
  },
  {
    title: 'Getting to care',
    hint: 'Where an injured person goes, and how.',
    fieldNames: ['nearestChamber', 'evacRoute'],
  },
  {
    title: 'Radio',
    hint: 'Mayday is always on channel 16.',
    fieldNames: ['callSign', 'mmsi', 'radioChannel'],
  },
];

export const PLAN_FIELD_NAMES = PLAN_SECTIONS.flatMap(({ fieldNames }) => fieldNames);

/** `undefined` for a field with a fixed format, such as a phone number. */
export function getMaxTextLength(fieldName: PlanFieldName): number | undefined {
  const maxLengths: Partial<Record<PlanFieldName, number>> = MAX_TEXT_LENGTHS;
  return maxLengths[fieldName];
}

export function createPlanDraft(fields: Partial<PlanFields> = {}): PlanDraft {
  const entries = PLAN_FIELD_NAMES.map((fieldName) => [fieldName, fields[fieldName] ?? '']);
  return Object.fromEntries(entries);
}
