import { summarizeCeiling } from '@/src/decompression/summarizeCeiling';

import { analyzeReferenceCase, referenceCases, tolerance } from './referenceCases';

function expectWithin(actual, expected, maxDifference) {
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(maxDifference);
}

function expectTissues(actualTissues, expectedTissues) {
  expect(actualTissues).toHaveLength(16);
  expectedTissues.forEach(({ n2, he }, index) => {
    expectWithin(actualTissues[index].n2, n2, tolerance.tissueBar);
    expectWithin(actualTissues[index].he, he, tolerance.tissueBar);
  });
}

const SATURATED_TISSUES = Array(16).fill({ n2: 0.7509345, he: 0 });

describe.each(referenceCases)('$id', ({ id, dives, expected }) => {
  const results = analyzeReferenceCase(id);

  it('matches the tissues at the start and at surfacing', () => {
    expected.forEach(({ tissuesAtStart = SATURATED_TISSUES, tissuesAtSurface }, diveIndex) => {
      expectTissues(results[diveIndex].tissuesAtStart, tissuesAtStart);
      expectTissues(results[diveIndex].tissuesAtSurface, tissuesAtSurface);
    });
  });

  it('matches the surface GF and its compartment', () => {
    expected.forEach(({ surfaceGf, leadingCompartment }, diveIndex) => {
      expectWithin(results[diveIndex].surfaceGf, surfaceGf, tolerance.surfaceGf);
      expect(results[diveIndex].leadingCompartment).toBe(leadingCompartment);
    });
  });

  it('matches the ceiling at each sample and at its peak', () => {
    expected.forEach(({ ceilingAtSamplesM, deepestCeilingM }, diveIndex) => {
      const { ceilingSeries } = results[diveIndex];
      dives[diveIndex].samples.forEach(({ tS }, sampleIndex) => {
        const { ceilingM } = ceilingSeries.find((point) => point.tS === tS);
        expectWithin(ceilingM, ceilingAtSamplesM[sampleIndex], tolerance.depthM);
      });
      expectWithin(
        summarizeCeiling(ceilingSeries).deepestCeilingM,
        deepestCeilingM,
        tolerance.depthM,
      );
    });
  });

  it('matches the minimum ceiling margin', () => {
    expected.forEach(({ minCeilingMargin }, diveIndex) => {
      expect(results[diveIndex].minCeilingMargin === null).toBe(minCeilingMargin === null);
      expectWithin(results[diveIndex].minCeilingMargin, minCeilingMargin, tolerance.depthM);
    });
  });

  it('matches the deepest ceiling at each fixed GF', () => {
    for (const gf of [30, 70, 85, 100]) {
      analyzeReferenceCase(id, { gfLow: gf, gfHigh: gf }).forEach(
        ({ ceilingSeries }, diveIndex) => {
          const expectedCeilingM = expected[diveIndex].deepestCeilingAtFixedGfM[gf];
          expectWithin(
            summarizeCeiling(ceilingSeries).deepestCeilingM,
            expectedCeilingM,
            tolerance.depthM,
          );
        },
      );
    }
  });
});
