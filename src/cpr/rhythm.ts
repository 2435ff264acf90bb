// Builds the prompter's rhythm from the figures on the cards.
import { getCprFigures } from '@/src/cards/cprFigures';
import type { CprAge } from '@/src/cards/types';

import type { CprMode, CprRhythm } from './timeline';

/** assets/sounds has one loop per mode for each multiple of this within the cards' range. */
export const RATE_STEP = 5;

/** A null `rate` selects the card's default. Any other is rounded to RATE_STEP and clamped. */
export function createRhythm(age: CprAge, mode: CprMode, rate: number | null): CprRhythm {
  const { defaultRate, minRate, maxRate, compressionCount, breathCount } = getCprFigures(age);
  const roundedRate = Math.round((rate ?? defaultRate) / RATE_STEP) * RATE_STEP;
  const clampedRate = Math.min(Math.max(roundedRate, minRate), maxRate);
  return { mode, rate: clampedRate, compressionCount, breathCount };
}

export function formatMode({ mode, compressionCount, breathCount }: CprRhythm): string {
  return mode === 'hands_only' ? 'Hands-only' : `${compressionCount}:${breathCount}`;
}
