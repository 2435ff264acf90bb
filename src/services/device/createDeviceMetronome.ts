import type { Metronome } from '@/src/services/Metronome';

export function createDeviceMetronome(): Metronome {
  return {};
}
