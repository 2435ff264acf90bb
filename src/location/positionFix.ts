// A position reported by the phone, and the rules about its age, accuracy and movement.
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import type { Position } from './geometry';

export interface PositionFix extends Position {
  /** Radius of uncertainty, or `null` if the phone gave none. */
  accuracyM: number | null;
  /** Milliseconds since the Unix epoch. */
  atMs: number;
}

const MAX_CURRENT_FIX_AGE_MS = 10 * 60_000;
const MAX_PRECISE_ACCURACY_M = 500;

/** Such as "25 minutes ago" for a fix older than 10 minutes, else `null`. */
export function formatFixAge({ atMs }: { atMs: number }, nowMs: number): string | null {
  if (nowMs - atMs <= MAX_CURRENT_FIX_AGE_MS) return null;
  return formatDistanceStrict(atMs, nowMs, { addSuffix: true });
}

export function isApproximate({ accuracyM }: PositionFix): boolean {
  return accuracyM !== null && accuracyM > MAX_PRECISE_ACCURACY_M;
}

export function formatAccuracy(accuracyM: number): string {
  const roundedM = Math.ceil(accuracyM);
  return roundedM < 1000 ? `${roundedM} m` : `${Math.ceil(roundedM / 1000)} km`;
}
