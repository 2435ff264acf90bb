// Routes of file and Bluetooth import.
import type { ScreenLoaders } from '@/app/navigation/routeTypes';

export type DiveImportRouteParams = {
  ImportFile: { incidentId?: string } | undefined;
  BluetoothImport: { incidentId?: string } | undefined;
};

export const diveImportRoutes: Partial<ScreenLoaders<DiveImportRouteParams>> = {};
