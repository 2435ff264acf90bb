// Routes of the research library.
import type { ScreenLoaders } from '@/app/navigation/routeTypes';

export type ResearchRouteParams = { ResearchLibrary: undefined };

export const researchRoutes: ScreenLoaders<ResearchRouteParams> = {
  ResearchLibrary: () => require('./ResearchLibraryScreen').ResearchLibraryScreen,
};
