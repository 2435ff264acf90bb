// Routes of the settings.
import type { ScreenLoaders } from '@/app/navigation/routeTypes';

export type SettingsRouteParams = { Settings: undefined; About: undefined };

export const settingsRoutes: Partial<ScreenLoaders<SettingsRouteParams>> = {};
