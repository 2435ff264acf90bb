// The words that the prompter speaks and announces, and when the rescuers should swap.
import { getCprFigures } from '@/src/cards/cprFigures';
import type { CprAge } from '@/src/cards/types';

import type { CprBeat } from './timeline';

export const SWAP_CUE = 'Swap rescuer if you can';

const SWAP_CUE_DURATION_MS = 15_000;

export function formatPhaseCue({ phase, totalCount }: CprBeat): string {
  return phase === 'compressions' ? 'Push' : `Give ${totalCount} breaths`;
}

export function isSwapDue(age: CprAge, elapsedMs: number): boolean {
  const swapIntervalMs = getCprFigures(age).swapIntervalS * 1000;
  return elapsedMs >= swapIntervalMs && elapsedMs % swapIntervalMs < SWAP_CUE_DURATION_MS;
}
