// QrScanner on expo-camera.
import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPermission, QrScanner, ViewfinderProps } from '@/src/services/QrScanner';

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

function DeviceViewfinder({ isTorchOn, onScan, onUnavailable }: ViewfinderProps): ReactElement {
  // `autofocus` stays unset: 'on' would focus once and then lock.
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      // On Android `data` is ML Kit's display value, which may omit content or be null.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data ?? '')}
      onMountError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createDeviceQrScanner(): QrScanner {
  return {
    getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
    requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
    Viewfinder: DeviceViewfinder,
  };
}
