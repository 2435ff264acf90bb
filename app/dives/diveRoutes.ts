// Routes of the dive log and its analysis.
import type { ScreenLoaders } from '@/app/navigation/routeTypes';

export type DiveRouteParams = { IncidentDives: { incidentId: string } };

export const diveRoutes: Partial<ScreenLoaders<DiveRouteParams>> = {};
