import { copySceneDetails } from '@/src/callScript/incidentChanges';
import { IDLE_LIMIT_MS } from '@/src/incident/findIdleGap';
import { createIncident } from '@/src/incident/incident';

const incident = {
  ...createIncident('id', { epochMs: 0, utcOffsetMinutes: 0 }),
  locationText: 'North jetty',
  details: { ageYears: 34, vessel: { name: 'Sea Hawk' } },
};

describe('copySceneDetails', () => {
  it('copies the place and the boat, but nothing about the casualty', () => {
    expect(copySceneDetails(incident, 60_000)).toEqual({
      locationText: 'North jetty',
      details: { vessel: { name: 'Sea Hawk' } },
    });
  });

  it('copies nothing from an idle incident', () => {
    expect(copySceneDetails(incident, IDLE_LIMIT_MS)).toEqual({});
  });
});
