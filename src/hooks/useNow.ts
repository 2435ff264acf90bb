// The current time, for ages and timers. Call it in the smallest component that shows the time.
import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/src/context/ServicesContext';
import type { Timestamp } from '@/src/time/timestamp';

export function useNow(refreshIntervalMs = 15_000): Timestamp {
  const { clock } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(requestRender, refreshIntervalMs);
    // Timers stop in the background, so the time on screen is old when the app returns.
    const subscription = AppState.addEventListener('change', requestRender);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [refreshIntervalMs]);

  return clock.getTimestamp();
}
