// Relates a plan's two numbers to those that the app bundles for its region.
import { findReplacementNumber } from '@/src/emergencyNumbers/findReplacementNumber';
import { formatPhoneNumber } from '@/src/emergencyNumbers/formatPhoneNumber';
import { findRegion } from '@/src/emergencyNumbers/regions';

import type { PlanFields } from './actionPlan';
import { normalizePhoneNumber } from './normalizePlanDraft';
import type { PlanFieldName } from './planForm';

export const NUMBER_FIELD_NAMES = ['localNumber', 'hotlineNumber'] as const;

export type NumberFieldName = (typeof NUMBER_FIELD_NAMES)[number];

type PlanNumbers = Pick<PlanFields, 'regionCode' | NumberFieldName>;

interface NumberDifference {
  /** Formatted for a form. Absent where the region has no published number. */
  suggestedNumber?: string;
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

/** `null` unless the number is an excluded hotline, which no form accepts. */
export function findNumberExclusion(phoneNumber: string): NumberDifference | null {
  const replacementNumber = findReplacementNumber(phoneNumber);
  if (!replacementNumber) return null;
  const suggestedNumber = formatPhoneNumber(replacementNumber);
  return {
    suggestedNumber,
    message: `That number is from old lists and may not answer. Topside lists ${suggestedNumber} instead.`,
  };
}

/** `null` if the number is the region's bundled one, or no region is chosen yet. */
export function findNumberDifference(
  plan: PlanNumbers,
  fieldName: NumberFieldName,
): NumberDifference | null {
  const phoneNumber = normalizePhoneNumber(plan[fieldName]);
  const exclusion = findNumberExclusion(phoneNumber);
  if (exclusion) return exclusion;

  const region = findRegion(plan.regionCode);
  if (!region) return null;
  const bundledNumber = getBundledNumber(plan.regionCode, fieldName);
  if (bundledNumber === '') {
    return { message: `Topside lists no number for ${region.name}. Ask locally.` };
  }
  if (phoneNumber === bundledNumber) return null;
  const suggestedNumber = formatPhoneNumber(bundledNumber);
  return { suggestedNumber, message: `Topside lists ${suggestedNumber} for ${region.name}.` };
}
