// Routes of the numbers, the position and the call script.
import type { ScreenLoaders } from '@/app/navigation/routeTypes';

export type CallRouteParams = {
  RegionPicker: undefined;
  OtherNumbers: undefined;
  Location: undefined;
  CallScript: { channel?: 'phone' | 'radio' } | undefined;
};

export const callRoutes: ScreenLoaders<CallRouteParams> = {
  RegionPicker: () => require('./RegionPickerScreen').RegionPickerScreen,
  OtherNumbers: () => require('./OtherNumbersScreen').OtherNumbersScreen,
  Location: () => require('./LocationScreen').LocationScreen,
  CallScript: () => require('./CallScriptScreen').CallScriptScreen,
};
