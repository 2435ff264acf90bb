// Incidents of three sizes, for the report's tests and benchmark.
import { SAMPLE_PLAN } from './samplePlan';
import { createIncident, type Incident, type NewEvent } from '@/src/incident/incident';
import { NEURO_STEPS } from '@/src/neuroExam/examContent';
import type { ActionPlan } from '@/src/plans/actionPlan';
import { MS_PER_MINUTE, type Timestamp } from '@/src/time/timestamp';

const START_TIME_MS = Date.parse('2027-01-09T14:00:00+02:00');

/** `minute` minutes after 14:00 at UTC+2. */
export function createSampleTime(minute: number): Timestamp {
  return { epochMs: START_TIME_MS + minute * MS_PER_MINUTE, utcOffsetMinutes: 120 };
}

type TimedEvent = [minute: number, event: NewEvent];

export function createSampleIncident(
  timedEvents: TimedEvent[] = [],
  fields: Partial<Incident> = {},
): Incident {
  const events = timedEvents.map(([minute, event], index) => ({
    text: '',
    ...event,
    id: `event-${index}`,
    sequence: index + 1,
    at: createSampleTime(minute),
  }));
  return { ...createIncident('incident-1', createSampleTime(0)), events, ...fields };
}

const INCIDENT_PLAN: ActionPlan = {
  ...SAMPLE_PLAN,
  id: 'plan-1',
  updatedAt: '2027-01-01T08:00:00.000Z',
};

export function createTypicalIncident(): Incident {
  return createSampleIncident(
    [
      [0, { kind: 'location', text: '26.3130° N, 34.8420° E' }],
      [1, { kind: 'call', refId: 'emergency', text: 'Local emergency 123' }],
      [3, { kind: 'oxygen_start' }],
      [
        8,
        {
          kind: 'neuro_step',
          text: 'Eyes: normal',
          neuroResult: { stepKey: 'eyes', result: 'normal', note: null },
        },
      ],
      [
        9,
        {
          kind: 'neuro_step',
          text: 'Strength: abnormal',
          neuroResult: { stepKey: 'strength', result: 'abnormal', note: 'Left leg' },
        },
      ],
      [14, { kind: 'doctor_said', text: 'Keep on oxygen, head for port' }],
      [20, { kind: 'note', text: 'Says the tingling is easing' }],
    ],
    {
      casualtyLabel: 'Blue wetsuit',
      diverInvolved: true,
      plan: INCIDENT_PLAN,
      details: {
        callbackNumber: '0000000000',
        otherSymptoms: 'Tingling in the left leg',
        onsetAtMs: createSampleTime(-10).epochMs,
        lastDive: {
          maxDepthM: 28,
          durationS: 2760,
          surfacedAtMs: createSampleTime(-35).epochMs,
          gasName: 'Air',
        },
        ageYears: 41,
        allergies: 'None',
      },
    },
  );
}

/** `freeText` fills every field that a user can type in. One note has 5,000 characters. */
export function createLargeIncident(eventCount: number, freeText: string): Incident {
  const kinds = [
    'note',
    'doctor_said',
    'oxygen_start',
    'cpr_start',
    'shock',
    'cpr_stop',
    'oxygen_stop',
  ] as const;
  const templates: NewEvent[] = [
    ...kinds.map((kind) => ({ kind, text: freeText })),
    ...NEURO_STEPS.map(({ key, title }): NewEvent => ({
      kind: 'neuro_step',
      text: `${title}: abnormal`,
      neuroResult: { stepKey: key, result: 'abnormal', note: freeText },
    })),
  ];
  const timedEvents = Array.from({ length: eventCount - 1 }, (_, index): TimedEvent => [
    index * 2,
    templates[index % templates.length],
  ]);
  const longNote = `${'A long note. '.repeat(384)}Note end`;
  return createSampleIncident(
    [...timedEvents, [eventCount * 2, { kind: 'note', text: longNote }]],
    {
      casualtyLabel: freeText,
      locationText: freeText,
      diverInvolved: true,
      plan: {
        ...INCIDENT_PLAN,
        name: freeText,
        siteOrVessel: freeText,
        nearestChamber: freeText,
        evacRoute: freeText,
      },
      details: {
        callerName: freeText,
        otherSymptoms: freeText,
        diveProblems: freeText,
        medicalHistory: freeText,
        allergies: freeText,
        lastDive: { gasName: freeText },
      },
    },
  );
}
