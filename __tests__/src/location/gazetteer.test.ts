import fc from 'fast-check';

import bands from '@/assets/data/generated/gazetteer.json';
import { findNearestPlace, MIN_TOWN_POPULATION } from '@/src/location/gazetteer';
import { calculateDistanceKm } from '@/src/location/geometry';

const towns = bands
  .flatMap((band) =>
    band.populations.map((population, index) => ({
      population,
      lat: band.latitudesMilliDeg[index] / 1000,
      lon: band.longitudesMilliDeg[index] / 1000,
    })),
  )
  .filter(({ population }) => population >= MIN_TOWN_POPULATION);

const positionArbitrary = fc.record({
  lat: fc.integer({ min: -9000, max: 9000 }).map((value) => value / 100),
  lon: fc.integer({ min: -18000, max: 18000 }).map((value) => value / 100),
});

describe('findNearestPlace', () => {
  it('agrees with an exhaustive search, also at the poles and the antimeridian', () => {
    const edgePositions = [
      { lat: 90, lon: 0 },
      { lat: -90, lon: 0 },
      { lat: -16.7, lon: -179.9 },
    ];
    fc.assert(
      fc.property(positionArbitrary, (position) => {
        const expectedKm = Math.min(...towns.map((town) => calculateDistanceKm(position, town)));
        const nearestTown = findNearestPlace(position, MIN_TOWN_POPULATION);
        expect(calculateDistanceKm(position, nearestTown)).toBe(expectedKm);
      }),
      { seed: 1, numRuns: 10, unbiased: true, examples: edgePositions.map((edge) => [edge]) },
    );
  });

  it('rejects a position that is not a number', () => {
    expect(() => findNearestPlace({ lat: NaN, lon: 0 }, 0)).toThrow('lat=NaN');
  });
});
