// KeepAwake on expo-keep-awake.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '@/src/services/KeepAwake';

export function createDeviceKeepAwake(): KeepAwake {
  let lockCount = 0;
  return {
    acquireLock() {
      lockCount += 1;
      const tag = `topside-${lockCount}`;
      // Both calls reject on Android when there is no activity, and so no screen to keep on.
      activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void deactivateKeepAwake(tag).catch(() => undefined);
    },
  };
}
