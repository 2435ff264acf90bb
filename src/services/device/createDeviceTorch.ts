import type { Torch } from '@/src/services/Torch';

export function createDeviceTorch(): Torch {
  return {};
}
