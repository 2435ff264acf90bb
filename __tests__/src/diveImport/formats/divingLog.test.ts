import { parseFirstDive } from '@/__tests__/support/diveImport/parsing';
import { writeDivingLog } from '@/__tests__/support/diveImport/xmlFixtures';

it('takes the profile as feet when it is over twice the stated depth', () => {
  expect(parseFirstDive(writeDivingLog({ pointDepth: 60 })).maxDepthM).toBe(18.288);
});

it('reads an empty helium content as none', () => {
  expect(parseFirstDive(writeDivingLog()).gas).toEqual([{ o2: 0.32, he: 0 }]);
});
