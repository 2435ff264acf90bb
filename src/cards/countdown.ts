// A step's countdown once it has been started.
import { formatStopwatch } from '@/src/time/formatDuration';

import type { Countdown } from './types';

export interface StepCountdown extends Countdown {
  cardKey: string;
  stepKey: string;
}

export interface RunningCountdown extends StepCountdown {
  /** Wall time, because the monotonic clock can pause while the phone sleeps. */
  startedAtMs: number;
}

/** Rounded up, so that zero shows only when the time is up. */
export function calculateRemainingS(countdown: RunningCountdown, nowMs: number): number {
  const elapsedS = Math.max(0, nowMs - countdown.startedAtMs) / 1000;
  return Math.max(0, Math.ceil(countdown.durationS - elapsedS));
}

export function formatRemainingTime(remainingS: number): string {
  return remainingS === 0 ? 'Time is up' : formatStopwatch(remainingS * 1000);
}

/** `30-second`, `20-minute` */
export function formatCountdownLength({ durationS }: Countdown): string {
  return durationS < 60 ? `${durationS}-second` : `${durationS / 60}-minute`;
}
