import type { Metronome } from '@/src/services/Metronome';

export function createFakeMetronome(): Metronome {
  return {};
}
