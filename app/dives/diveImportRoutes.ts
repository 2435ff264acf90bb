// Routes of file and Bluetooth import.
import type { ScreenLoaders } from '@/app/navigation/routeTypes';

/** With `incidentId` the dives are the casualty's; without it they go to the phone owner's log. */
export type DiveImportRouteParams = {
  ImportFile: { incidentId?: string } | undefined;
  BluetoothImport: { incidentId?: string } | undefined;
};

export const diveImportRoutes: ScreenLoaders<DiveImportRouteParams> = {
  ImportFile: () => require('./ImportFileScreen').ImportFileScreen,
  BluetoothImport: () => require('./BluetoothImportScreen').BluetoothImportScreen,
};
