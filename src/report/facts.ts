// Labelled values about an incident, as the incident screen, the handover and the PDF show them.
import type { ActionPlan } from '@/src/plans/actionPlan';

export interface Fact {
  label: string;
  /** Empty when nothing was recorded, which is not the same as a recorded "none". */
  lines: string[];
  isAlert?: boolean;
  /** Each line is a separate finding, so none may be dropped to save space. */
  isEveryLineRequired?: boolean;
}

export interface FactGroup {
  title: string;
  facts: Fact[];
}

export const NOT_RECORDED = 'Not recorded';

function listFilledFacts(valuesByLabel: Record<string, string | undefined>): Fact[] {
  return Object.entries(valuesByLabel).flatMap(([label, value]) =>
    value ? [{ label, lines: [value] }] : [],
  );
}

export function listEquipmentFacts(plan: ActionPlan): Fact[] {
  return listFilledFacts({
    Oxygen: plan.oxygenLocation,
    'First-aid kit': plan.kitLocation,
    AED: plan.aedLocation,
  });
}

export function listEvacuationFacts(plan: ActionPlan): Fact[] {
  return listFilledFacts({
    Plan: plan.name,
    'Site or vessel': plan.siteOrVessel,
    'Call sign': plan.callSign,
    MMSI: plan.mmsi,
    'Chamber (call first)': plan.nearestChamber,
    'Evacuation route': plan.evacRoute,
  });
}
