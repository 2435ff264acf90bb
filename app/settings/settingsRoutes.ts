// Routes of the settings.
import type { ScreenLoaders } from '@/app/navigation/routeTypes';

export type SettingsRouteParams = { Settings: undefined; About: undefined; DataCredits: undefined };

export const settingsRoutes: ScreenLoaders<SettingsRouteParams> = {
  Settings: () => require('./SettingsScreen').SettingsScreen,
  About: () => require('./AboutScreen').AboutScreen,
  DataCredits: () => require('./DataCreditsScreen').DataCreditsScreen,
};
