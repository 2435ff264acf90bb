// A position reported by the phone, and the rules about its age and accuracy.
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { MS_PER_MINUTE } from '@/src/time/timestamp';

import type { Position } from './geometry';

export interface PositionFix extends Position {
  /** Radius of uncertainty, or `null` if the phone gave none. */
  accuracyM: number | null;
  /** Milliseconds since the Unix epoch. */
  atMs: number;
}

const MAX_CURRENT_FIX_AGE_MS = 10 * MS_PER_MINUTE;
const MAX_PRECISE_ACCURACY_M = 500;

export function isCurrent({ atMs }: PositionFix, nowMs: number): boolean {
  return nowMs - atMs <= MAX_CURRENT_FIX_AGE_MS;
}

export function isApproximate(fix: PositionFix): fix is PositionFix & { accuracyM: number } {
  return fix.accuracyM !== null && fix.accuracyM > MAX_PRECISE_ACCURACY_M;
}

/** Such as "25 minutes ago" for a fix older than 10 minutes, else `null`. */
export function formatFixAge(fix: PositionFix, nowMs: number): string | null {
  return isCurrent(fix, nowMs) ? null : formatDistanceStrict(fix.atMs, nowMs, { addSuffix: true });
}

export function formatAccuracy(accuracyM: number): string {
  const roundedM = Math.ceil(accuracyM);
  return roundedM < 1000 ? `${roundedM} m` : `${Math.ceil(roundedM / 1000)} km`;
}
