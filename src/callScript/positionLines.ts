// The sentences that say where the caller is: coordinates first, then a named place.
import { describePosition } from '@/src/location/describePosition';
import { formatSpokenCoordinates } from '@/src/location/formatCoordinates';
import {
  formatAccuracy,
  formatFixAge,
  isApproximate,
  isCurrent,
  type PositionFix,
} from '@/src/location/positionFix';
import { MS_PER_MINUTE } from '@/src/time/timestamp';

import type { ScriptInput, ScriptLine } from './scriptLine';

type DistanceText = 'kmText' | 'nauticalText';

// The coordinates of an earlier trip would send rescuers to the wrong place.
const MAX_SPOKEN_FIX_AGE_MS = 24 * 60 * MS_PER_MINUTE;

function buildFixLines(fix: PositionFix, nowMs: number, distanceText: DistanceText): ScriptLine[] {
  if (nowMs - fix.atMs > MAX_SPOKEN_FIX_AGE_MS) return [];
  const age = formatFixAge(fix, nowMs);
  const { town, settlement } = describePosition(fix);
  const landmarks = settlement ? [town, settlement] : [town];
  return [
    {
      before: age ? `My last known position, ${age}, was` : 'My position is',
      value: formatSpokenCoordinates(fix),
      after: isApproximate(fix) ? `, to within ${formatAccuracy(fix.accuracyM)}.` : '.',
    },
    {
      before: 'That is',
      value: landmarks.map((landmark) => landmark[distanceText]).join(', and '),
    },
  ];
}

export function buildPositionLines(
  { incident, fix, now }: ScriptInput,
  distanceText: DistanceText,
): ScriptLine[] {
  const lines = fix ? buildFixLines(fix, now.epochMs, distanceText) : [];
  const typedLine: ScriptLine = {
    before: 'My location:',
    value: incident.locationText,
    field: 'locationText',
  };
  // An old fix may be from another dive site, so what the user knows is said before it.
  if (!fix || !isCurrent(fix, now.epochMs)) return [typedLine, ...lines];
  return incident.locationText || isApproximate(fix) ? [...lines, typedLine] : lines;
}
