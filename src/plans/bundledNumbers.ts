// Relates a plan's two numbers to those that the app bundles for its region.
import { formatPhoneNumber } from '@/src/emergencyNumbers/formatPhoneNumber';
import { findRegion, isExcludedHotline } from '@/src/emergencyNumbers/regions';

import type { PlanFields } from './actionPlan';
import { normalizePhoneNumber } from './normalizePlanDraft';
import type { PlanFieldName } from './planForm';

export const NUMBER_FIELD_NAMES = ['localNumber', 'hotlineNumber'] as const;

export type NumberFieldName = (typeof NUMBER_FIELD_NAMES)[number];

type PlanNumbers = Pick<PlanFields, 'regionCode' | NumberFieldName>;

interface NumberDifference {
  /** Empty where the region has no published number. */
  bundledNumber: string;
  message: string;
}

export function isNumberField(fieldName: PlanFieldName): fieldName is NumberFieldName {
  return fieldName === 'localNumber' || fieldName === 'hotlineNumber';
}

function getBundledNumber(regionCode: string, fieldName: NumberFieldName): string {
  const region = findRegion(regionCode);
  return (fieldName === 'localNumber' ? region?.localNumber : region?.hotline.number) ?? '';
}

/** The field's value once `nextRegionCode` is chosen. A number that the user typed is kept. */
export function getPrefilledNumber(
  plan: PlanNumbers,
  fieldName: NumberFieldName,
  nextRegionCode: string,
): string {
  const phoneNumber = normalizePhoneNumber(plan[fieldName]);
  const isTyped =
    phoneNumber !== '' && phoneNumber !== getBundledNumber(plan.regionCode, fieldName);
  return isTyped ? plan[fieldName] : formatPhoneNumber(getBundledNumber(nextRegionCode, fieldName));
}

/** `null` if the number is the region's bundled one, or no region is chosen yet. */
export function findNumberDifference(
  plan: PlanNumbers,
  fieldName: NumberFieldName,
): NumberDifference | null {
  const region = findRegion(plan.regionCode);
  if (!region) return null;
  const bundledNumber = getBundledNumber(plan.regionCode, fieldName);
  if (bundledNumber === '') {
    return { bundledNumber, message: `Topside lists no number for ${region.name}. Ask locally.` };
  }
  const phoneNumber = normalizePhoneNumber(plan[fieldName]);
  if (phoneNumber === bundledNumber) return null;
  const warning = isExcludedHotline(phoneNumber) ? 'That number may be out of date. ' : '';
  return {
    bundledNumber,
    message: `${warning}Topside lists ${formatPhoneNumber(bundledNumber)} for ${region.name}.`,
  };
}

/** The operator's name, if the plan's hotline is one that the region lists. */
export function findHotlineLabel({ regionCode, hotlineNumber }: PlanNumbers): string | undefined {
  const region = findRegion(regionCode);
  const hotlines = region ? [region.hotline, ...region.alternateHotlines] : [];
  return hotlines.find(({ number }) => number === hotlineNumber)?.label;
}
