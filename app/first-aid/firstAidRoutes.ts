// Routes of the first-aid cards and their sources.
import type { ScreenLoaders } from '@/app/navigation/routeTypes';

export type FirstAidRouteParams = {
  /** The one-step view. Without `stepKey` it shows the first step. */
  Card: { cardKey: string; stepKey?: string };
  /** `stepKey` is the step to continue from. */
  CardOverview: { cardKey: string; stepKey?: string };
  StingChooser: undefined;
  /** With no `sourceIds`, explains "Unsourced". */
  References: { sourceIds: readonly string[] };
  Sources: undefined;
};

export const firstAidRoutes: ScreenLoaders<FirstAidRouteParams> = {
  Card: () => require('./CardScreen').CardScreen,
  CardOverview: () => require('./CardOverviewScreen').CardOverviewScreen,
  StingChooser: () => require('./StingChooserScreen').StingChooserScreen,
  References: () => require('./ReferencesScreen').ReferencesScreen,
  Sources: () => require('./SourcesScreen').SourcesScreen,
};
