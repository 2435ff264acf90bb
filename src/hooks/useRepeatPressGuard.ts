// Makes a double tap count once, also when the first tap puts another control under the finger.
import { useRef } from 'react';

import { useServices } from '@/src/context/ServicesContext';

const REPEAT_INTERVAL_MS = 500;

/** Returns a function that runs `action` unless it ran any action within REPEAT_INTERVAL_MS. */
export function useRepeatPressGuard(): (action: () => void) => void {
  const { clock } = useServices();
  const lastPressMs = useRef(-Infinity);
  return (action) => {
    const nowMs = clock.getMonotonicMs();
    if (nowMs - lastPressMs.current < REPEAT_INTERVAL_MS) return;
    lastPressMs.current = nowMs;
    action();
  };
}
