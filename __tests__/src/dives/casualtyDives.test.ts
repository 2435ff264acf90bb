import { createSquareDive } from '@/__tests__/support/diveFixtures';
import { createLastDiveDetails, findLastDive, findStatedDetails } from '@/src/dives/casualtyDives';

const dive = createSquareDive(18, 45, { id: 'dive-1', revision: 1 });

it('takes the last scuba dive in preference to a later freedive', () => {
  expect(findLastDive([dive, { ...dive, id: 'dive-2', mode: 'freedive' }])).toBe(dive);
});

it('leaves the gas of a gauge dive missing', () => {
  expect(createLastDiveDetails({ ...dive, mode: 'gauge' }, {}).gasName).toBeUndefined();
});

it('keeps the gas entered in the script for a gauge dive', () => {
  expect(createLastDiveDetails({ ...dive, mode: 'gauge' }, { gasName: 'Nitrox 32' }).gasName).toBe(
    'Nitrox 32',
  );
});

it('offers the surfacing time that was entered in the script', () => {
  expect(findStatedDetails(dive, { surfacedAtMs: 1000 }).surfacedAtMs).toBe(1000);
});

it('does not offer the surfacing time that was confirmed for another dive', () => {
  const lastDive = createLastDiveDetails(dive, { surfacedAtMs: 1000 });
  expect(findStatedDetails({ ...dive, id: 'dive-2' }, lastDive).surfacedAtMs).toBeUndefined();
});
