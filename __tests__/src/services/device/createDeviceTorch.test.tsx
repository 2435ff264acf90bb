import { render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { createDeviceTorch } from '@/src/services/device/createDeviceTorch';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

it.each([true, false])('reports the camera permission granted=%s', async (granted) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  expect(await createDeviceTorch().requestPermission()).toBe(granted);
});

it.each([true, false])('sets the torch of the back camera to isOn=%s', (isOn) => {
  const { Light } = createDeviceTorch();
  render(<Light isOn={isOn} />);
  expect(screen.toJSON().props).toMatchObject({ facing: 'back', enableTorch: isOn });
});
