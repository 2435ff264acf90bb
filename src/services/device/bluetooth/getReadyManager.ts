// Obtains permission and waits for the phone's Bluetooth adapter to be usable.
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, State, type Subscription } from 'react-native-ble-plx';

import { rejectAfterTimeout } from '@/src/async/rejectAfterTimeout';
import { DiveComputerError, type DiveComputerErrorCode } from '@/src/shearwater/DiveComputerError';

const FIRST_API_LEVEL_WITH_BLUETOOTH_PERMISSIONS = 31;
// On iOS the state is Unknown until the user answers the permission prompt.
const STATE_TIMEOUT_MS = 60_000;
const ERROR_CODES_BY_STATE: Partial<Record<State, DiveComputerErrorCode>> = {
  [State.Unauthorized]: 'permission_denied',
  [State.PoweredOff]: 'bluetooth_off',
  [State.Unsupported]: 'bluetooth_unavailable',
};

export async function getReadyManager(): Promise<BleManager> {
  if (Platform.OS === 'android') await requestAndroidPermissions(Platform.Version);
  // The constructor returns one shared instance. Its first call shows the iOS permission prompt.
  const manager = new BleManager();
  const state = await waitForKnownState(manager);
  if (state === State.PoweredOn) return manager;
  throw new DiveComputerError(
    ERROR_CODES_BY_STATE[state] ?? 'bluetooth_failed',
    `The adapter has state=${state}`,
  );
}

async function requestAndroidPermissions(apiLevel: number): Promise<void> {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const needsLocation = apiLevel < FIRST_API_LEVEL_WITH_BLUETOOTH_PERMISSIONS;
  const permissions = needsLocation ? [ACCESS_FINE_LOCATION] : [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
  const results = await PermissionsAndroid.requestMultiple(permissions);
  const deniedPermission = permissions.find((permission) => results[permission] !== 'granted');
  if (deniedPermission) {
    const code = needsLocation ? 'location_denied' : 'permission_denied';
    throw new DiveComputerError(code, `${deniedPermission} is not granted`);
  }
}

function waitForKnownState(manager: BleManager): Promise<State> {
  let subscription: Subscription;
  const knownState = new Promise<State>((resolve) => {
    subscription = manager.onStateChange((state) => {
      if (state !== State.Unknown && state !== State.Resetting) resolve(state);
    }, true);
  });
  return rejectAfterTimeout(knownState, STATE_TIMEOUT_MS)
    .catch(() => State.Unknown)
    .finally(() => subscription.remove());
}
