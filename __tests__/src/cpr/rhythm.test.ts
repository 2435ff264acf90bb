import adultCard from '@/assets/data/cards/cpr-adult.json';
import { createRhythm } from '@/src/cpr/rhythm';

describe('createRhythm', () => {
  it('takes the default rate from the card', () => {
    const expectedRate = adultCard.steps.find((step) => step.cprRate).cprRate;
    expect(createRhythm('adult', 'with_breaths', null).rate).toBe(expectedRate);
  });

  it.each([
    [60, 100],
    [200, 120],
  ])('clamps a rate of %i to %i', (rate, expectedRate) => {
    expect(createRhythm('adult', 'with_breaths', rate).rate).toBe(expectedRate);
  });

  it('rounds a rate to one that has a sound file', () => {
    expect(createRhythm('adult', 'with_breaths', 113).rate).toBe(115);
  });
});
