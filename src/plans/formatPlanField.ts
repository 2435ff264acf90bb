// A plan's values as the sheet and the app show them.
import { format } from 'date-fns/format';

import { formatPhoneNumber } from '@/src/emergencyNumbers/formatPhoneNumber';
import { findRegion } from '@/src/emergencyNumbers/regions';

import type { PlanFields } from './actionPlan';
import { isNumberField } from './bundledNumbers';
import type { PlanFieldName } from './planForm';

export function formatPlanField(plan: PlanFields, fieldName: PlanFieldName): string {
  const value = plan[fieldName] ?? '';
  if (fieldName === 'regionCode') return findRegion(value)?.name ?? value;
  return isNumberField(fieldName) ? formatPhoneNumber(value) : value;
}

/** `9 Jan 2027`, in the device's zone. */
export function formatRevisionDate(updatedAt: string): string {
  return format(updatedAt, 'd MMM yyyy');
}
