import { readFileSync } from 'node:fs';

import { resolveCorpusPath } from '@/__tests__/support/corpus';
import { resolveRegionCode } from '@/src/location/resolveRegionCode';

const diveSites = JSON.parse(readFileSync(resolveCorpusPath('location/dive-sites.json'), 'utf8'));

describe('dive site corpus', () => {
  it('has 100 positions', () => {
    expect(diveSites).toHaveLength(100);
  });

  it.each(diveSites)('resolves $name to $expectedRegionCode', (site) => {
    expect(resolveRegionCode(site)).toBe(site.expectedRegionCode);
  });
});
