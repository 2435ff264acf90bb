// The colour of each ceiling status. None is green, because no result means that a dive was safe.
import type { CeilingStatus } from '@/src/decompression/summarizeCeiling';
import type { Tone } from '@/src/ui/tokens';

export const CEILING_TONES: Record<CeilingStatus, Tone> = {
  no_ceiling: 'neutral',
  below_ceiling: 'primary',
  above_ceiling: 'warning',
  beyond_model_limit: 'emergency',
};
