// Decides which of the phone's frequent fixes are shown, stored and logged.
import { findIdleGap } from '@/src/incident/findIdleGap';
import { filterEvents, type Incident, type NewEvent } from '@/src/incident/incident';
import { MS_PER_MINUTE } from '@/src/time/timestamp';

import { describePosition } from './describePosition';
import { formatDecimalDegrees, formatDegreesAndMinutes } from './formatCoordinates';
import { calculateDistanceKm } from './geometry';
import { formatAccuracy, isApproximate, isCurrent, type PositionFix } from './positionFix';

// Coordinates that change every second cannot be read aloud.
const DISPLAY_INTERVAL_MS = 30_000;
const RECORD_INTERVAL_MS = 5 * MS_PER_MINUTE;
const SMALL_MOVE_KM = 0.5;
const LARGE_MOVE_KM = 5;

function differsFrom(earlierFix: PositionFix, fix: PositionFix, intervalMs: number): boolean {
  return (
    Math.abs(fix.atMs - earlierFix.atMs) >= intervalMs ||
    (fix.accuracyM ?? Infinity) < (earlierFix.accuracyM ?? Infinity) / 2 ||
    calculateDistanceKm(earlierFix, fix) >= SMALL_MOVE_KM
  );
}

export function shouldShowFix(shownFix: PositionFix | null, fix: PositionFix): boolean {
  return !shownFix || differsFrom(shownFix, fix, DISPLAY_INTERVAL_MS);
}

export function shouldStoreFix(storedFix: PositionFix | null, fix: PositionFix): boolean {
  return !storedFix || differsFrom(storedFix, fix, RECORD_INTERVAL_MS);
}

/** True for the first current fix, and after a move. A boat under way adds one entry in 5 minutes. */
export function shouldLogFix(incident: Incident, fix: PositionFix, nowMs: number): boolean {
  // An incident that was left open must not become a track of its owner.
  if (!isCurrent(fix, nowMs) || findIdleGap(incident, nowMs)) return false;

  const lastEvent = filterEvents(incident, 'location').at(-1);
  if (!lastEvent?.refId) return true;
  const [lat, lon] = lastEvent.refId.split(',').map(Number);
  const isRecent = nowMs - lastEvent.at.epochMs < RECORD_INTERVAL_MS;
  return calculateDistanceKm({ lat, lon }, fix) >= (isRecent ? LARGE_MOVE_KM : SMALL_MOVE_KM);
}

/** `refId` holds the position as "lat, lon". */
export function createLocationEvent(fix: PositionFix): NewEvent {
  const coordinates = formatDegreesAndMinutes(fix).join(', ');
  const accuracy = isApproximate(fix) ? ` (within ${formatAccuracy(fix.accuracyM)})` : '';
  return {
    kind: 'location',
    refId: formatDecimalDegrees(fix),
    text: `${coordinates}${accuracy}, ${describePosition(fix).town.kmText}`,
  };
}
