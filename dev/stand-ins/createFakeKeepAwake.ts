import type { KeepAwake } from '@/src/services/KeepAwake';

export function createFakeKeepAwake(): KeepAwake {
  return {};
}
