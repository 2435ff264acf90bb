// Production entry: wires every real adapter into App.
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { createElement } from 'react';

import { App } from '@/app/App';
import { getNoBackupDirectory } from '@/modules/topside-device';
import type { AppServices } from '@/src/services/AppServices';
import { clearDeviceFileCache } from '@/src/services/device/clearDeviceFileCache';
import { createDeviceDatabaseDriver } from '@/src/services/device/createDeviceDatabaseDriver';
import { createDeviceDialer } from '@/src/services/device/createDeviceDialer';
import { createDeviceDiveComputer } from '@/src/services/device/createDeviceDiveComputer';
import { createDeviceFilePicker } from '@/src/services/device/createDeviceFilePicker';
import { createDeviceHaptics } from '@/src/services/device/createDeviceHaptics';
import { createDeviceKeepAwake } from '@/src/services/device/createDeviceKeepAwake';
import { createDeviceLocationService } from '@/src/services/device/createDeviceLocationService';
import { createDeviceMetronome } from '@/src/services/device/createDeviceMetronome';
import { createDevicePackSource } from '@/src/services/device/createDevicePackSource';
import { createDeviceQrScanner } from '@/src/services/device/createDeviceQrScanner';
import { createDeviceSpeech } from '@/src/services/device/createDeviceSpeech';
import { createDeviceTorch } from '@/src/services/device/createDeviceTorch';
import { deviceClock } from '@/src/services/device/deviceClock';
import { DeviceDateTimePicker } from '@/src/services/device/DeviceDateTimePicker';
import { devicePdfService } from '@/src/services/device/devicePdfService';

const services: AppServices = {
  clock: deviceClock,
  databaseDriver: createDeviceDatabaseDriver(getNoBackupDirectory),
  dialer: createDeviceDialer(),
  diveComputer: createDeviceDiveComputer(),
  filePicker: createDeviceFilePicker(),
  haptics: createDeviceHaptics(),
  keepAwake: createDeviceKeepAwake(),
  location: createDeviceLocationService(),
  metronome: createDeviceMetronome(),
  packSource: createDevicePackSource(process.env.EXPO_PUBLIC_RESEARCH_PACK_URL),
  pdf: devicePdfService,
  qrScanner: createDeviceQrScanner(),
  speech: createDeviceSpeech(),
  torch: createDeviceTorch(),
  DateTimePicker: DeviceDateTimePicker,
  clearFileCache: clearDeviceFileCache,
  createUuid: randomUUID,
  openSystemSettings: openSettings,
};

registerRootComponent(() => createElement(App, { services }));
