import type { Haptics } from '@/src/services/Haptics';

export function createFakeHaptics(): Haptics {
  return {};
}
