// Generates plans with every field at its limit.
import fc from 'fast-check';

import { MAX_TEXT_LENGTHS } from '@/src/plans/planForm';

export function listCharacters(firstCodePoint, lastCodePoint) {
  return Array.from({ length: lastCodePoint - firstCodePoint + 1 }, (_, index) =>
    String.fromCodePoint(firstCodePoint + index),
  );
}

/** Every field at its limit, in seeded random text, which compresses worst. */
export function createPlanAtLimits(characters) {
  const textEntries = Object.entries(MAX_TEXT_LENGTHS).map(([fieldName, maxLength], seed) => {
    const numRuns = maxLength / characters[0].length;
    const indexes = fc.sample(fc.noBias(fc.nat(characters.length - 1)), { seed, numRuns });
    return [fieldName, indexes.map((index) => characters[index]).join('')];
  });
  return {
    ...Object.fromEntries(textEntries),
    regionCode: 'SH',
    localNumber: '+888888888888888',
    hotlineNumber: '+400000000000000',
    callSign: 'WWWWWWWWWW',
    mmsi: '888888888',
  };
}
