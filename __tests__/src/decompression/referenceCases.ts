// Runs the reference vectors, whose expected values come from independent implementations.
import { analyzeDiveSequence } from '@/src/decompression/analyzeDiveSequence';

import referenceVectors from './reference-vectors.json';

export const { cases: referenceCases, tolerance } = referenceVectors;

export function analyzeReferenceCase(caseId, gradientFactors) {
  const { dives, gfLow, gfHigh } = referenceCases.find(({ id }) => id === caseId);
  return analyzeDiveSequence(
    dives.map((dive) => ({
      ...dive,
      startAt: dive.startAt.replace('Z', ''),
      mode: 'open_circuit',
    })),
    gradientFactors ?? { gfLow, gfHigh },
  );
}
