import { calculateRemainingS } from '@/src/cards/countdown';

const countdown = { durationS: 30, startedAtMs: 100_000 };

it('shows one second until the whole duration has passed', () => {
  expect(calculateRemainingS(countdown, 129_999)).toBe(1);
});

it('stays at zero after the end', () => {
  expect(calculateRemainingS(countdown, 500_000)).toBe(0);
});

it('does not exceed the duration when the clock is set back', () => {
  expect(calculateRemainingS(countdown, 0)).toBe(30);
});
