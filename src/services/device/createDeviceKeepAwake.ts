import type { KeepAwake } from '@/src/services/KeepAwake';

export function createDeviceKeepAwake(): KeepAwake {
  return {};
}
