import { formatAccuracy, formatFixAge } from '@/src/location/positionFix';

describe('formatFixAge', () => {
  it('gives no label at exactly 10 minutes', () => {
    expect(formatFixAge({ atMs: 0 }, 10 * 60_000)).toBeNull();
  });

  it.each([
    [11, '11 minutes ago'],
    [180, '3 hours ago'],
    [2880, '2 days ago'],
  ])('labels a fix of %d minutes', (ageMinutes, expectedText) => {
    expect(formatFixAge({ atMs: 0 }, ageMinutes * 60_000)).toBe(expectedText);
  });
});

describe('formatAccuracy', () => {
  it.each([
    [4.2, '5 m'],
    [2100, '3 km'],
  ])('rounds %d m up', (accuracyM, expectedText) => {
    expect(formatAccuracy(accuracyM)).toBe(expectedText);
  });
});
