import { SAMPLE_PLAN } from '@/dev/samples/samplePlan';
import { listRegions } from '@/src/emergencyNumbers/regions';
import { findNumberDifference, getPrefilledNumber } from '@/src/plans/bundledNumbers';
import { createPlanDraft } from '@/src/plans/planForm';
import { planDraftSchema } from '@/src/plans/planSchema';

describe('getPrefilledNumber', () => {
  it('fills an empty field', () => {
    expect(getPrefilledNumber(createPlanDraft(), 'localNumber', 'AU')).toBe('000');
  });

  it("replaces the previous region's number", () => {
    expect(getPrefilledNumber(SAMPLE_PLAN, 'hotlineNumber', 'GB')).toBe('+44 7831 151523');
  });

  it('keeps a number that the user typed', () => {
    const plan = { ...SAMPLE_PLAN, localNumber: '065 555 0100' };

    expect(getPrefilledNumber(plan, 'localNumber', 'AU')).toBe('065 555 0100');
  });

  it('empties the field for a region with no published number', () => {
    expect(getPrefilledNumber(SAMPLE_PLAN, 'localNumber', 'AQ')).toBe('');
  });

  it('gives valid numbers for every region that publishes one', () => {
    for (const { regionCode, localNumber, hotline } of listRegions()) {
      if (localNumber === null) continue;
      const plan = planDraftSchema.parse({
        ...SAMPLE_PLAN,
        localNumber: getPrefilledNumber(SAMPLE_PLAN, 'localNumber', regionCode),
        hotlineNumber: getPrefilledNumber(SAMPLE_PLAN, 'hotlineNumber', regionCode),
      });

      expect(plan).toMatchObject({ localNumber, hotlineNumber: hotline.number });
    }
  });
});

describe('findNumberDifference', () => {
  it('ignores formatting', () => {
    const plan = { ...SAMPLE_PLAN, hotlineNumber: '+39 06 4211-5685' };

    expect(findNumberDifference(plan, 'hotlineNumber')).toBeNull();
  });

  it('names the bundled number when the plan has another', () => {
    const plan = { ...SAMPLE_PLAN, localNumber: '122' };

    expect(findNumberDifference(plan, 'localNumber').message).toBe('Topside lists 123 for Egypt.');
  });

  it("suggests the operator's current number for an excluded one", () => {
    const plan = { ...SAMPLE_PLAN, hotlineNumber: '+19196848111' };

    expect(findNumberDifference(plan, 'hotlineNumber').suggestedNumber).toBe('+1 919 684 9111');
  });

  it('says when the region has no number to compare with', () => {
    const plan = { ...SAMPLE_PLAN, regionCode: 'AQ' };

    expect(findNumberDifference(plan, 'localNumber').message).toMatch(/lists no number/);
  });
});
