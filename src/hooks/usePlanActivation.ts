// Puts a plan in use or takes it out, and says whether a manually chosen region outranks it.
import { REGION_OVERRIDE_SETTING, useCallNumbers } from '@/src/context/CallNumbersContext';
import { useActivePlanId } from '@/src/context/PlansContext';
import { useSetting } from '@/src/context/SettingsContext';
import type { Region } from '@/src/emergencyNumbers/regions';
import type { ActionPlan } from '@/src/plans/actionPlan';

interface PlanActivation {
  isActive: boolean;
  /** The region whose numbers the call bar shows although this plan is active. */
  overridingRegion: Region | null;
  activatePlan: () => void;
  deactivatePlan: () => void;
}

export function usePlanActivation(plan: ActionPlan): PlanActivation {
  const [activePlanId, setActivePlanId] = useActivePlanId();
  const [overrideRegionCode, setOverrideRegionCode] = useSetting(REGION_OVERRIDE_SETTING);
  const { source, region } = useCallNumbers().callNumbers;
  const isActive = activePlanId === plan.id;

  function activatePlan(): void {
    setActivePlanId(plan.id);
    // A region chosen earlier would keep this plan's numbers out of the call bar.
    if (overrideRegionCode && overrideRegionCode !== plan.regionCode) setOverrideRegionCode(null);
  }

  return {
    isActive,
    overridingRegion: isActive && source === 'override' ? region : null,
    activatePlan,
    deactivatePlan: () => setActivePlanId(null),
  };
}
