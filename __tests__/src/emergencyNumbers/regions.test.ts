import numberData from '@/assets/data/emergency-numbers.json';
import { findReplacementNumber } from '@/src/emergencyNumbers/findReplacementNumber';
import {
  DISTRESS_CHANNEL,
  FALLBACK_HOTLINE,
  FALLBACK_LOCAL_NUMBER,
  findRegion,
  getHotline,
  listRegions,
} from '@/src/emergencyNumbers/regions';

const offeredNumbers = listRegions()
  .flatMap((region) => [
    region.localNumber,
    region.coastGuardNumber,
    ...region.alternateNumbers,
    ...region.subregions.map(({ localNumber }) => localNumber),
    ...[region.hotline, ...region.alternateHotlines].map(({ number }) => number),
  ])
  .filter((number) => number !== null);

describe('regions', () => {
  it('offers only digits with an optional leading plus', () => {
    expect(offeredNumbers.filter((number) => !/^\+?\d{2,15}$/.test(number))).toEqual([]);
  });

  it('never offers an excluded hotline number', () => {
    expect(offeredNumbers.filter(findReplacementNumber)).toEqual([]);
  });

  it('gives every region a primary hotline that a roaming phone can dial', () => {
    expect(listRegions().filter(({ hotline }) => !hotline.number.startsWith('+'))).toEqual([]);
  });

  it('hides low-confidence hotlines', () => {
    expect(findRegion('ID').alternateHotlines).toEqual([]);
  });

  it('marks a low-confidence region as unconfirmed', () => {
    expect(findRegion('MV').isUnconfirmed).toBe(true);
  });

  it('returns undefined for an unknown code', () => {
    expect(findRegion('ZZ')).toBeUndefined();
  });

  it('keeps the fallback constants equal to the data file', () => {
    const { localNumber, hotlineId, vhfChannel } = numberData.fallback;
    expect({ localNumber, hotline: getHotline(hotlineId), vhfChannel }).toMatchObject({
      localNumber: FALLBACK_LOCAL_NUMBER,
      hotline: FALLBACK_HOTLINE,
      vhfChannel: DISTRESS_CHANNEL,
    });
  });
});
