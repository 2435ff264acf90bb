import { isSwapDue } from '@/src/cpr/cues';

it.each([120, 134, 240, 1800])('asks the rescuers to swap at %i s', (elapsedS) => {
  expect(isSwapDue('adult', elapsedS * 1000)).toBe(true);
});

it.each([0, 119, 135, 239])('does not ask the rescuers to swap at %i s', (elapsedS) => {
  expect(isSwapDue('adult', elapsedS * 1000)).toBe(false);
});
