// The handle on the navigation container, for code that sits outside the navigator.
import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootRouteParams } from './routeTypes';

export const navigationRef = createNavigationContainerRef<RootRouteParams>();
