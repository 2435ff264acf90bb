import {
  createLargeIncident,
  createSampleIncident,
  createSampleTime,
} from '@/dev/samples/sampleIncidents';
import { abridgeFact } from '@/src/report/abridgeFact';
import { buildReportDocument } from '@/src/report/buildReportDocument';
import { listCareFacts } from '@/src/report/listCareFacts';

function findCareLines(timedEvents, label) {
  return listCareFacts(createSampleIncident(timedEvents)).find((fact) => fact.label === label)
    .lines;
}

function createNeuroEvent(stepKey, result) {
  return { kind: 'neuro_step', neuroResult: { stepKey, result, note: null } };
}

function buildDocument(incident, attachedDives = []) {
  return buildReportDocument({
    incident,
    now: createSampleTime(30),
    depthUnit: 'metres',
    attachedDives,
    diveSectionHtml: '',
  });
}

describe('abnormal findings', () => {
  it('are not recorded when every check was skipped', () => {
    expect(findCareLines([[1, createNeuroEvent('eyes', 'not_done')]], 'Abnormal findings')).toEqual(
      [],
    );
  });

  it('are "none" with the number of checks done', () => {
    expect(findCareLines([[1, createNeuroEvent('eyes', 'normal')]], 'Abnormal findings')).toEqual([
      'None found; 1 of 11 checks done',
    ]);
  });

  it('stay listed after a later normal result', () => {
    const timedEvents = [
      [1, createNeuroEvent('eyes', 'abnormal')],
      [20, createNeuroEvent('eyes', 'normal')],
    ];
    expect(findCareLines(timedEvents, 'Abnormal findings')).toEqual([
      'Eyes at 14:01, normal at 14:20',
    ]);
  });
});

it('lists each period on oxygen', () => {
  const timedEvents = [
    [0, { kind: 'oxygen_start' }],
    [30, { kind: 'oxygen_stop' }],
    [35, { kind: 'oxygen_start' }],
  ];
  expect(findCareLines(timedEvents, 'Oxygen')).toEqual([
    '14:00 to 14:30 (30 min)',
    'From 14:35, no stop recorded',
  ]);
});

it('lists every time of a repeated treatment', () => {
  const treatment = { kind: 'treatment', text: 'Adrenaline given' };
  expect(
    findCareLines(
      [
        [1, treatment],
        [6, treatment],
      ],
      'Adrenaline given',
    ),
  ).toEqual(['14:01, 14:06']);
});

describe('abridging', () => {
  const lines = ['a', 'b', 'c'].map((letter) => letter.repeat(300));

  it('keeps the latest lines whole', () => {
    expect(abridgeFact({ label: 'Instructions', lines }).lines).toEqual(lines.slice(1));
  });

  it('drops no line of a fact that requires them all', () => {
    expect(abridgeFact({ label: 'Findings', lines, isEveryLineRequired: true }).lines).toHaveLength(
      3,
    );
  });
});

describe('document', () => {
  it('is named after the start of the incident', () => {
    expect(buildDocument(createSampleIncident()).fileName).toBe(
      'Topside-incident-2027-01-09-1400.pdf',
    );
  });

  it('summarises the attached dives on page one', () => {
    const { html } = buildDocument(createSampleIncident(), [
      { startAt: '2027-01-08T09:00:00', maxDepthM: 32 },
      { startAt: '2027-01-09T09:00:00', maxDepthM: 24 },
      { startAt: '2027-01-09T12:00:00', maxDepthM: 18 },
    ]);
    const [firstPageHtml] = html.split('</section>');
    expect(firstPageHtml).toContain('3 dives on 2 days, deepest 32 metres');
  });

  it('escapes markup in every field', () => {
    expect(buildDocument(createLargeIncident(30, '<script>')).html).not.toContain('<script');
  });

  it('converts an event logged in another zone to the zone of the start', () => {
    const incident = createSampleIncident([[10, { kind: 'note' }]]);
    incident.events[0].at.utcOffsetMinutes = 180;
    expect(buildDocument(incident).html).toContain('14:10:00');
  });
});
