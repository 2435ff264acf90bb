// Dev entry: the same App with stand-ins. SQLite, sound and speech are real; nothing places a call.
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { Platform } from 'react-native';

import type { AppServices } from '@/src/services/AppServices';
import { createDeviceDatabaseDriver } from '@/src/services/device/createDeviceDatabaseDriver';
import { createDeviceHaptics } from '@/src/services/device/createDeviceHaptics';
import { createDeviceKeepAwake } from '@/src/services/device/createDeviceKeepAwake';
import { createDeviceMetronome } from '@/src/services/device/createDeviceMetronome';
import { createDeviceSpeech } from '@/src/services/device/createDeviceSpeech';
import { DeviceDateTimePicker } from '@/src/services/device/DeviceDateTimePicker';
import { devicePdfService } from '@/src/services/device/devicePdfService';

import { loadBrowserFonts, openDocumentInTab, readScenariosFromUrl } from './browserPreview';
import { createStandInServices } from './createStandInServices';
import { DevShell } from './DevShell';
import { selectScenarios } from './scenario';
import { createFakePdfService } from './stand-ins/createFakePdfService';

const services: AppServices = {
  ...createStandInServices({
    databaseDriver: createDeviceDatabaseDriver(),
    createUuid: randomUUID,
  }),
  metronome: createDeviceMetronome(),
  speech: createDeviceSpeech(),
};

if (Platform.OS === 'web') {
  services.pdf = createFakePdfService(openDocumentInTab);
  selectScenarios(services, readScenariosFromUrl());
  void loadBrowserFonts();
} else {
  services.pdf = createFakePdfService(devicePdfService.sharePdf);
  services.haptics = createDeviceHaptics();
  services.keepAwake = createDeviceKeepAwake();
  services.DateTimePicker = DeviceDateTimePicker;
}

registerRootComponent(() => createElement(DevShell, { services }));
