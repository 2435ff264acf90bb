// The first-aid countdowns that have been started. They continue on every step and screen.
import { createContext, type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';

import type { RunningCountdown, StepCountdown } from '@/src/cards/countdown';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

/** A countdown's label identifies it, so steps with the same label share one countdown. */
interface CountdownContextValue {
  countdowns: RunningCountdown[];
  startCountdown: (countdown: StepCountdown) => void;
  removeCountdown: (label: string) => void;
}

const CountdownContext = createContext<CountdownContextValue | null>(null);

export function CountdownProvider({ children }: PropsWithChildren): ReactElement {
  const { clock } = useServices();
  const [countdowns, setCountdowns] = useState<RunningCountdown[]>([]);

  const value = useMemo(() => {
    function removeCountdown(label: string): void {
      setCountdowns((current) => current.filter((countdown) => countdown.label !== label));
    }
    function startCountdown(countdown: StepCountdown): void {
      const startedAtMs = clock.getTimestamp().epochMs;
      removeCountdown(countdown.label);
      setCountdowns((current) => [...current, { ...countdown, startedAtMs }]);
    }
    return { countdowns, startCountdown, removeCountdown };
  }, [clock, countdowns]);

  return <CountdownContext value={value}>{children}</CountdownContext>;
}

export function useCountdowns(): CountdownContextValue {
  return useRequiredContext(CountdownContext);
}
