import type { DiveComputer } from '@/src/services/DiveComputer';

export function createFakeDiveComputer(): DiveComputer {
  return {};
}
