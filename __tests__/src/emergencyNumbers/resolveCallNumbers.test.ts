import { listOtherTargets } from '@/src/emergencyNumbers/callTargets';
import { resolveCallNumbers } from '@/src/emergencyNumbers/resolveCallNumbers';
import { suggestRegion } from '@/src/emergencyNumbers/suggestRegion';

const plan = {
  name: 'Sea Hawk',
  regionCode: 'EG',
  localNumber: '+201001234567',
  hotlineNumber: '+19196849111',
};
const planWithExcludedHotline = { ...plan, hotlineNumber: '+390642118685' };

function createFixArea(regionCode, fields = {}) {
  return { regionCode, neighbourRegionCode: null, atMs: 0, ...fields };
}

function resolveNumbers(inputs) {
  return resolveCallNumbers({ overrideRegionCode: null, plan: null, fixArea: null, ...inputs });
}

function listProminentNumbers(inputs) {
  return listOtherTargets(resolveNumbers(inputs), inputs.plan ?? null)
    .filter(({ isProminent }) => isProminent)
    .map(({ number }) => number);
}

describe('resolveCallNumbers', () => {
  it('falls back to 112 and DAN when nothing is known', () => {
    expect(resolveNumbers({})).toMatchObject({
      localNumber: '112',
      hotline: { number: '+19196849111' },
    });
  });

  it('falls back on the high seas', () => {
    expect(resolveNumbers({ fixArea: createFixArea(null) }).source).toBe('fallback');
  });

  it('uses the region of the fix', () => {
    expect(resolveNumbers({ fixArea: createFixArea('EG') })).toMatchObject({
      localNumber: '123',
      hotline: { number: '+390642115685' },
    });
  });

  it("prefers the plan's own numbers to the fix", () => {
    expect(resolveNumbers({ plan, fixArea: createFixArea('SA') })).toMatchObject({
      planName: 'Sea Hawk',
      localNumber: plan.localNumber,
      hotline: { number: plan.hotlineNumber },
    });
  });

  it("replaces a stored plan's excluded hotline", () => {
    expect(resolveNumbers({ plan: planWithExcludedHotline }).hotline.number).toBe('+390642115685');
  });

  it('prefers the override to the plan', () => {
    expect(resolveNumbers({ overrideRegionCode: 'AU', plan }).localNumber).toBe('000');
  });

  it("keeps the plan when the override names the plan's region", () => {
    expect(resolveNumbers({ overrideRegionCode: 'EG', plan }).source).toBe('plan');
  });

  it('ignores an override that is not a known region', () => {
    const fixArea = createFixArea('EG');
    expect(resolveNumbers({ overrideRegionCode: 'ZZ', fixArea }).source).toBe('location');
  });

  it("uses an area's own hotline", () => {
    const fixArea = createFixArea('GB', { hotlineId: 'uk-scotland' });
    expect(resolveNumbers({ fixArea }).hotline.number).toBe('+443454086008');
  });

  it("does not carry an area's hotline into another region", () => {
    const fixArea = createFixArea('GB', { hotlineId: 'uk-scotland' });
    expect(resolveNumbers({ overrideRegionCode: 'EG', fixArea }).hotline.label).toBe('DAN Europe');
  });

  it('shows 112 with a caveat where no number is published', () => {
    expect(resolveNumbers({ overrideRegionCode: 'AQ' })).toMatchObject({
      localNumber: '112',
      localNumberCaveat: 'missing',
    });
  });

  it('keeps the caveat when a plan repeats an unconfirmed number', () => {
    const maldivesPlan = { ...plan, regionCode: 'MV', localNumber: '911' };
    expect(resolveNumbers({ plan: maldivesPlan }).localNumberCaveat).toBe('unconfirmed');
  });
});

describe('suggestRegion', () => {
  const egyptNumbers = resolveNumbers({ overrideRegionCode: 'EG' });

  it('suggests the region of a recent fix that differs from the override', () => {
    expect(suggestRegion(egyptNumbers, createFixArea('SA'), 0)).toMatchObject({
      reason: 'inside',
      region: { regionCode: 'SA' },
    });
  });

  it('suggests the neighbour near a border', () => {
    const fixArea = createFixArea('EG', { neighbourRegionCode: 'SA' });
    expect(suggestRegion(egyptNumbers, fixArea, 0).reason).toBe('nearBorder');
  });

  it('ignores a fix older than an hour', () => {
    expect(suggestRegion(egyptNumbers, createFixArea('SA'), 61 * 60_000)).toBeNull();
  });

  it('suggests nothing when the fix agrees', () => {
    expect(suggestRegion(egyptNumbers, createFixArea('EG'), 0)).toBeNull();
  });
});

describe('listOtherTargets', () => {
  it('puts sea rescue and the alternates on Home', () => {
    expect(listProminentNumbers({ overrideRegionCode: 'MV' })).toEqual(['191', '102', '100']);
  });

  it('puts island numbers on Home', () => {
    expect(listProminentNumbers({ overrideRegionCode: 'SH' })).toEqual(['5000']);
  });

  it('puts a national toll-free hotline on Home', () => {
    expect(listProminentNumbers({ overrideRegionCode: 'AU' })).toEqual(['1800088200']);
  });

  it('offers both bundled numbers that a plan replaces', () => {
    expect(listProminentNumbers({ plan })).toEqual(['123', '+390642115685']);
  });

  it("offers the plan's number that an override replaces", () => {
    const targets = listOtherTargets(resolveNumbers({ overrideRegionCode: 'AU', plan }), plan);
    expect(targets.map(({ number }) => number)).toContain(plan.localNumber);
  });

  it("never offers a stored plan's excluded hotline", () => {
    const inputs = { plan: planWithExcludedHotline };
    const targets = listOtherTargets(resolveNumbers(inputs), inputs.plan);
    expect(targets.map(({ number }) => number)).not.toContain('+390642118685');
  });

  it('lists a number once', () => {
    const targets = listOtherTargets(resolveNumbers({ overrideRegionCode: 'ID' }), null);
    expect(targets.map(({ number }) => number)).toEqual(['115', '118', '112']);
  });
});
