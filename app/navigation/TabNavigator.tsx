// The five bottom tabs.
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HomeScreen } from '@/app/emergency/HomeScreen';
import { Icon, type IconName } from '@/components/ui/Icon';
import { usePalette } from '@/src/hooks/usePalette';
import { spacing, touchTarget, typography } from '@/src/ui/tokens';

import type { TabRouteParams } from './routeTypes';

const Tab = createBottomTabNavigator<TabRouteParams>();

function createTabOptions(
  title: string,
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: `${title} tab`,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? activeIcon : inactiveIcon}
        size="large"
        color={focused ? 'primary' : 'secondaryText'}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: palette.secondaryText,
        // The negative margin lets "Emergency" use the item's padding on a 320-point screen.
        tabBarLabelStyle: {
          ...typography.tabLabel,
          maxWidth: '120%',
          marginHorizontal: -spacing.xs,
        },
        tabBarStyle: { height: touchTarget.emergency + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions('Emergency', 'alert-circle', 'alert-circle-outline')}
      />
      <Tab.Screen
        name="FirstAid"
        getComponent={() => require('@/app/first-aid/CardListScreen').CardListScreen}
        options={createTabOptions('First aid', 'medkit', 'medkit-outline')}
      />
      <Tab.Screen
        name="Plans"
        getComponent={() => require('@/app/plans/PlanListScreen').PlanListScreen}
        options={createTabOptions('Plans', 'boat', 'boat-outline')}
      />
      <Tab.Screen
        name="Dives"
        getComponent={() => require('@/app/dives/DiveDaysScreen').DiveDaysScreen}
        options={createTabOptions('Dives', 'analytics', 'analytics-outline')}
      />
      <Tab.Screen
        name="Research"
        getComponent={() => require('@/app/research/ResearchScreen').ResearchScreen}
        options={createTabOptions('Research', 'library', 'library-outline')}
      />
    </Tab.Navigator>
  );
}
