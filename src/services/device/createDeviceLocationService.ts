// Reads the position through expo-location, in the foreground only.
import { openSettings, sendIntent } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { PositionFix } from '@/src/location/positionFix';
import type { LocationAccess, LocationService } from '@/src/services/LocationService';

const WATCH_OPTIONS: Location.LocationOptions = {
  // A lower accuracy may avoid GPS, the only source at sea.
  accuracy: Location.Accuracy.High,
  // With Android's default of 50 m, the fix of a moored boat would only grow older.
  distanceInterval: 0,
  timeInterval: 5000,
  // Otherwise Android shows a dialog whenever network location is off.
  mayShowUserSettingsDialog: false,
};

async function resolveAccess({
  status,
  canAskAgain,
}: Location.LocationPermissionResponse): Promise<LocationAccess> {
  // iOS reports the permission as denied while Location Services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

function convertToFix({ coords, timestamp }: Location.LocationObject): PositionFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    atMs: timestamp,
  };
}

export function createDeviceLocationService(): LocationService {
  return {
    getAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),
    requestAccess: async () => resolveAccess(await Location.requestForegroundPermissionsAsync()),
    openServiceSettings: () =>
      Platform.OS === 'android'
        ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : openSettings(),

    async watchPosition(onFix) {
      let hasLiveFix = false;
      Location.getLastKnownPositionAsync().then(
        (location) => {
          if (location && !hasLiveFix) onFix(convertToFix(location));
        },
        // The live watch works without a last known fix.
        () => undefined,
      );
      const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (location) => {
        hasLiveFix = true;
        onFix(convertToFix(location));
      });
      return () => subscription.remove();
    },
  };
}
