// Routes of the action plans.
import type { ScreenLoaders } from '@/app/navigation/routeTypes';

export type PlanRouteParams = { BeforeYouLeave: undefined };

export const planRoutes: Partial<ScreenLoaders<PlanRouteParams>> = {};
