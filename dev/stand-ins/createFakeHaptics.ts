// Haptics stand-in: records the monotonic time of each pulse.
import type { Haptics } from '@/src/services/Haptics';

export function createFakeHaptics(): Haptics & { pulseTimesMs: number[] } {
  const pulseTimesMs: number[] = [];
  return { pulseTimesMs, emitPulse: () => void pulseTimesMs.push(performance.now()) };
}
