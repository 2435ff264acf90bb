import type { PackSource } from '@/src/services/PackSource';

export function createDevicePackSource(_packUrl: string | undefined): PackSource {
  return { removePack: async () => undefined };
}
