// Routes of the action plans.
import type { ScreenLoaders } from '@/app/navigation/routeTypes';
import type { ActionPlan, SheetPlan } from '@/src/plans/actionPlan';

type PlanEditorSource =
  | { mode: 'create'; plan?: undefined }
  | { mode: 'edit'; plan: ActionPlan }
  | { mode: 'duplicate' | 'review'; plan: SheetPlan };

export type PlanRouteParams = {
  Plan: { planId: string };
  /** PlanRegion returns its result in `chosenRegionCode`. */
  PlanEditor: { source?: PlanEditorSource; chosenRegionCode?: string } | undefined;
  PlanRegion: { regionCode: string };
  ScanSheet: undefined;
  BeforeYouLeave: undefined;
};

export const planRoutes: ScreenLoaders<PlanRouteParams> = {
  Plan: () => require('./PlanScreen').PlanScreen,
  PlanEditor: () => require('./PlanEditorScreen').PlanEditorScreen,
  PlanRegion: () => require('./PlanRegionScreen').PlanRegionScreen,
  ScanSheet: () => require('./ScanSheetScreen').ScanSheetScreen,
  BeforeYouLeave: () => require('./BeforeYouLeaveScreen').BeforeYouLeaveScreen,
};
