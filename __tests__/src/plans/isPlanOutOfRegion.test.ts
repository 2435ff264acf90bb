import { SAMPLE_PLAN } from '@/dev/samples/samplePlan';
import { resolveCallNumbers } from '@/src/emergencyNumbers/resolveCallNumbers';
import { isPlanOutOfRegion } from '@/src/plans/isPlanOutOfRegion';

function createFixArea(regionCode, neighbourRegionCode = null) {
  return { regionCode, neighbourRegionCode, atMs: 0 };
}

it.each([
  ['no fix', null, null, false],
  ['a fix in Egypt', createFixArea('EG'), null, false],
  ['a fix just across the border', createFixArea('SA', 'EG'), null, false],
  ['a fix in Australia', createFixArea('AU'), null, true],
  ['Australia chosen by hand', null, 'AU', true],
])(
  'judges an Egyptian plan with %s',
  (_description, fixArea, overrideRegionCode, expectedResult) => {
    const callNumbers = resolveCallNumbers({ overrideRegionCode, plan: SAMPLE_PLAN, fixArea });

    expect(isPlanOutOfRegion('EG', callNumbers, fixArea, 0)).toBe(expectedResult);
  },
);
