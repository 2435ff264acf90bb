// A short dive log that shows each kind of analysis.
import { subDays } from 'date-fns/subDays';

import type { Dive } from '@/src/dives/dive';

import { createSampleTrip } from './dives/sampleDives';

/** The trimix dive and a gauge dive are moved earlier, so that the trip's dives get a DCS figure. */
export function createSampleLog(now: Date): Dive[] {
  const hasHelium = ({ gas }: Dive): boolean => gas.some(({ he }) => he > 0);
  const [firstDive, secondDive] = createSampleTrip(subDays(now, 14));
  return [
    { ...firstDive, mode: 'gauge' },
    secondDive,
    ...createSampleTrip(subDays(now, 7)).filter(hasHelium),
    ...createSampleTrip(now).filter((dive) => !hasHelium(dive)),
  ];
}
