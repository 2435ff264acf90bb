// Routes of CPR and the neuro exam.
import type { ScreenLoaders } from '@/app/navigation/routeTypes';

export type CareRouteParams = {
  NotResponding: undefined;
  Cpr: { age?: 'adult' | 'child' | 'baby'; withOpeningBreaths?: boolean } | undefined;
  NeuroExam: undefined;
};

export const careRoutes: Partial<ScreenLoaders<CareRouteParams>> = {};
