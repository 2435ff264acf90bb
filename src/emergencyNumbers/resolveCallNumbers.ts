// Chooses the call bar's numbers: manual override, active plan, last fix, international fallback.
import { findReplacementNumber } from './findReplacementNumber';
import {
  FALLBACK_HOTLINE,
  FALLBACK_LOCAL_NUMBER,
  findHotlineLabel,
  findRegion,
  getHotline,
  type Region,
} from './regions';

export interface PlanNumbers {
  name: string;
  regionCode: string;
  localNumber: string;
  hotlineNumber: string;
}

/** What the boundaries say about the last fix. */
export interface FixArea {
  regionCode: string | null;
  hotlineId?: string;
  neighbourRegionCode: string | null;
  atMs: number;
}

export interface CallNumberInputs {
  overrideRegionCode: string | null;
  plan: PlanNumbers | null;
  fixArea: FixArea | null;
}

export interface CallNumbers {
  source: 'override' | 'plan' | 'location' | 'fallback';
  region: Region | null;
  /** Set when `source` is 'plan'. */
  planName: string | null;
  localNumber: string;
  /** 'missing': the region has no published number, so `localNumber` is the fallback. */
  localNumberCaveat: 'unconfirmed' | 'missing' | null;
  /** `label` is `null` for a plan's own hotline. */
  hotline: { label: string | null; number: string };
}

const FALLBACK_NUMBERS: CallNumbers = {
  source: 'fallback',
  region: null,
  planName: null,
  localNumber: FALLBACK_LOCAL_NUMBER,
  localNumberCaveat: null,
  hotline: FALLBACK_HOTLINE,
};

/** A number can become excluded, by an app update, after its plan was saved. */
export function replaceExcludedNumbers(plan: PlanNumbers): PlanNumbers {
  return {
    ...plan,
    localNumber: findReplacementNumber(plan.localNumber) ?? plan.localNumber,
    hotlineNumber: findReplacementNumber(plan.hotlineNumber) ?? plan.hotlineNumber,
  };
}

function findCaveat(region: Region): CallNumbers['localNumberCaveat'] {
  if (region.localNumber === null) return 'missing';
  return region.isUnconfirmed ? 'unconfirmed' : null;
}

function createRegionNumbers(
  source: 'override' | 'location',
  region: Region,
  fixArea: FixArea | null,
): CallNumbers {
  const areaHotlineId = fixArea?.regionCode === region.regionCode ? fixArea.hotlineId : undefined;
  return {
    source,
    region,
    planName: null,
    localNumber: region.localNumber ?? FALLBACK_LOCAL_NUMBER,
    localNumberCaveat: findCaveat(region),
    hotline: areaHotlineId ? getHotline(areaHotlineId) : region.hotline,
  };
}

function createPlanNumbers(plan: PlanNumbers): CallNumbers {
  const region = findRegion(plan.regionCode) ?? null;
  return {
    source: 'plan',
    region,
    planName: plan.name,
    localNumber: plan.localNumber,
    localNumberCaveat: region?.localNumber === plan.localNumber ? findCaveat(region) : null,
    hotline: {
      label: findHotlineLabel(plan.regionCode, plan.hotlineNumber),
      number: plan.hotlineNumber,
    },
  };
}

export function resolveCallNumbers(inputs: CallNumberInputs): CallNumbers {
  const { overrideRegionCode, plan, fixArea } = inputs;

  // An override that names the plan's own region does not contradict the plan.
  const overrideRegion = overrideRegionCode ? findRegion(overrideRegionCode) : undefined;
  if (overrideRegion && overrideRegionCode !== plan?.regionCode) {
    return createRegionNumbers('override', overrideRegion, fixArea);
  }
  if (plan) return createPlanNumbers(replaceExcludedNumbers(plan));

  const fixRegion = fixArea?.regionCode ? findRegion(fixArea.regionCode) : undefined;
  return fixRegion ? createRegionNumbers('location', fixRegion, fixArea) : FALLBACK_NUMBERS;
}
