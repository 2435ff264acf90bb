// Clock on the JavaScript engine's Date and performance objects.
import type { Clock } from '@/src/services/Clock';

export const deviceClock: Clock = {
  getTimestamp() {
    const now = new Date();
    // getTimezoneOffset counts minutes west of UTC. Subtracting from 0 avoids a negative zero.
    return { epochMs: now.getTime(), utcOffsetMinutes: 0 - now.getTimezoneOffset() };
  },
  getMonotonicMs: () => performance.now(),
};
