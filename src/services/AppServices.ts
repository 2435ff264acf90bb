// Every device capability that the app uses. An entry point builds this object and hands it to App.
import type { ComponentType } from 'react';

import type { Clock } from './Clock';
import type { DatabaseDriver } from './DatabaseDriver';
import type { DateTimePickerProps } from './DateTimePicker';
import type { Dialer } from './Dialer';
import type { DiveComputer } from './DiveComputer';
import type { FilePicker } from './FilePicker';
import type { Haptics } from './Haptics';
import type { KeepAwake } from './KeepAwake';
import type { LocationService } from './LocationService';
import type { Metronome } from './Metronome';
import type { PackSource } from './PackSource';
import type { PdfService } from './PdfService';
import type { QrScanner } from './QrScanner';
import type { Speech } from './Speech';
import type { Torch } from './Torch';

export interface AppServices {
  clock: Clock;
  databaseDriver: DatabaseDriver;
  dialer: Dialer;
  diveComputer: DiveComputer;
  filePicker: FilePicker;
  haptics: Haptics;
  keepAwake: KeepAwake;
  location: LocationService;
  metronome: Metronome;
  packSource: PackSource;
  pdf: PdfService;
  qrScanner: QrScanner;
  speech: Speech;
  torch: Torch;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  clearFileCache: () => void;
  createUuid: () => string;
  /** Opens this app's page in the system settings, where a denied permission can be granted. */
  openSystemSettings: () => Promise<void>;
}
