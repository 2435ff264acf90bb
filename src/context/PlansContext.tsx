// Provides the saved plans and the one that is in use.
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';

import { useStore } from '@/src/hooks/useStore';
import type { ActionPlan } from '@/src/plans/actionPlan';
import { type PlanListState, PlanStore } from '@/src/storage/PlanStore';

import { type Setting, useSetting } from './SettingsContext';
import { useStorage } from './StorageContext';
import { useRequiredContext } from './useRequiredContext';

// As a setting, the choice reaches the call bar at once, even when storage is full.
const ACTIVE_PLAN_ID_SETTING: Setting<string | null> = { key: 'activePlanId', defaultValue: null };

const PlansContext = createContext<PlanStore | null>(null);

export function PlansProvider({ children }: PropsWithChildren): ReactElement {
  const { database } = useStorage();
  const [planStore] = useState(() => new PlanStore(database));
  useEffect(() => void planStore.loadPlans(), [planStore]);
  return <PlansContext value={planStore}>{children}</PlansContext>;
}

export function usePlanStore(): PlanStore {
  return useRequiredContext(PlansContext);
}

export function usePlans(): PlanListState {
  return useStore(usePlanStore().state);
}

export function usePlan(planId: string | null): ActionPlan | null {
  return useStore(
    usePlanStore().state,
    ({ plans }) => plans.find(({ id }) => id === planId) ?? null,
  );
}

export function useActivePlanId(): [string | null, (planId: string | null) => void] {
  return useSetting(ACTIVE_PLAN_ID_SETTING);
}

export function useActivePlan(): ActionPlan | null {
  const [activePlanId] = useActivePlanId();
  return usePlan(activePlanId);
}

export function usePlansActiveFirst(): ActionPlan[] {
  const { plans } = usePlans();
  const activePlan = useActivePlan();
  return activePlan ? [activePlan, ...plans.filter((plan) => plan !== activePlan)] : plans;
}
