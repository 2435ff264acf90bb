import type { Haptics } from '@/src/services/Haptics';

export function createDeviceHaptics(): Haptics {
  return {};
}
