// Routes of the incident record and its report.
import type { ScreenLoaders } from '@/app/navigation/routeTypes';

export type IncidentRouteParams = {
  StartIncident: undefined;
  Incident: { incidentId?: string } | undefined;
  IncidentHistory: undefined;
  Report: { incidentId: string };
};

export const incidentRoutes: Partial<ScreenLoaders<IncidentRouteParams>> = {};
