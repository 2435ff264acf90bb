import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { createDeviceQrScanner } from '@/src/services/device/createDeviceQrScanner';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

const scanner = createDeviceQrScanner();

function renderViewfinder({ isTorchOn = false } = {}) {
  const handlers = { onScan: jest.fn(), onUnavailable: jest.fn() };
  render(<scanner.Viewfinder isTorchOn={isTorchOn} {...handlers} />);
  return { ...handlers, cameraProps: CameraView.mock.lastCall[0] };
}

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedPermission) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);

  expect(await scanner.getPermission()).toBe(expectedPermission);
});

it('returns the answer to a permission request', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await scanner.requestPermission()).toBe('granted');
});

it('scans QR codes only', () => {
  expect(renderViewfinder().cameraProps.barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
});

it('passes the torch switch to the camera', () => {
  expect(renderViewfinder({ isTorchOn: true }).cameraProps.enableTorch).toBe(true);
});

it.each([
  ['an iOS result', { data: 'text' }, 'text'],
  ['an Android result', { data: 'display value', raw: 'text' }, 'text'],
  ['a code without text', { data: null }, ''],
])('reports the text of %s', (_description, result, expectedText) => {
  const { cameraProps, onScan } = renderViewfinder();

  cameraProps.onBarcodeScanned(result);

  expect(onScan).toHaveBeenCalledWith(expectedText);
});

it('reports a camera that fails to start', () => {
  const { cameraProps, onUnavailable } = renderViewfinder();

  cameraProps.onMountError({ message: 'Camera could not be started' });

  expect(onUnavailable).toHaveBeenCalled();
});
