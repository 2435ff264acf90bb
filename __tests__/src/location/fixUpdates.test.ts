import { createIncident } from '@/src/incident/incident';
import { createLocationEvent, shouldLogFix, shouldShowFix } from '@/src/location/fixUpdates';

const MINUTE_MS = 60_000;
const start = { epochMs: 0, utcOffsetMinutes: 0 };
const firstFix = { lat: 27, lon: 34, accuracyM: 40, atMs: 0 };
const emptyIncident = createIncident('id', start);
const incident = { ...emptyIncident, events: [{ ...createLocationEvent(firstFix), at: start }] };

function createMovedFix(distanceKm, atMs) {
  return { ...firstFix, lat: firstFix.lat + distanceKm / 111.2, atMs };
}

describe('shouldShowFix', () => {
  it('holds the coordinates still for 30 seconds', () => {
    expect(shouldShowFix(firstFix, createMovedFix(0.05, 29_000))).toBe(false);
  });

  it('updates after 30 seconds', () => {
    expect(shouldShowFix(firstFix, createMovedFix(0, 30_000))).toBe(true);
  });

  it('takes a much more accurate fix at once', () => {
    expect(shouldShowFix(firstFix, { ...firstFix, accuracyM: 5, atMs: 1000 })).toBe(true);
  });

  it('keeps updating after the clock is set back', () => {
    expect(shouldShowFix(firstFix, createMovedFix(0, -60 * MINUTE_MS))).toBe(true);
  });
});

describe('shouldLogFix', () => {
  it.each([
    ['a swing at anchor', 0.1, 30, false],
    ['a short move within 5 minutes', 1, 2, false],
    ['a short move after 5 minutes', 1, 5, true],
    ['a long move at once', 6, 1, true],
    ['a move while the incident is idle', 50, 180, false],
  ])('decides on %s', (_description, distanceKm, minutes, expectedResult) => {
    const nowMs = minutes * MINUTE_MS;
    expect(shouldLogFix(incident, createMovedFix(distanceKm, nowMs), nowMs)).toBe(expectedResult);
  });

  it('never logs an old fix as the position of the incident', () => {
    expect(shouldLogFix(emptyIncident, firstFix, 11 * MINUTE_MS)).toBe(false);
  });
});
