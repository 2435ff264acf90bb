// The names and parameters of every route. Each area declares its own beside its screens.
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { DiveImportRouteParams } from '@/app/dives/diveImportRoutes';
import type { DiveRouteParams } from '@/app/dives/diveRoutes';
import type { CallRouteParams } from '@/app/emergency/callRoutes';
import type { CareRouteParams } from '@/app/emergency/careRoutes';
import type { IncidentRouteParams } from '@/app/emergency/incidentRoutes';
import type { FirstAidRouteParams } from '@/app/first-aid/firstAidRoutes';
import type { PlanRouteParams } from '@/app/plans/planRoutes';
import type { ResearchRouteParams } from '@/app/research/researchRoutes';
import type { SettingsRouteParams } from '@/app/settings/settingsRoutes';

export type TabRouteParams = Record<
  'Home' | 'FirstAid' | 'Plans' | 'Dives' | 'Research',
  undefined
>;

export type RootRouteParams = { Tabs: NavigatorScreenParams<TabRouteParams> } & CallRouteParams &
  CareRouteParams &
  IncidentRouteParams &
  FirstAidRouteParams &
  PlanRouteParams &
  DiveRouteParams &
  DiveImportRouteParams &
  ResearchRouteParams &
  SettingsRouteParams;

export type ScreenProps<Name extends keyof RootRouteParams> = NativeStackScreenProps<
  RootRouteParams,
  Name
>;

/** A loader calls `require`, so a screen's code is evaluated only when the screen first opens. */
export type ScreenLoaders<RouteParams> = Record<keyof RouteParams, () => ComponentType>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation by declaration merging
    interface RootParamList extends RootRouteParams {}
  }
}
