import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager, State } from 'react-native-ble-plx';

import { settlePromise } from '@/__tests__/support/diveImport/settlePromise';
import { createSampleTrip } from '@/dev/samples/dives/sampleDives';
import { createSimulatedFirmware } from '@/dev/stand-ins/shearwater/createSimulatedFirmware';
import { createSimulatedTransport } from '@/dev/stand-ins/shearwater/createSimulatedTransport';
import { createDeviceDiveComputer } from '@/src/services/device/createDeviceDiveComputer';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

const VARIANT_1 = {
  variant: 1,
  service: 'fe25c237-0ece-443c-b0aa-e02033e7029d',
  characteristics: ['27b7570b-359e-45a3-91bb-cf7e70049bd2'],
};
const VARIANT_2 = {
  variant: 2,
  service: '1aa44039-1667-4b29-87cc-dfecaaf31d97',
  characteristics: ['e8460acd-e525-477d-bc50-c743e08d23f4', 'cd5683d6-eb69-4012-9e5b-9083e419cef2'],
};
const DIVES = createSampleTrip(new Date(2027, 0, 9));
const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;

let manager;
let abortController;

function setAdapterStates(...states) {
  manager.onStateChange = (listener) => {
    states.forEach((state, index) => setTimeout(listener, index * 100, state));
    return { remove: () => {} };
  };
}

function setPermissionResult(result) {
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (permissions) =>
      Object.fromEntries(permissions.map((permission) => [permission, result])),
    );
}

/** Only the first characteristic can be written, and only the last can be monitored. */
function addPeripheral(
  { variant, service, characteristics: uuids },
  isWritableWithoutResponse = true,
) {
  const link = createSimulatedTransport(createSimulatedFirmware(DIVES), { variant });
  const characteristics = uuids.map((uuid) => ({ uuid, isWritableWithoutResponse }));
  const writeMethod = isWritableWithoutResponse ? 'writeWithoutResponse' : 'writeWithResponse';
  characteristics[0][writeMethod] = (value) => link.write(Buffer.from(value, 'base64'));
  characteristics.at(-1).monitor = (listener) => {
    link.setListener({
      onPacket: (packet) => listener(null, { value: Buffer.from(packet).toString('base64') }),
    });
    return { remove: () => {} };
  };
  const device = {
    requestMTU: jest.fn(async () => {}),
    discoverAllServicesAndCharacteristics: async () => {},
    services: async () => [{ uuid: service }],
    characteristicsForService: async () => characteristics,
    onDisconnected: jest.fn(() => ({ remove: () => {} })),
  };
  manager.connectToDevice.mockResolvedValue(device);
  return device;
}

const runScan = (onDevice = () => {}) =>
  settlePromise(createDeviceDiveComputer().scan(onDevice, abortController.signal));
const runConnect = () =>
  settlePromise(createDeviceDiveComputer().connect('AA:01', abortController.signal));

beforeEach(() => {
  jest.useFakeTimers();
  abortController = new AbortController();
  manager = {
    startDeviceScan: jest.fn(async () => {}),
    stopDeviceScan: jest.fn(async () => {}),
    connectToDevice: jest.fn(),
    cancelDeviceConnection: jest.fn(async () => {}),
  };
  BleManager.mockImplementation(() => manager);
  setAdapterStates(State.PoweredOn);
  setPermissionResult('granted');
});

afterEach(() => jest.restoreAllMocks());

it('creates no manager at launch, since that prompts for permission', () => {
  BleManager.mockClear();
  createDeviceDiveComputer();
  expect(BleManager).not.toHaveBeenCalled();
});

describe('scanning', () => {
  it('reports Shearwaters and no other device', async () => {
    manager.startDeviceScan.mockImplementation(async (_uuids, _options, listener) => {
      listener(null, {
        id: 'AA:01',
        localName: 'Perdix 3\0',
        name: null,
        serviceUUIDs: null,
        rssi: -50,
      });
      listener(null, {
        id: 'AA:02',
        localName: null,
        name: 'Speaker',
        serviceUUIDs: [],
        rssi: -40,
      });
    });
    const onDevice = jest.fn();
    await runScan(onDevice);
    expect(onDevice.mock.calls).toEqual([[{ id: 'AA:01', name: 'Perdix 3', rssi: -50 }]]);
  });

  it('stops at once on abort', async () => {
    void createDeviceDiveComputer().scan(() => {}, abortController.signal);
    await jest.advanceTimersByTimeAsync(1000);
    abortController.abort();
    expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
  });

  it('waits while the adapter state is unknown', async () => {
    setAdapterStates(State.Unknown, State.PoweredOn);
    await runScan();
    expect(manager.startDeviceScan).toHaveBeenCalledTimes(1);
  });

  it.each([
    [State.Unauthorized, 'permission_denied'],
    [State.PoweredOff, 'bluetooth_off'],
    [State.Unsupported, 'bluetooth_unavailable'],
    [State.Resetting, 'bluetooth_failed'],
  ])('fails in state %s with %s', async (state, expectedCode) => {
    setAdapterStates(state);
    expect((await runScan()).code).toBe(expectedCode);
  });

  it('converts an error that arrives through the listener', async () => {
    manager.startDeviceScan.mockImplementation(async (_uuids, _options, listener) =>
      listener({ errorCode: BleErrorCode.LocationServicesDisabled }, null),
    );
    expect((await runScan()).code).toBe('location_off');
  });
});

describe.each([
  [31, [BLUETOOTH_SCAN, BLUETOOTH_CONNECT], 'permission_denied'],
  [30, [ACCESS_FINE_LOCATION], 'location_denied'],
])('on Android API %i', (apiLevel, expectedPermissions, expectedCode) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  });

  it('requests the permissions of that level', async () => {
    await runScan();
    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });

  it('fails when they are denied', async () => {
    setPermissionResult('never_ask_again');
    expect((await runScan()).code).toBe(expectedCode);
  });
});

describe('connecting', () => {
  it.each([VARIANT_1, VARIANT_2])('lists the dives over variant $variant', async (profile) => {
    addPeripheral(profile);
    expect((await runConnect()).manifest).toHaveLength(DIVES.length);
  });

  it('writes with response when the characteristic requires it', async () => {
    addPeripheral(VARIANT_1, false);
    expect((await runConnect()).manifest).toHaveLength(DIVES.length);
  });

  it('continues when a larger MTU is refused', async () => {
    addPeripheral(VARIANT_1).requestMTU.mockRejectedValue({
      errorCode: BleErrorCode.DeviceMTUChangeFailed,
    });
    expect((await runConnect()).manifest).toHaveLength(DIVES.length);
  });

  it('rejects a device without a Shearwater service', async () => {
    addPeripheral({ ...VARIANT_1, service: '0000180a-0000-1000-8000-00805f9b34fb' });
    expect((await runConnect()).code).toBe('unsupported_device');
  });

  it.each(['OperationTimedOut', 'OperationCancelled'])(
    'reports %s as a timeout',
    async (errorName) => {
      manager.connectToDevice.mockRejectedValue({ errorCode: BleErrorCode[errorName] });
      expect((await runConnect()).code).toBe('timeout');
    },
  );

  it('fails a download after a disconnect event', async () => {
    const device = addPeripheral(VARIANT_1);
    const session = await runConnect();
    const [emitDisconnect] = device.onDisconnected.mock.calls[0];
    emitDisconnect();
    expect((await settlePromise(session.downloadLog(session.manifest[0]))).code).toBe(
      'disconnected',
    );
  });

  it('releases the connection when the session closes', async () => {
    addPeripheral(VARIANT_1);
    await settlePromise((await runConnect()).close());
    expect(manager.cancelDeviceConnection.mock.calls).toEqual([['AA:01']]);
  });
});
