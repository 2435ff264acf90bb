// Converts the errors of react-native-ble-plx to DiveComputerError.
import { type BleError, BleErrorCode } from 'react-native-ble-plx';

import { DiveComputerError, type DiveComputerErrorCode } from '@/src/shearwater/DiveComputerError';

const CODES_BY_BLE_CODE: Partial<Record<BleErrorCode, DiveComputerErrorCode>> = {
  [BleErrorCode.BluetoothUnauthorized]: 'permission_denied',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetooth_off',
  [BleErrorCode.BluetoothUnsupported]: 'bluetooth_unavailable',
  [BleErrorCode.LocationServicesDisabled]: 'location_off',
  [BleErrorCode.OperationTimedOut]: 'timeout',
};

export function convertBleError(
  error: unknown,
  defaultCode: DiveComputerErrorCode,
): DiveComputerError {
  if (error instanceof DiveComputerError) return error;
  const code = CODES_BY_BLE_CODE[(error as BleError).errorCode] ?? defaultCode;
  return new DiveComputerError(code, String(error));
}
