// Moves between a card's overview and its one-step view without stacking copies of either.
import type { ScreenProps } from '@/app/navigation/routeTypes';

import type { FirstAidRouteParams } from './firstAidRoutes';

type CardViewName = 'Card' | 'CardOverview';
type CardViewParams = FirstAidRouteParams[CardViewName];

export function switchCardView(
  navigation: Pick<ScreenProps<CardViewName>['navigation'], 'getState' | 'popTo' | 'navigate'>,
  viewName: CardViewName,
  params: CardViewParams,
): void {
  const previousRoute = navigation.getState().routes.at(-2);
  const isPreviousRoute =
    previousRoute?.name === viewName &&
    (previousRoute.params as CardViewParams).cardKey === params.cardKey;
  if (isPreviousRoute) navigation.popTo(viewName, params);
  else navigation.navigate(viewName, params);
}
