// The two clocks: wall time for records, monotonic time for the CPR beat.
import type { Timestamp } from '@/src/time/timestamp';

export interface Clock {
  getTimestamp(): Timestamp;
  getMonotonicMs(): number;
}
