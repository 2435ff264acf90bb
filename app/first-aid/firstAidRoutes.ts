// Routes of the first-aid cards and their sources.
import type { ScreenLoaders } from '@/app/navigation/routeTypes';

export type FirstAidRouteParams = {
  Card: { cardKey: string };
  References: { sourceIds: string[] };
  Sources: undefined;
};

export const firstAidRoutes: Partial<ScreenLoaders<FirstAidRouteParams>> = {};
