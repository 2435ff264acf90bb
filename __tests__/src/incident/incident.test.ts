import { createSampleIncident, createSampleTime } from '@/dev/samples/sampleIncidents';
import { findIdleGap } from '@/src/incident/findIdleGap';
import { calculateOxygenDurationMs } from '@/src/incident/oxygenPeriods';
import { describeCalls, findLatestCardStep } from '@/src/incident/taskProgress';

const toEpochMs = (minute) => createSampleTime(minute).epochMs;

describe('idle gap', () => {
  it('is absent 119 minutes after the last event', () => {
    expect(findIdleGap(createSampleIncident([[10, { kind: 'note' }]]), toEpochMs(129))).toBeNull();
  });

  it('is present 120 minutes after the last event', () => {
    expect(findIdleGap(createSampleIncident([[10, { kind: 'note' }]]), toEpochMs(130))).toEqual({
      laterEvents: [],
    });
  });

  it('remains after a later event', () => {
    const incident = createSampleIncident([[300, { kind: 'call' }]]);
    expect(findIdleGap(incident, toEpochMs(301))).toEqual({ laterEvents: incident.events });
  });

  it('is not bridged by automatic positions', () => {
    const incident = createSampleIncident([[100, { kind: 'location' }]]);
    expect(findIdleGap(incident, toEpochMs(150))).not.toBeNull();
  });

  it('ends when the user continues the incident', () => {
    const incident = createSampleIncident([], { continuedAtMs: toEpochMs(300) });
    expect(findIdleGap(incident, toEpochMs(301))).toBeNull();
  });
});

describe('time on oxygen', () => {
  it('leaves out a break', () => {
    const incident = createSampleIncident([
      [0, { kind: 'oxygen_start' }],
      [10, { kind: 'oxygen_stop' }],
      [15, { kind: 'oxygen_start' }],
    ]);
    expect(calculateOxygenDurationMs(incident, toEpochMs(20))).toBe(15 * 60_000);
  });

  it('counts from the first of two starts in a row', () => {
    const incident = createSampleIncident([
      [0, { kind: 'oxygen_start' }],
      [5, { kind: 'oxygen_start' }],
    ]);
    expect(calculateOxygenDurationMs(incident, toEpochMs(10))).toBe(10 * 60_000);
  });
});

describe('task progress', () => {
  it.each([
    ['hotline', false],
    ['emergency', true],
  ])('counts a call with refId=%s as the emergency call: %s', (refId, expectedResult) => {
    const incident = createSampleIncident([[1, { kind: 'call', refId }]]);
    expect(describeCalls(incident).isEmergencyNumberDialled).toBe(expectedResult);
  });

  it('names the card and step last marked done', () => {
    const incident = createSampleIncident([
      [
        1,
        { kind: 'card_step', refId: 'cpr-adult/call', text: 'CPR: adult, step 2 of 8: Call now' },
      ],
    ]);
    expect(findLatestCardStep(incident)).toEqual({
      cardKey: 'cpr-adult',
      stepKey: 'call',
      summary: 'CPR: adult, step 2 of 8',
    });
  });
});
