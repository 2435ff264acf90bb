// Routes of the research library.
import type { ScreenLoaders } from '@/app/navigation/routeTypes';

export type ResearchRouteParams = Record<never, undefined>;

export const researchRoutes: Partial<ScreenLoaders<ResearchRouteParams>> = {};
