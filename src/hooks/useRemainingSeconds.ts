// The seconds left on a running countdown.
import { calculateRemainingS, type RunningCountdown } from '@/src/cards/countdown';

import { useNow } from './useNow';

// Well under a second, so that the banner and the step show the same figure.
const REFRESH_INTERVAL_MS = 250;

export function useRemainingSeconds(countdown: RunningCountdown): number {
  return calculateRemainingS(countdown, useNow(REFRESH_INTERVAL_MS).epochMs);
}
