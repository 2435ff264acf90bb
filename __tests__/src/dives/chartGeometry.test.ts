import fc from 'fast-check';

import { createRecordedDive, createSquareDive } from '@/__tests__/support/diveFixtures';
import { analyzeDiveSequence } from '@/src/decompression/analyzeDiveSequence';
import { createCompartmentGeometry } from '@/src/dives/compartmentGeometry';
import { downsampleDepths } from '@/src/dives/downsampling';
import { createProfileGeometry } from '@/src/dives/profileGeometry';
import { listGasSwitches, listProfilePoints } from '@/src/dives/profilePoints';

const CHART_OPTIONS = { width: 324, height: 200, unit: 'metres' };

function analyzeDive(dive) {
  return analyzeDiveSequence([dive], { gfLow: 30, gfHigh: 85 })[0];
}

describe('downsampling', () => {
  it('keeps the end points and the extremes of any series', () => {
    fc.assert(
      fc.property(
        fc.array(fc.nat(2000), { minLength: 50, maxLength: 500, size: 'max' }),
        (depths) => {
          const points = depths.map((depthM, tS) => ({ tS, depthM }));
          const keptDepths = downsampleDepths(points, 10).map(({ depthM }) => depthM);
          expect(keptDepths).toEqual(
            expect.arrayContaining([
              depths[0],
              depths.at(-1),
              Math.min(...depths),
              Math.max(...depths),
            ]),
          );
          expect(keptDepths.length).toBeLessThanOrEqual(24);
        },
      ),
      { seed: 5 },
    );
  });

  it('keeps one point above the ceiling among 10,000', () => {
    const points = Array.from({ length: 10_000 }, (_, tS) => {
      const depthM = 20 + 5 * Math.sin(tS);
      return {
        tS,
        depthM,
        ceilingM: tS === 4400 ? depthM + 0.1 : depthM - 1,
        isBeyondModelLimit: false,
      };
    });
    expect(createProfileGeometry(points, CHART_OPTIONS).paths.aboveCeiling).not.toBe('');
  });
});

describe('profile', () => {
  it.each([
    [18, 45, []],
    [30, 20, ['ceilingLine', 'aboveCeiling']],
    [40, 30, ['ceilingLine', 'aboveCeiling', 'beyondModelLimit']],
  ])('draws %d m for %d min with %j', (depthM, minutes, expectedPathNames) => {
    const { paths } = createProfileGeometry(
      analyzeDive(createSquareDive(depthM, minutes)).ceilingSeries,
      CHART_OPTIONS,
    );
    expect(
      ['ceilingLine', 'aboveCeiling', 'beyondModelLimit'].filter((name) => paths[name]),
    ).toEqual(expectedPathNames);
  });

  it('puts depth ticks at round numbers of feet', () => {
    const points = listProfilePoints(createSquareDive(30, 20), []);
    const { depthTicks, depthScale } = createProfileGeometry(points, {
      ...CHART_OPTIONS,
      unit: 'feet',
    });
    expect(depthTicks.at(-1)).toEqual({ label: '100 ft', position: depthScale(30.48) });
  });

  it('draws a profile with no depth or duration', () => {
    const points = listProfilePoints(
      createRecordedDive([
        [0, 0],
        [0, 0],
      ]),
      [],
    );
    expect(Object.values(createProfileGeometry(points, CHART_OPTIONS).paths).join()).not.toContain(
      'NaN',
    );
  });

  it('lists a bailout to the diluent and the return to the loop as switches', () => {
    const dive = createRecordedDive([
      [0, 0],
      [60, 20, { isBailout: true }],
      [120, 20],
      [300, 0],
    ]);
    expect(listGasSwitches(dive).map(({ label }) => label)).toEqual([
      'Bailout to Air',
      'Back on the loop with Air',
    ]);
  });
});

describe('compartments', () => {
  const result = analyzeDive(createSquareDive(60, 25, { gas: [{ o2: 0.18, he: 0.45 }] }));
  const { bars } = createCompartmentGeometry(result.tissuesAtStart, result.tissuesAtSurface);
  const heights = bars.map(({ nitrogenHeight, heliumHeight }) => nitrogenHeight + heliumHeight);

  it('makes the leading compartment the tallest', () => {
    expect(heights.indexOf(Math.max(...heights)) + 1).toBe(result.leadingCompartment);
  });

  it('fits a bar that is far beyond the limit', () => {
    expect(Math.max(...heights)).toBeLessThan(1);
  });

  it('splits a bar in the ratio of its gases', () => {
    expect(bars[4].heliumHeight / bars[4].nitrogenHeight).toBeCloseTo(bars[4].he / bars[4].n2);
  });
});
