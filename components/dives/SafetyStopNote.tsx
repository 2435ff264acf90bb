// A reminder about safety stops, left out for shallow dives and freedives.
import type { ReactElement } from 'react';

import { CitationChips } from '@/components/first-aid/CitationChips';
import { Notice } from '@/components/ui/Notice';
import type { Dive } from '@/src/dives/dive';
import { useDepthUnit } from '@/src/hooks/useDepthUnit';

const MIN_DEPTH_M = 10;
const STOP_DEPTHS = { metres: '5 m', feet: '15 ft' };

export function SafetyStopNote({ dive }: { dive: Dive }): ReactElement | null {
  const unit = useDepthUnit();
  if (dive.maxDepthM < MIN_DEPTH_M || dive.mode === 'freedive') return null;
  return (
    <Notice
      tone="primary"
      icon="timer-outline"
      title="Safety stop"
      message={`Divers are taught to end a dive this deep with 3 to 5 minutes at about ${STOP_DEPTHS[unit]}, even when no stop is required.`}
    >
      <CitationChips sourceIds={[]} />
    </Notice>
  );
}
