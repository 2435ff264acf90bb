import { openSettings, sendIntent } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { createDeviceLocationService } from '@/src/services/device/createDeviceLocationService';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const service = createDeviceLocationService();
const subscription = { remove: jest.fn() };

function createLocation(timestamp) {
  return { coords: { latitude: 27, longitude: 34, accuracy: 5 }, timestamp };
}

async function collectFixes() {
  const fixes = [];
  await service.watchPosition((fix) => fixes.push(fix));
  return fixes;
}

function emitLiveLocationOnWatch(location) {
  Location.watchPositionAsync.mockImplementation(async (_options, onLocation) => {
    onLocation(location);
    return subscription;
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.watchPositionAsync.mockResolvedValue(subscription);
});

describe('createDeviceLocationService', () => {
  it.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: true }, 'denied'],
    [{ status: 'denied', canAskAgain: false }, 'blocked'],
  ])('maps the permission %j to %s', async (permission, expectedAccess) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await service.getAccess()).toBe(expectedAccess);
  });

  it('reports location services that are switched off', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await service.requestAccess()).toBe('servicesOff');
  });

  it('opens the location settings in the way that the platform allows', async () => {
    await service.openServiceSettings();

    expect(Platform.select({ android: sendIntent, ios: openSettings })).toHaveBeenCalled();
  });

  it('asks for GPS without a settings dialog', async () => {
    await collectFixes();

    expect(Location.watchPositionAsync.mock.calls[0][0]).toMatchObject({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
  });

  it('reports the last known fix with its own time', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(createLocation(1000));

    expect(await collectFixes()).toEqual([{ lat: 27, lon: 34, accuracyM: 5, atMs: 1000 }]);
  });

  it('drops a last known fix that arrives after a live one', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(createLocation(1000));
    emitLiveLocationOnWatch(createLocation(2000));

    expect(await collectFixes()).toMatchObject([{ atMs: 2000 }]);
  });

  it('keeps watching when the last known fix cannot be read', async () => {
    Location.getLastKnownPositionAsync.mockRejectedValue(new Error('unavailable'));
    emitLiveLocationOnWatch(createLocation(2000));

    expect(await collectFixes()).toHaveLength(1);
  });

  it('removes the subscription when stopped', async () => {
    const stopWatching = await service.watchPosition(jest.fn());

    stopWatching();

    expect(subscription.remove).toHaveBeenCalled();
  });
});
