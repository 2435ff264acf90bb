// One stack over the tabs holds every other screen.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactElement } from 'react';

import { diveImportRoutes } from '@/app/dives/diveImportRoutes';
import { diveRoutes } from '@/app/dives/diveRoutes';
import { callRoutes } from '@/app/emergency/callRoutes';
import { careRoutes } from '@/app/emergency/careRoutes';
import { incidentRoutes } from '@/app/emergency/incidentRoutes';
import { firstAidRoutes } from '@/app/first-aid/firstAidRoutes';
import { planRoutes } from '@/app/plans/planRoutes';
import { researchRoutes } from '@/app/research/researchRoutes';
import { settingsRoutes } from '@/app/settings/settingsRoutes';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const screenLoaders = {
  ...callRoutes,
  ...careRoutes,
  ...incidentRoutes,
  ...firstAidRoutes,
  ...planRoutes,
  ...diveRoutes,
  ...diveImportRoutes,
  ...researchRoutes,
  ...settingsRoutes,
};

export const RootNavigator = memo(function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(screenLoaders).map(([name, loadScreen]) => (
        <Stack.Screen key={name} name={name} getComponent={loadScreen} />
      ))}
    </Stack.Navigator>
  );
});
