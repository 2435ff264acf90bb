// Finds the saved plan of which a scanned sheet is another revision. A sheet carries no id.
import type { ActionPlan, PlanFields } from './actionPlan';

export function findSavedVersion(
  sheetPlan: PlanFields,
  savedPlans: ActionPlan[],
): ActionPlan | undefined {
  return savedPlans.find(
    ({ name, siteOrVessel }) =>
      name.toLowerCase() === sheetPlan.name.toLowerCase() &&
      siteOrVessel.toLowerCase() === sheetPlan.siteOrVessel.toLowerCase(),
  );
}
