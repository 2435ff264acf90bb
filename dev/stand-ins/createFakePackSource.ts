import type { PackSource } from '@/src/services/PackSource';

export function createFakePackSource(): PackSource {
  return { removePack: async () => undefined };
}
