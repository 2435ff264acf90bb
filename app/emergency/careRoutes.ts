// Routes of CPR and the neuro exam.
import type { ScreenLoaders } from '@/app/navigation/routeTypes';
import type { CprPreset } from '@/src/hooks/useCprControls';

export type CareRouteParams = {
  NotResponding: undefined;
  Cpr: CprPreset | undefined;
  NeuroExam: undefined;
};

export const careRoutes: ScreenLoaders<CareRouteParams> = {
  NotResponding: () => require('./NotRespondingScreen').NotRespondingScreen,
  Cpr: () => require('./CprScreen').CprScreen,
  NeuroExam: () => require('./NeuroExamScreen').NeuroExamScreen,
};
