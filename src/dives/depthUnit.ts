// Converts and formats depths for display and entry. Storage is always in metres.
export type DepthUnit = 'metres' | 'feet';

const METRES_PER_FOOT = 0.3048;

export const DEPTH_UNIT_SYMBOLS: Record<DepthUnit, string> = { metres: 'm', feet: 'ft' };

export function convertToMetres(depth: number, unit: DepthUnit): number {
  return unit === 'feet' ? depth * METRES_PER_FOOT : depth;
}

export function convertFromMetres(depthM: number, unit: DepthUnit): number {
  return unit === 'feet' ? depthM / METRES_PER_FOOT : depthM;
}

/** The depth in `unit` as a dive computer rounds it: to 0.1 m or to 1 ft. */
export function roundDepth(depthM: number, unit: DepthUnit): number {
  return Number(convertFromMetres(depthM, unit).toFixed(unit === 'feet' ? 0 : 1));
}

/** `18.3 m` or `60 ft`. */
export function formatDepth(depthM: number, unit: DepthUnit): string {
  return `${roundDepth(depthM, unit)} ${DEPTH_UNIT_SYMBOLS[unit]}`;
}

/** `18.3 metres` or `60 feet`, for text that is read aloud. */
export function formatSpokenDepth(depthM: number, unit: DepthUnit): string {
  const depth = roundDepth(depthM, unit);
  if (depth === 1) return unit === 'feet' ? '1 foot' : '1 metre';
  return `${depth} ${unit}`;
}
