import type { DiveComputer } from '@/src/services/DiveComputer';

export function createDeviceDiveComputer(): DiveComputer {
  return {};
}
