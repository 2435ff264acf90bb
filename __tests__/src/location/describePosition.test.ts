import { describePosition } from '@/src/location/describePosition';
import { formatLocationReadout } from '@/src/location/formatLocationReadout';

const OFF_GERALDTON = { lat: -29.463, lon: 113.826 };
const NEAR_HURGHADA = { lat: 27.26, lon: 33.9 };
const NEAR_DAHAB = { lat: 28.572, lon: 34.537 };

describe('formatLocationReadout', () => {
  it('gives the distance and the direction from the town to the boat', () => {
    expect(formatLocationReadout(OFF_GERALDTON)).toBe('108 km south-west of Geraldton');
  });

  it('gives the name alone just inside 20 km', () => {
    expect(formatLocationReadout({ lat: -28.779, lon: 114.411 })).toBe('Geraldton');
  });

  it('gives a distance just outside 20 km', () => {
    expect(formatLocationReadout({ lat: -28.779, lon: 114.408 })).toBe('20 km west of Geraldton');
  });
});

describe('describePosition', () => {
  it('gives the distance from a nearby town', () => {
    expect(describePosition(NEAR_HURGHADA).town.kmText).toBe('9 km east of Hurghada');
  });

  it('converts to nautical miles', () => {
    const { nauticalText } = describePosition(OFF_GERALDTON).town;
    expect(nauticalText).toBe('58 nautical miles south-west of Geraldton');
  });

  it('gives no direction from the middle of a town', () => {
    const { kmText } = describePosition({ lat: -28.779, lon: 114.615 }).town;
    expect(kmText).toBe('less than 1 km from Geraldton');
  });

  it('adds a settlement that is at most half as far as the town', () => {
    expect(describePosition(NEAR_DAHAB).settlement.kmText).toBe('11 km north of Dahab');
  });

  it('adds no settlement that is about as far as the town', () => {
    expect(describePosition(OFF_GERALDTON).settlement).toBeNull();
  });

  it('names the region of a town across a border', () => {
    const { headline } = describePosition({ lat: 12.15, lon: -68.3 });
    expect(headline).toBe('64 km east of Willemstad (Curaçao)');
  });
});
