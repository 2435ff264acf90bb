import { createSquareDive } from '@/__tests__/support/diveFixtures';
import {
  createLastDiveDetails,
  findLastDive,
  findStatedSurfacingMs,
} from '@/src/dives/casualtyDives';

const dive = createSquareDive(18, 45, { id: 'dive-1', revision: 1 });

it('takes the last scuba dive in preference to a later freedive', () => {
  expect(findLastDive([dive, { ...dive, id: 'dive-2', mode: 'freedive' }])).toBe(dive);
});

it('leaves the gas of a gauge dive missing', () => {
  expect(createLastDiveDetails({ ...dive, mode: 'gauge' }, 1000).gasName).toBeUndefined();
});

it('offers the surfacing time that was entered in the script', () => {
  expect(findStatedSurfacingMs(dive, { surfacedAtMs: 1000 })).toBe(1000);
});

it('does not offer the surfacing time that was confirmed for another dive', () => {
  expect(
    findStatedSurfacingMs({ ...dive, id: 'dive-2' }, createLastDiveDetails(dive, 1000)),
  ).toBeUndefined();
});
