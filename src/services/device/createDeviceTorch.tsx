// Torch on expo-camera, where the torch is a prop of a mounted camera view.
import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { hasTorch } from '@/modules/topside-device';
import type { Torch, TorchLightProps } from '@/src/services/Torch';

function DeviceTorchLight({ isOn }: TorchLightProps): ReactElement {
  return <CameraView aria-hidden facing="back" enableTorch={isOn} style={styles.camera} />;
}

export function createDeviceTorch(): Torch {
  return {
    isAvailable: hasTorch,
    async requestPermission() {
      const { granted } = await Camera.requestCameraPermissionsAsync();
      return granted;
    },
    Light: DeviceTorchLight,
  };
}

const styles = StyleSheet.create({
  // A view with no area has no preview surface, without which Android does not open the camera.
  camera: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
