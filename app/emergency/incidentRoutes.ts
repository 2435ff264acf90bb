// Routes of the incident record and its report.
import type { ScreenLoaders } from '@/app/navigation/routeTypes';

export type IncidentRouteParams = {
  StartIncident: undefined;
  Incident: undefined;
  IncidentHistory: undefined;
  Report: { incidentId: string };
  Handover: { incidentId: string };
};

export const incidentRoutes: ScreenLoaders<IncidentRouteParams> = {
  StartIncident: () => require('./StartIncidentScreen').StartIncidentScreen,
  Incident: () => require('./IncidentScreen').IncidentScreen,
  IncidentHistory: () => require('./IncidentHistoryScreen').IncidentHistoryScreen,
  Report: () => require('./ReportScreen').ReportScreen,
  Handover: () => require('./HandoverScreen').HandoverScreen,
};
