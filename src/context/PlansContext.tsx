import type { PropsWithChildren, ReactNode } from 'react';

import type { ActionPlan } from '@/src/plans/actionPlan';

export function PlansProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}

export function useActivePlan(): ActionPlan | null {
  return null;
}
