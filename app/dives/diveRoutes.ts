// Routes of the dive log and its analysis.
import type { ScreenLoaders } from '@/app/navigation/routeTypes';

export type DiveRouteParams = {
  DiveDay: { dayId: string };
  EditDiveDay: { dayId: string };
  DiveDetail: { diveId: string };
  NewDive: { incidentId?: string; date?: string } | undefined;
  EditDive: { diveId: string };
  DcsAbout: undefined;
  IncidentDives: { incidentId: string };
  AttachLogDives: { incidentId: string };
};

export const diveRoutes: ScreenLoaders<DiveRouteParams> = {
  DiveDay: () => require('./DiveDayScreen').DiveDayScreen,
  EditDiveDay: () => require('./EditDiveDayScreen').EditDiveDayScreen,
  DiveDetail: () => require('./DiveDetailScreen').DiveDetailScreen,
  NewDive: () => require('./NewDiveScreen').NewDiveScreen,
  EditDive: () => require('./EditDiveScreen').EditDiveScreen,
  DcsAbout: () => require('./DcsAboutScreen').DcsAboutScreen,
  IncidentDives: () => require('./IncidentDivesScreen').IncidentDivesScreen,
  AttachLogDives: () => require('./AttachLogDivesScreen').AttachLogDivesScreen,
};
