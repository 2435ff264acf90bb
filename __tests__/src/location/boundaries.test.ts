import boundaries from '@/assets/data/generated/boundaries.json';
import { listRegions } from '@/src/emergencyNumbers/regions';
import { findBoundaryArea, findNeighbourRegionCode } from '@/src/location/boundaries';
import { resolveRegionCode } from '@/src/location/resolveRegionCode';

const SIPADAN = { lat: 4.115, lon: 118.629 };

describe('resolveRegionCode', () => {
  it.each([
    ['the sea off Hurghada', { lat: 27.2, lon: 34 }, 'EG'],
    ['a territory, not its sovereign state', { lat: 12.15, lon: -68.3 }, 'BQ'],
    ['the corrected area around Sipadan', SIPADAN, 'MY'],
    ['northern Cyprus', { lat: 35.33, lon: 33.32 }, 'CY'],
    ['the Canary Islands through their alias', { lat: 28.3, lon: -16.6 }, 'ES'],
    ['longitude 180', { lat: -17, lon: 180 }, 'FJ'],
    ['longitude -180', { lat: -17, lon: -180 }, 'FJ'],
    ['the high seas', { lat: 30, lon: -45 }, null],
  ])('resolves %s', (_description, position, expectedRegionCode) => {
    expect(resolveRegionCode(position)).toBe(expectedRegionCode);
  });

  it('has polygons for exactly the regions that have numbers', () => {
    const polygonCodes = boundaries.features.map(({ properties }) => properties.regionCode);
    const regionCodes = listRegions().map(({ regionCode }) => regionCode);
    expect(new Set(polygonCodes)).toEqual(new Set(regionCodes));
  });
});

describe('findBoundaryArea', () => {
  it('gives Scotland its own hotline', () => {
    expect(findBoundaryArea({ lat: 56.4, lon: -5.5 }).hotlineId).toBe('uk-scotland');
  });
});

describe('findNeighbourRegionCode', () => {
  it('finds the region across a nearby sea border', () => {
    expect(findNeighbourRegionCode({ lat: 28, lon: 34.45 })).toBe('SA');
  });

  it('finds none far from a border', () => {
    expect(findNeighbourRegionCode({ lat: 27.2, lon: 33.9 })).toBeNull();
  });

  it('ignores the wrong polygon under a correction', () => {
    expect(findNeighbourRegionCode(SIPADAN)).toBeNull();
  });
});
