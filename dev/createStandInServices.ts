// A complete set of services that touches no hardware. The dev entry and the tests start from it.
import type { AppServices } from '@/src/services/AppServices';
import { deviceClock } from '@/src/services/device/deviceClock';

import { addSampleDives } from './stand-ins/addSampleDives';
import { addStorageFaults } from './stand-ins/addStorageFaults';
import { createFakeDialer } from './stand-ins/createFakeDialer';
import { createFakeDiveComputer } from './stand-ins/createFakeDiveComputer';
import { createFakeFilePicker } from './stand-ins/createFakeFilePicker';
import { createFakeHaptics } from './stand-ins/createFakeHaptics';
import { createFakeKeepAwake } from './stand-ins/createFakeKeepAwake';
import { createFakeLocationService } from './stand-ins/createFakeLocationService';
import { createFakeMetronome } from './stand-ins/createFakeMetronome';
import { createFakePackSource } from './stand-ins/createFakePackSource';
import { createFakePdfService } from './stand-ins/createFakePdfService';
import { createFakeQrScanner } from './stand-ins/createFakeQrScanner';
import { createFakeSpeech } from './stand-ins/createFakeSpeech';
import { createFakeTorch } from './stand-ins/createFakeTorch';
import { FakeDateTimePicker } from './stand-ins/FakeDateTimePicker';
import { standInNotice } from './standInNotice';

export function createStandInServices({
  databaseDriver,
  createUuid,
}: Pick<AppServices, 'databaseDriver' | 'createUuid'>): AppServices {
  return {
    clock: deviceClock,
    databaseDriver: addSampleDives(addStorageFaults(databaseDriver), createUuid),
    dialer: createFakeDialer(),
    diveComputer: createFakeDiveComputer(),
    filePicker: createFakeFilePicker(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    location: createFakeLocationService(),
    metronome: createFakeMetronome(),
    packSource: createFakePackSource(),
    pdf: createFakePdfService(),
    qrScanner: createFakeQrScanner(),
    speech: createFakeSpeech(),
    torch: createFakeTorch(),
    DateTimePicker: FakeDateTimePicker,
    // No stand-in writes a file.
    clearFileCache: () => undefined,
    createUuid,
    openSystemSettings: async () => standInNotice.setState('A phone would open its settings now.'),
  };
}
