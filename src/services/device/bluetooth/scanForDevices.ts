// Scans for the advertisements of Shearwater dive computers.
import { type BleManager, type Device, ScanMode } from 'react-native-ble-plx';

import type { DiscoveredDevice } from '@/src/services/DiveComputer';
import { identifyShearwater, SCAN_DURATION_MS } from '@/src/shearwater/discovery';

import { convertBleError } from './convertBleError';
import { getReadyManager } from './getReadyManager';

export async function scanForDevices(
  onDevice: (device: DiscoveredDevice) => void,
  signal: AbortSignal,
): Promise<void> {
  const manager = await getReadyManager();
  if (signal.aborted) return;
  await runScan(manager, signal, ({ id, localName, name, serviceUUIDs, rssi }) => {
    const shearwaterName = identifyShearwater(localName ?? name ?? '', serviceUUIDs ?? []);
    if (shearwaterName) onDevice({ id, name: shearwaterName, rssi });
  });
}

function runScan(
  manager: BleManager,
  signal: AbortSignal,
  onAdvertisement: (device: Device) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    // Stopping within the abort event puts the stop ahead of the connection or scan that follows.
    function stopScan(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', stopScan);
      manager.stopDeviceScan().catch(() => undefined);
      resolve();
    }

    function failScan(error: unknown): void {
      reject(convertBleError(error, 'bluetooth_failed'));
      stopScan();
    }

    const timer = setTimeout(stopScan, SCAN_DURATION_MS);
    signal.addEventListener('abort', stopScan);
    // There is no service filter, because a Perdix 3 may not advertise its service.
    manager
      .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
        if (error) failScan(error);
        else if (device) onAdvertisement(device);
      })
      .catch(failScan);
  });
}
