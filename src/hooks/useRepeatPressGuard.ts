// Makes a double tap count once, also when the first tap puts another control under the finger.
import { useRef } from 'react';

import { useServices } from '@/src/context/ServicesContext';
import { DOUBLE_TAP_WINDOW_MS } from '@/src/ui/tokens';

/** Returns a function that runs `action` unless it ran any action within DOUBLE_TAP_WINDOW_MS. */
export function useRepeatPressGuard(): (action: () => void) => void {
  const { clock } = useServices();
  const lastPressMs = useRef(-Infinity);
  return (action) => {
    const nowMs = clock.getMonotonicMs();
    if (nowMs - lastPressMs.current < DOUBLE_TAP_WINDOW_MS) return;
    lastPressMs.current = nowMs;
    action();
  };
}
