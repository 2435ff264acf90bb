import type { Torch } from '@/src/services/Torch';

export function createFakeTorch(): Torch {
  return {};
}
