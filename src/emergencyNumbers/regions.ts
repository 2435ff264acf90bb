// The bundled numbers of each region, and the international fallback.
import { loadNumberData, type HotlineRow, type RegionRow } from './numberData';

export interface Hotline {
  id: string;
  label: string;
  number: string;
  /** A national toll-free line, which a roaming phone may not reach. */
  domesticOnly: boolean;
}

/** Every number is a string of digits with an optional leading "+". */
export interface Region {
  regionCode: string;
  name: string;
  /** `null` where no emergency number is published. */
  localNumber: string | null;
  isUnconfirmed: boolean;
  alternateNumbers: string[];
  subregions: { name: string; localNumber: string }[];
  coastGuardNumber: string | null;
  hotline: Hotline;
  alternateHotlines: Hotline[];
}

// These repeat the data file's `fallback`, so that the first frame need not load that file.
export const FALLBACK_LOCAL_NUMBER = '112';
export const FALLBACK_HOTLINE: Hotline = {
  id: 'dan-world',
  label: 'DAN Emergency Hotline',
  number: '+19196849111',
  domesticOnly: false,
};
export const DISTRESS_CHANNEL = '16';

let regionsByCode: Map<string, Region> | undefined;

export function getHotline(hotlineId: string): HotlineRow {
  const hotline = loadNumberData().hotlines.find(({ id }) => id === hotlineId);
  if (!hotline) throw new Error(`hotlineId=${hotlineId} is not in emergency-numbers.json`);
  return hotline;
}

function createRegion(row: RegionRow): Region {
  return {
    regionCode: row.regionCode,
    name: row.name,
    localNumber: row.localNumber,
    isUnconfirmed: row.confidence === 'low',
    alternateNumbers: (row.alternateNumbers ?? []).map(({ number }) => number),
    subregions: row.subregions ?? [],
    coastGuardNumber: row.coastGuardNumber ?? null,
    hotline: getHotline(row.hotlineId),
    // A low-confidence hotline stays hidden until its operator confirms it.
    alternateHotlines: (row.alternateHotlineIds ?? [])
      .map(getHotline)
      .filter(({ confidence }) => confidence !== 'low'),
  };
}

function getRegionsByCode(): Map<string, Region> {
  regionsByCode ??= new Map(
    loadNumberData().regions.map((row) => [row.regionCode, createRegion(row)]),
  );
  return regionsByCode;
}

/** In order of region code; `searchRegions('')` gives them by name. */
export function listRegions(): Region[] {
  return [...getRegionsByCode().values()];
}

export function findRegion(regionCode: string): Region | undefined {
  return getRegionsByCode().get(regionCode);
}

/** The operator's name, if `phoneNumber` is one of the region's hotlines. */
export function findHotlineLabel(regionCode: string, phoneNumber: string): string | null {
  const region = findRegion(regionCode);
  const hotlines = region ? [region.hotline, ...region.alternateHotlines] : [];
  return hotlines.find(({ number }) => number === phoneNumber)?.label ?? null;
}
