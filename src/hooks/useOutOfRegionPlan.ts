// The plan in use, if a recent fix or the chosen region puts the phone somewhere else.
import { useCallNumbers } from '@/src/context/CallNumbersContext';
import { useActivePlan } from '@/src/context/PlansContext';
import type { ActionPlan } from '@/src/plans/actionPlan';
import { isPlanOutOfRegion } from '@/src/plans/isPlanOutOfRegion';

import { useNow } from './useNow';

export function useOutOfRegionPlan(): ActionPlan | null {
  const plan = useActivePlan();
  const { callNumbers, fixArea } = useCallNumbers();
  const nowMs = useNow().epochMs;
  return plan && isPlanOutOfRegion(plan.regionCode, callNumbers, fixArea, nowMs) ? plan : null;
}
