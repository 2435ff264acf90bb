// Generates plans with every field at its limit.
import fc from 'fast-check';

import { MAX_TEXT_LENGTHS } from '@/src/plans/planForm';

export function listCharacters(firstCodePoint, lastCodePoint) {
  return Array.from({ length: lastCodePoint - firstCodePoint + 1 }, (_, index) =>
    String.fromCodePoint(firstCodePoint + index),
  );
}

function createPlanWithTexts(createText) {
  const textEntries = Object.entries(MAX_TEXT_LENGTHS).map(([fieldName, maxLength], index) => [
    fieldName,
    createText(maxLength, index),
  ]);
  return {
    ...Object.fromEntries(textEntries),
    regionCode: 'SH',
    localNumber: '+888888888888888',
    hotlineNumber: '+400000000000000',
    callSign: 'WWWWWWWWWW',
    mmsi: '888888888',
  };
}

/** Seeded random text, which compresses worst. */
export function createPlanAtLimits(characters) {
  return createPlanWithTexts((maxLength, seed) => {
    const numRuns = maxLength / characters[0].length;
    const indexes = fc.sample(fc.noBias(fc.nat(characters.length - 1)), { seed, numRuns });
    return indexes.map((index) => characters[index]).join('');
  });
}

/** A repeated sentence, which wraps at its words. */
export function createProsePlanAtLimits(sentence) {
  return createPlanWithTexts((maxLength) => `${''.padEnd(maxLength - 1, `${sentence} `)}.`);
}
