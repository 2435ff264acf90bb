// KeepAwake stand-in: counts the locks that are held.
import type { KeepAwake } from '@/src/services/KeepAwake';

export function createFakeKeepAwake(): KeepAwake & { isScreenKeptOn: () => boolean } {
  let lockCount = 0;
  return {
    isScreenKeptOn: () => lockCount > 0,
    acquireLock() {
      lockCount += 1;
      return () => {
        lockCount -= 1;
      };
    },
  };
}
