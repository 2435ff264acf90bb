// Elapsed time and cycle number. Each renders by itself when its value changes.
import { type ReactElement, useEffect, useState } from 'react';

import { Metric } from '@/components/ui/Metric';
import { useCprPrompter, useCprSession } from '@/src/context/CprSessionContext';
import { useServices } from '@/src/context/ServicesContext';
import { useStore } from '@/src/hooks/useStore';
import { formatStopwatch } from '@/src/time/formatDuration';

export function ElapsedMetric(): ReactElement {
  const { clock } = useServices();
  const startedAtMs = useCprSession()?.startedAtMs;
  const [nowMs, setNowMs] = useState(() => clock.getMonotonicMs());

  useEffect(() => {
    if (startedAtMs === undefined) return;
    const nextSecondDelayMs = 1000 - ((clock.getMonotonicMs() - startedAtMs) % 1000);
    const timer = setTimeout(() => setNowMs(clock.getMonotonicMs()), Math.ceil(nextSecondDelayMs));
    return () => clearTimeout(timer);
  }, [clock, startedAtMs, nowMs]);

  return <Metric label="Elapsed" value={formatStopwatch(nowMs - (startedAtMs ?? nowMs))} />;
}

export function CycleMetric(): ReactElement {
  const cycleNumber = useStore(useCprPrompter().beat, (beat) => beat?.cycleNumber ?? 0);
  return <Metric label="Cycle" value={String(cycleNumber)} />;
}
