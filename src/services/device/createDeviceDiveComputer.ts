// DiveComputer on react-native-ble-plx. The library and the protocol are loaded on first use.
import type { DiveComputer } from '@/src/services/DiveComputer';

export function createDeviceDiveComputer(): DiveComputer {
  return {
    scan(onDevice, signal) {
      const {
        scanForDevices,
      }: typeof import('./bluetooth/scanForDevices') = require('./bluetooth/scanForDevices');
      return scanForDevices(onDevice, signal);
    },
    connect(deviceId, signal) {
      const {
        connectToDevice,
      }: typeof import('./bluetooth/connectToDevice') = require('./bluetooth/connectToDevice');
      return connectToDevice(deviceId, signal);
    },
  };
}
