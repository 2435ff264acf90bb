import { readFileSync } from 'node:fs';

import { HOTLINE_GUIDANCE, RADIO_CALLS } from '@/src/callScript/callGuidance';

const registerLines = readFileSync('docs/evidence/calls.md', 'utf8').split('\n');

function listRegisterSourceIds(factKey) {
  const row = registerLines.find((line) => line.startsWith(`| ${factKey} |`));
  return [...row.matchAll(/`([^`]+)`/g)].map(([, sourceId]) => sourceId);
}

describe.each([
  ['hotline', HOTLINE_GUIDANCE],
  ['MAYDAY', RADIO_CALLS.mayday.guidance],
  ['PAN-PAN', RADIO_CALLS.panPan.guidance],
])('%s guidance', (_name, { factKeys, sourceIds }) => {
  it('cites only sources that the register gives for its facts', () => {
    expect(factKeys.flatMap(listRegisterSourceIds)).toEqual(expect.arrayContaining(sourceIds));
  });

  it('cites a source for every fact', () => {
    const uncitedKeys = factKeys.filter(
      (factKey) => !listRegisterSourceIds(factKey).some((sourceId) => sourceIds.includes(sourceId)),
    );
    expect(uncitedKeys).toEqual([]);
  });
});
